/**
 * Reduces a name to lower-case letters and digits, with one space between words.
 * Accents and apostrophes are removed, so "Lim-Dûl’s Vault" becomes "lim duls vault".
 */
export function normalizeName(name: string): string {
  return name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'’‘`]/gu, '')
    .replace(/æ/g, 'ae')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}
