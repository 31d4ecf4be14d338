import { FINISHES, type Finish, type Prices } from './types/catalogue';

const PRICE_FIELDS = { nonfoil: 'nonfoilCents', foil: 'foilCents', etched: 'etchedCents' } as const;

export function getUnitPriceCents(prices: Prices, finish: Finish): number | null {
  return prices[PRICE_FIELDS[finish]];
}

/** Returns the value of `quantity` copies, or null when they have no price. */
export function getLineValueCents(unitPriceCents: number | null, quantity: number): number | null {
  return unitPriceCents === null ? null : unitPriceCents * quantity;
}

/** Returns nonfoil, or the first available finish of a printing that has no nonfoil version. */
export function getDefaultFinish(finishes: readonly Finish[]): Finish {
  return FINISHES.find(finish => finishes.includes(finish)) ?? 'nonfoil';
}

/** Returns the price in the printing's default finish, which decks, sets and search use. */
export function getDefaultPriceCents(
  printing: Prices & { finishes: readonly Finish[] },
): number | null {
  return getUnitPriceCents(printing, getDefaultFinish(printing.finishes));
}

/** Returns `preferredFinish` if the printing has it, else the printing's default finish. */
export function resolveFinish(finishes: readonly Finish[], preferredFinish: Finish): Finish {
  return finishes.includes(preferredFinish) ? preferredFinish : getDefaultFinish(finishes);
}
