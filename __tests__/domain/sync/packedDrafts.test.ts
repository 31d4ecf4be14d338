import type { IncrementDraft, MutationDraft } from '../../../src/domain/sync/mutations';
import { packDraft, unpackDraft, type PackedDraft } from '../../../src/domain/sync/packedDrafts';
import { buildEntryKey } from '../../../src/domain/sync/rowKeys';

const key = buildEntryKey({ cardId: 'card-1', finish: 'foil', locationId: 'box' });
const increment: IncrementDraft = {
  type: 'increment',
  table: 'entries',
  key,
  delta: 2,
  fields: {},
};

function storeAndRead(draft: MutationDraft): MutationDraft {
  return unpackDraft(JSON.parse(JSON.stringify(packDraft(draft))) as PackedDraft);
}

test.each<[string, MutationDraft]>([
  ['an addition without details', increment],
  [
    'an addition whose details are false, 0 or empty',
    {
      ...increment,
      fields: {
        isPrintingCertain: false,
        purchasePriceCents: 0,
        purchaseCurrency: 'EUR',
        note: '',
        addedAt: 0,
      },
    },
  ],
  ['a removal', { ...increment, delta: -2 }],
  [
    'an upsert that clears a field',
    { type: 'upsert', table: 'entries', key, fields: { note: null } },
  ],
])('%s is read back unchanged', (_description, draft) => {
  expect(storeAndRead(draft)).toEqual(draft);
});

test('a null detail of an addition is read back as absent', () => {
  expect(storeAndRead({ ...increment, fields: { note: null } })).toEqual(increment);
});
