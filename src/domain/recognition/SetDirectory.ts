import groupBy from 'lodash-es/groupBy';
import type { CardSet } from '../types/catalogue';
import { getPrintedSetCode } from './candidate';
import type { Footer } from './footer';
import { toMatchKey } from './similarity';

export type SetRow = Pick<
  CardSet,
  'setCode' | 'setType' | 'parentSetCode' | 'cardCount' | 'releasedAt'
>;

/** A set's variants, which the printed size omits, at most about double its count of printings. */
const MAX_CARD_COUNT_RATIO = 2.1;

/** Finds the sets that a footer can belong to. */
export class SetDirectory {
  private readonly setsByKey: Map<string, SetRow[]>;

  constructor(private readonly sets: readonly SetRow[]) {
    this.setsByKey = new Map(
      Object.entries(groupBy(sets, set => toMatchKey(getPrintedSetCode(set)))),
    );
  }

  /** Goes by the set code or, on older frames that print none, by the copyright year and the set size. */
  findSetCodes({ setLines, numbers, years }: Footer): string[] {
    const coded = setLines.flatMap(line => this.setsByKey.get(line.setKey) ?? []);
    const total = numbers.find(number => number.total !== null)?.total ?? null;
    if (coded.length > 0 || total === null || years.length === 0) {
      return coded.map(set => set.setCode);
    }
    return this.sets
      .filter(set => set.cardCount >= total && set.cardCount <= total * MAX_CARD_COUNT_RATIO)
      .filter(set => years.includes(parseInt(set.releasedAt, 10)))
      .map(set => set.setCode);
  }
}
