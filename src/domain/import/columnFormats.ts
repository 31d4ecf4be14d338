import { format } from 'date-fns/format';
import { detectDateOrder, isAmbiguousDate, parseDate } from './dates';
import { detectDecimalSeparator, isAmbiguousAmount, parseCents } from './numbers';
import type { Ambiguity, ParseOptions } from './types';

/** Returns the one format that the values prove, or undefined when they prove none or several. */
function detectColumnFormat<Format>(
  texts: string[],
  detectFormat: (text: string) => Format | undefined,
): Format | undefined {
  const formats = new Set(texts.map(detectFormat));
  formats.delete(undefined);
  return formats.size === 1 ? [...formats][0] : undefined;
}

function describeAmbiguousDate(text: string): Ambiguity {
  return {
    message: `The dates in this file can be read two ways. Which day is “${text}”?`,
    choices: (['monthFirst', 'dayFirst'] as const).map(dateOrder => ({
      label: format(parseDate(text, dateOrder) ?? 0, 'MMMM d, yyyy'),
      options: { dateOrder },
    })),
  };
}

function describeAmbiguousAmount(text: string): Ambiguity {
  return {
    message: `The prices in this file can be read two ways. How much is “${text}”?`,
    choices: (['.', ','] as const).map(decimalSeparator => ({
      label: ((parseCents(text, decimalSeparator) ?? 0) / 100).toFixed(2),
      options: { decimalSeparator },
    })),
  };
}

/** Completes `options` from the distinct values of the date and price columns. */
export function resolveColumnFormats(
  dateTexts: string[],
  priceTexts: string[],
  options: ParseOptions,
): ParseOptions & { ambiguity: Ambiguity | null } {
  const dateOrder = options.dateOrder ?? detectColumnFormat(dateTexts, detectDateOrder);
  const decimalSeparator =
    options.decimalSeparator ?? detectColumnFormat(priceTexts, detectDecimalSeparator);
  const ambiguousDate = !dateOrder && dateTexts.find(isAmbiguousDate);
  const ambiguousAmount = !decimalSeparator && priceTexts.find(isAmbiguousAmount);
  const ambiguity =
    (ambiguousDate && describeAmbiguousDate(ambiguousDate)) ||
    (ambiguousAmount && describeAmbiguousAmount(ambiguousAmount)) ||
    null;
  return { dateOrder, decimalSeparator, ambiguity };
}
