import { applyMutation } from '../../../src/domain/sync/mutationRules';
import type { MutationDraft } from '../../../src/domain/sync/mutations';
import { getRowIds } from '../../../src/domain/sync/rowIds';
import type { SyncedRow } from '../../../src/domain/sync/syncedRows';
import fixture from '../../fixtures/mutationRules.json';

type TemplateName = keyof typeof fixture.templates;

function buildRows(subject: TemplateName, overrides: Partial<Record<TemplateName, object>>) {
  const [row, targetRow] = [subject, 'foilEntry' as const].map(
    name =>
      overrides[name] && ({ ...fixture.templates[name].row, ...overrides[name] } as SyncedRow),
  );
  return { row, targetRow };
}

test.each(fixture.cases)('$name', ({ before, mutation, status, reason, changed, ...testCase }) => {
  const subject = testCase.subject as TemplateName;
  const { table, key } = fixture.templates[subject];
  const targetKey = fixture.templates.foilEntry.key;
  const draft = { table, key, targetKey, ...mutation } as MutationDraft & { updatedAt: number };

  const outcome = applyMutation(
    { ...draft, ...getRowIds(draft) },
    buildRows(subject, before),
    fixture.currentTime,
  );

  expect({ changedRows: {}, ...outcome }).toEqual({
    status,
    reason,
    changedRows: buildRows(subject, changed),
  });
});
