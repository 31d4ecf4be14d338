import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useServices } from '../context/ServicesContext';
import { useSnackbar } from '../context/SnackbarContext';
import type { MutationDraft } from '../domain/sync/mutations';
import type { Transaction } from '../services/database/database';
import { commitMutations } from '../services/sync/commitMutations';
import { useErrorHandler } from './useErrorHandler';

const WRITE_FAILURE_MESSAGE = "Couldn't save that. Check that your phone has free storage.";

/** Runs `write` in a transaction. A failure is shown in the snackbar. */
export function useDatabaseMutation<Variables = void, Result = unknown>(
  write: (tx: Transaction, variables: Variables) => Promise<Result>,
): UseMutationResult<Result, Error, Variables> {
  const { database } = useServices();
  return useMutation<Result, Error, Variables>({
    mutationFn: variables => database.transaction(tx => write(tx, variables)),
    onError: useErrorHandler(WRITE_FAILURE_MESSAGE),
  });
}

/** Writes synced rows and returns the drafts that undo the write. */
export type Edit = (tx: Transaction) => Promise<MutationDraft[]>;

/**
 * Returns a stable function that runs an edit and resolves to whether it was saved.
 * With `message`, the snackbar confirms the edit and offers Undo, also after the screen has closed.
 */
export function useEdit(): (edit: Edit, message?: string) => Promise<boolean> {
  const { database } = useServices();
  const showSnackbar = useSnackbar();
  const handleError = useErrorHandler(WRITE_FAILURE_MESSAGE);
  return useCallback(
    async (edit, message) => {
      try {
        const undoDrafts = await database.transaction(edit);
        const undoEdit = (): void => {
          database.transaction(tx => commitMutations(tx, undoDrafts)).catch(handleError);
        };
        if (message !== undefined) {
          showSnackbar(
            message,
            undoDrafts.length > 0 ? { label: 'Undo', onPress: undoEdit } : undefined,
          );
        }
        return true;
      } catch (error) {
        handleError(error);
        return false;
      }
    },
    [database, showSnackbar, handleError],
  );
}

/** Returns a stable function that runs any write in a transaction. A failure is shown in the snackbar. */
export function useWrite(): (write: (tx: Transaction) => Promise<unknown>) => void {
  return useDatabaseMutation((tx, write: (tx: Transaction) => Promise<unknown>) => write(tx))
    .mutate;
}
