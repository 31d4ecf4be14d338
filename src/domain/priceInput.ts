import { z } from 'zod';

const MAX_PRICE_CENTS = 999_999_999;
const PRICE_PATTERN = /^(\d+([.,]\d{0,2})?|[.,]\d{1,2})?$/;

/**
 * Parses a typed price into cents, and an empty field into null. The decimal keypad has a comma in
 * many regions, so either separator is accepted and neither groups thousands.
 */
export const priceInputSchema = z
  .string()
  .trim()
  .regex(PRICE_PATTERN, 'Enter an amount like 12.50')
  .transform(text => (text === '' ? null : Math.round(Number(text.replace(',', '.')) * 100)))
  .refine(cents => cents === null || cents <= MAX_PRICE_CENTS, 'That amount is too large');

export function formatPriceInput(cents: number | null): string {
  return cents === null ? '' : (cents / 100).toFixed(2);
}
