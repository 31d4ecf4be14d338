/**
 * Matches a cell that a spreadsheet would evaluate; an export prefixes it with an apostrophe.
 * It also matches a cell that looks escaped already, which makes the escape reversible.
 */
export const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}
