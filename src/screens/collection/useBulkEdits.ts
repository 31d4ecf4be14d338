import { useState } from 'react';
import { useConfirm } from '../../context/ConfirmContext';
import { useServices } from '../../context/ServicesContext';
import { formatCount } from '../../domain/formatting';
import { CONDITION_LABELS, FINISH_LABELS, LANGUAGE_LABELS } from '../../domain/labels';
import { getEntryId } from '../../domain/sync/rowIds';
import type { Entry } from '../../domain/types/collection';
import { useEdit } from '../../hooks/useDatabaseMutation';
import { useErrorHandler } from '../../hooks/useErrorHandler';
import {
  changeEntriesByIds,
  countCopies,
  deleteEntriesByIds,
  type EntryKeyChange,
} from '../../services/collection/bulkEdits';
import { getEntry } from '../../services/collection/entryQueries';
import { moveCopies } from '../../services/collection/entryWrites';

/** A change of one entry that waits for the number of copies to apply it to. */
interface PendingChange {
  entry: Entry;
  change: EntryKeyChange;
}

interface BulkEdits {
  pendingChange: PendingChange | null;
  /** Changes all copies, except that a single entry with several copies sets `pendingChange`. */
  changeSelection(change: EntryKeyChange): void;
  applyPendingChange(quantity: number): void;
  cancelPendingChange(): void;
  deleteSelection(): void;
}

function describeChange(
  { condition, finish, language }: EntryKeyChange,
  editedCount: number,
  skippedCount: number,
): string {
  const cards = formatCount(editedCount, 'card');
  const label =
    (condition && CONDITION_LABELS[condition]) ??
    (finish && FINISH_LABELS[finish]) ??
    (language && LANGUAGE_LABELS[language]);
  const summary = label ? `Changed ${cards} to ${label}` : `Moved ${cards}`;
  return skippedCount === 0
    ? summary
    : `${summary}. Skipped ${formatCount(skippedCount, 'card')} not printed in that finish.`;
}

/** Edits of the selected entries, each with Undo. `onSaved` is called after a successful one. */
export function useBulkEdits(selectedIds: ReadonlySet<string>, onSaved: () => void): BulkEdits {
  const { reader } = useServices().database;
  const runEdit = useEdit();
  const requestConfirmation = useConfirm();
  const handleError = useErrorHandler("Couldn't read the selected cards.");
  const [pendingChange, setPendingChange] = useState<PendingChange | null>(null);

  async function changeEntries(entryIds: string[], change: EntryKeyChange): Promise<boolean> {
    const selectedCount = await countCopies(reader, entryIds);
    const editedCount = await countCopies(reader, entryIds, change.finish);
    const entry =
      entryIds.length === 1 && editedCount > 1 && (await getEntry(reader, entryIds[0]!));
    if (entry && getEntryId({ ...entry, ...change }) !== entry.id) {
      setPendingChange({ entry, change });
      return false;
    }
    return runEdit(
      tx => changeEntriesByIds(tx, entryIds, change),
      describeChange(change, editedCount, selectedCount - editedCount),
    );
  }

  function changeCopies({ entry, change }: PendingChange, quantity: number): Promise<boolean> {
    return runEdit(
      tx => moveCopies(tx, [{ key: entry, targetKey: { ...entry, ...change }, quantity }]),
      describeChange(change, quantity, 0),
    );
  }

  async function deleteEntries(entryIds: string[]): Promise<boolean> {
    const cards = formatCount(await countCopies(reader, entryIds), 'card');
    const isConfirmed = await requestConfirmation({
      title: `Delete ${cards}?`,
      message: 'This removes them from your collection on all your devices.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    return isConfirmed && runEdit(tx => deleteEntriesByIds(tx, entryIds), `Deleted ${cards}`);
  }

  function finishEdit(pendingEdit: Promise<boolean>): void {
    pendingEdit.then(isSaved => isSaved && onSaved(), handleError);
  }

  return {
    pendingChange,
    changeSelection: change => finishEdit(changeEntries([...selectedIds], change)),
    applyPendingChange: quantity =>
      pendingChange && finishEdit(changeCopies(pendingChange, quantity)),
    cancelPendingChange: () => setPendingChange(null),
    deleteSelection: () => finishEdit(deleteEntries([...selectedIds])),
  };
}
