import groupBy from 'lodash-es/groupBy';
import { normalizeName } from '../normalizeName';
import type { CardSet } from '../types/catalogue';
import { memoizeByText } from './memoizeByText';
import type { CardReference } from './types';
import { SET_CODE_ALIASES, SET_NAME_WORDS } from './vocabulary';

export type SetIdentity = Pick<CardSet, 'setCode' | 'name' | 'parentSetCode'>;

/** Reduces a set's name to its significant words, so that word order and "Edition" do not matter. */
function toSetNameKey(name: string): string {
  const words = normalizeName(name.replace(/\(.*\)/, ''))
    .split(' ')
    .map(word => SET_NAME_WORDS.get(word) ?? word);
  return [...new Set(words)].sort().join(' ').trim();
}

/** Maps the set codes and names that other apps write to the catalogue's codes. */
export class SetResolver {
  private readonly setsByCode: Map<string, SetIdentity>;
  private readonly setsByName: Map<string, SetIdentity>;
  private readonly setsByNameKey: Map<string, SetIdentity[]>;
  private readonly findByText = memoizeByText((text: string) => this.searchSets(text));

  constructor(sets: SetIdentity[]) {
    this.setsByCode = new Map(sets.map(set => [set.setCode, set]));
    this.setsByName = new Map(sets.map(set => [normalizeName(set.name), set]));
    this.setsByNameKey = new Map(Object.entries(groupBy(sets, set => toSetNameKey(set.name))));
  }

  /** Returns the codes that `reference` may mean, the most likely first. */
  resolveSetCodes({ setCode, setName }: CardReference): string[] {
    const byCode = this.findByText(setCode);
    const byName = this.findByText(setName);
    return this.setsByCode.has(setCode.toLowerCase())
      ? byCode.concat(byName)
      : byName.concat(byCode);
  }

  /** True when `setCode` is a token, promo or other supplement of one of `parentCodes`. */
  isSupplement(setCode: string, parentCodes: string[]): boolean {
    return parentCodes.some(code => code === this.setsByCode.get(setCode)?.parentSetCode);
  }

  private searchSets(text: string): string[] {
    if (text === '') {
      return [];
    }
    const code = text.toLowerCase();
    const exactSet = this.setsByCode.get(code) ?? this.setsByName.get(normalizeName(text));
    if (exactSet) {
      return [exactSet.setCode];
    }
    const derivedCodes = [
      SET_CODE_ALIASES.get(toSetNameKey(text).replace(/ /g, '')) ?? '',
      // Dragon Shield's GK2_AZORIU, and TCGplayer's promo packs (PPELD) and art series (ASDMU).
      code.replace(/_.*/, '').replace(/^pp/, 'p').replace(/^as/, 'a'),
      // A code after the name: "Magic 2011 (M11)".
      /\((\w+)\)$/.exec(code)?.[1] ?? '',
    ];
    return [
      ...(this.setsByNameKey.get(toSetNameKey(text)) ?? []).map(set => set.setCode),
      ...derivedCodes.filter(derivedCode => this.setsByCode.has(derivedCode)),
    ];
  }
}
