import type { Finish } from '../types/catalogue';
import type { Condition, Language } from '../types/collection';
import type { MutationDraft } from './mutations';

/** In an increment, a null detail and an absent one have the same effect. */
type PackedIncrement = [
  cardId: string,
  finish: Finish,
  condition: Condition,
  language: Language,
  locationId: string | null,
  delta: number,
  isPrintingCertain?: boolean | null,
  purchasePriceCents?: number | null,
  purchaseCurrency?: string | null,
  note?: string | null,
  addedAt?: number | null,
];

/** A draft as the device stores it. An import stores two increments a row, so they are tuples. */
export type PackedDraft = PackedIncrement | MutationDraft;

export function packDraft(draft: MutationDraft): PackedDraft {
  if (draft.type !== 'increment') {
    return draft;
  }
  const { cardId, finish, condition, language, locationId } = draft.key;
  const { delta, fields } = draft;
  // A removal ignores its details.
  if (delta < 0) {
    return [cardId, finish, condition, language, locationId, delta];
  }
  return [
    cardId,
    finish,
    condition,
    language,
    locationId,
    delta,
    fields.isPrintingCertain ?? null,
    fields.purchasePriceCents ?? null,
    fields.purchaseCurrency ?? null,
    fields.note ?? null,
    fields.addedAt ?? null,
  ];
}

export function unpackDraft(packedDraft: PackedDraft): MutationDraft {
  if (!Array.isArray(packedDraft)) {
    return packedDraft;
  }
  return {
    type: 'increment',
    table: 'entries',
    key: {
      cardId: packedDraft[0],
      finish: packedDraft[1],
      condition: packedDraft[2],
      language: packedDraft[3],
      locationId: packedDraft[4],
    },
    delta: packedDraft[5],
    fields: {
      isPrintingCertain: packedDraft[6] ?? undefined,
      purchasePriceCents: packedDraft[7] ?? undefined,
      purchaseCurrency: packedDraft[8] ?? undefined,
      note: packedDraft[9] ?? undefined,
      addedAt: packedDraft[10] ?? undefined,
    },
  };
}
