import type { Exclusion, SourceRow } from './types';

export function createProblem(message: string): Exclusion {
  return { kind: 'problem', message };
}

export function createSetAside(message: string): Exclusion {
  return { kind: 'setAside', message };
}

/** Returns a row with default values, for a parser to fill in. */
export function createSourceRow(lineNumber: number, sourceText: string): SourceRow {
  return {
    lineNumber,
    sourceText,
    reference: {
      cardId: '',
      tcgplayerId: '',
      name: '',
      setCode: '',
      setName: '',
      collectorNumber: '',
      finish: null,
    },
    quantity: null,
    condition: 'NM',
    language: null,
    section: null,
    location: null,
    purchasePriceCents: null,
    purchaseCurrency: null,
    note: null,
    addedAt: null,
    isPrintingCertain: true,
    exclusion: null,
    warning: null,
  };
}

export const ZERO_QUANTITY = createSetAside('The quantity is 0.');
