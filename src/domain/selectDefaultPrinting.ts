import { getDefaultPriceCents } from './pricing';
import type { Prices, Printing } from './types/catalogue';

type Candidate = Prices & Pick<Printing, 'finishes' | 'isRegular'>;

function getPriceRank(printing: Candidate): number {
  return getDefaultPriceCents(printing) ?? Number.MAX_SAFE_INTEGER;
}

/** Orders printings by preference: with a nonfoil finish, then regular, then cheap, then unpriced. */
export function compareDefaultPrintings(left: Candidate, right: Candidate): number {
  return (
    Number(right.finishes.includes('nonfoil')) - Number(left.finishes.includes('nonfoil')) ||
    Number(right.isRegular) - Number(left.isRegular) ||
    getPriceRank(left) - getPriceRank(right)
  );
}

/**
 * Returns the cheapest regular printing that has a nonfoil finish, or the closest alternative.
 * The first of equal printings wins; an empty list gives undefined.
 */
export function selectDefaultPrinting<Option extends Candidate>(
  printings: readonly Option[],
): Option | undefined {
  return printings.reduce<Option | undefined>(
    (best, printing) => (best && compareDefaultPrintings(best, printing) <= 0 ? best : printing),
    undefined,
  );
}
