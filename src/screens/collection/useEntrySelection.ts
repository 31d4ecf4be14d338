import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler } from 'react-native';

export interface EntrySelection {
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  /** Enters selection mode with exactly `entryIds` selected. */
  selectEntries(entryIds: readonly string[]): void;
  /** Also enters selection mode. */
  toggleEntry(entry: { id: string }): void;
  endSelection(): void;
}

/** The state of multi-select. Its functions are stable, and Android's back button ends it. */
export function useEntrySelection(): EntrySelection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const isSelecting = selectedIds !== null;

  const selectEntries = useCallback((ids: readonly string[]) => setSelectedIds(new Set(ids)), []);
  const endSelection = useCallback(() => setSelectedIds(null), []);
  const toggleEntry = useCallback(({ id }: { id: string }) => {
    setSelectedIds(currentIds => {
      const nextIds = new Set(currentIds);
      if (!nextIds.delete(id)) {
        nextIds.add(id);
      }
      return nextIds;
    });
  }, []);

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting) {
        return undefined;
      }
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        endSelection();
        return true;
      });
      return () => subscription.remove();
    }, [isSelecting, endSelection]),
  );

  return { selectedIds, selectEntries, toggleEntry, endSelection };
}
