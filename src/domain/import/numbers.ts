import type { DecimalSeparator } from './types';
import { CURRENCY_SYMBOLS } from './vocabulary';

const AMOUNT_PATTERN = /^[^\d.,#/]{0,5}?([.,]?\d[\d.,]*)[^\d.,%]{0,5}$/;
const THREE_DECIMALS_OR_GROUP_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;
const GROUPED_INTEGER_PATTERN = /^(\d*|\d{1,3}([.,]\d{3})+)$/;
/** All groups have the same separator, so the ".000" of "1,206.000" is a fraction. */
const FORMATTED_INTEGER_PATTERN = /^(\d{1,3}([.,\s'’])\d{3}(?:\2\d{3})*|\d+)(?:[.,]0+)?$/;

/** Restores an id or a code that a spreadsheet formatted as a number: "1,206" or "1206.0". */
export function removeNumberFormat(text: string): string {
  return FORMATTED_INTEGER_PATTERN.exec(text)?.[1]?.replace(/\D/g, '') ?? text;
}

/** Returns the digits and separators of an amount, without its currency and spacing. */
function extractDigits(text: string): string | undefined {
  return AMOUNT_PATTERN.exec(text.normalize('NFKC').replace(/[\s'’]/g, ''))?.[1];
}

/** True for "1,234" and "1.234", where the separator may be decimal or may group thousands. */
export function isAmbiguousAmount(text: string): boolean {
  return THREE_DECIMALS_OR_GROUP_PATTERN.test(extractDigits(text) ?? '');
}

/** Returns the decimal separator that `text` proves, if it proves one. */
export function detectDecimalSeparator(text: string): DecimalSeparator | undefined {
  const digits = extractDigits(text) ?? '';
  const lastSeparator = /([.,])\d*$/.exec(digits)?.[1] as DecimalSeparator | undefined;
  if (!lastSeparator || THREE_DECIMALS_OR_GROUP_PATTERN.test(digits)) {
    return undefined;
  }
  const isRepeated = digits.indexOf(lastSeparator) !== digits.lastIndexOf(lastSeparator);
  if (isRepeated) {
    return lastSeparator === '.' ? ',' : '.';
  }
  return lastSeparator;
}

/** Parses a non-negative amount. `columnSeparator` applies where `text` itself is ambiguous. */
export function parseCents(text: string, columnSeparator?: DecimalSeparator): number | undefined {
  const digits = extractDigits(text);
  const separator = detectDecimalSeparator(text) ?? columnSeparator;
  if (!digits || /^\(|[-−]/.test(text) || (!separator && isAmbiguousAmount(text))) {
    return undefined;
  }
  const [integerPart = '', fraction = ''] = digits.split(separator ?? '.');
  if (!GROUPED_INTEGER_PATTERN.test(integerPart)) {
    return undefined;
  }
  return Math.round(Number(`0${integerPart.replace(/\D/g, '')}.${fraction}0e2`));
}

/** Returns the ISO 4217 code that a price, a currency cell or a header's suffix names. */
export function parseCurrency(text: string): string | undefined {
  const code = /(?:^|[^a-z])([a-z]{3})(?:$|[^a-z])/i.exec(text)?.[1];
  return (
    code?.toUpperCase() ??
    Object.entries(CURRENCY_SYMBOLS).find(([symbol]) => text.includes(symbol))?.[1]
  );
}

/** Parses "4", "4x", "4.0" and "1,250". "1,000" may be 1 or 1000, so it is not accepted. */
export function parseQuantity(text: string): number | undefined {
  const digits = text.normalize('NFKC').replace(/^[x×+]\s*|\s*[x×]$|[\s'’](?=\d{3}$)/gi, '');
  if (/^\d{1,9}([.,]0{1,2})?$/.test(digits)) {
    return parseInt(digits, 10);
  }
  return /^[1-9][.,](?!000)\d{3}$/.test(digits) ? Number(digits.replace(/\D/, '')) : undefined;
}
