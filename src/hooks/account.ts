import { useMutation, type UseQueryResult } from '@tanstack/react-query';
import { useConfirm, type ConfirmOptions } from '../context/ConfirmContext';
import { usePlatform } from '../context/PlatformContext';
import { useServices } from '../context/ServicesContext';
import { formatCount } from '../domain/formatting';
import { getUserMessage } from '../domain/UserError';
import { isAccountMissing, type SessionState } from '../services/auth/session';
import { settings } from '../services/database/schema/userData';
import { rejectedMutations } from '../services/database/schema/outbox';
import { reportUnexpectedError } from '../services/reportUnexpectedError';
import { getDisplayName } from '../services/settings/displayName';
import { countPendingMutations } from '../services/sync/outbox';
import { listRejectedEdits, type RejectedEdit } from '../services/sync/rejectedEdits';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useErrorHandler } from './useErrorHandler';
import { useStore } from './useStore';

type ActiveSession = Exclude<SessionState, { status: 'signedOut' }>;

/** Returns null while signed out. */
export function useActiveSession(): ActiveSession | null {
  const session = useStore(useServices().session.state);
  return session.status === 'signedOut' ? null : session;
}

export function useDisplayName(): UseQueryResult<string | null> {
  return useDatabaseQuery({
    queryKey: ['displayName'],
    tables: [settings],
    queryFn: getDisplayName,
  });
}

export function useRejectedEdits(): UseQueryResult<RejectedEdit[]> {
  return useDatabaseQuery({
    queryKey: ['rejectedEdits'],
    tables: [rejectedMutations],
    queryFn: db => listRejectedEdits(db),
  });
}

export interface AccountRequest<Values> {
  /** Ignored while a request is pending. */
  submit(values: Values): void;
  isPending: boolean;
  errorMessage: string | null;
}

/** Runs the request of an account form, and keeps its failure for display beside the form. */
export function useAccountRequest<Values = void>(
  sendRequest: (values: Values) => Promise<void>,
  options: { failureMessage: string; onSuccess?(values: Values): void },
): AccountRequest<Values> {
  const { crashReporter } = usePlatform();
  const { mutate, isPending, error } = useMutation({
    mutationFn: (values: Values) => sendRequest(values),
    // `values` can contain a password, which must not outlive the form in the mutation cache.
    gcTime: 0,
    onError: failure => reportUnexpectedError(crashReporter, failure),
  });
  return {
    submit: values => {
      if (!isPending) {
        // A callback passed to `mutate` does not run after the screen has closed.
        mutate(values, { onSuccess: () => options.onSuccess?.(values) });
      }
    },
    isPending,
    errorMessage: error && getUserMessage(error, options.failureMessage),
  };
}

function buildSignOutConfirmation(state: SessionState, pendingCount: number): ConfirmOptions {
  const warning = {
    confirmLabel: 'Sign out anyway',
    cancelLabel: 'Stay signed in',
    isDestructive: true,
  };
  if (isAccountMissing(state)) {
    return {
      ...warning,
      title: 'Lose your cards?',
      message:
        "We can't find your account, so this phone may hold the only copy of your cards. Signing out removes them for good.",
    };
  }
  if (pendingCount > 0) {
    return {
      ...warning,
      title: `Lose ${formatCount(pendingCount, 'unsynced change')}?`,
      message:
        "Signing out removes your cards from this phone, and changes that haven't synced are lost for good.",
    };
  }
  return {
    title: 'Sign out?',
    message: 'Your cards are safe in your account, and come back when you sign in.',
    confirmLabel: 'Sign out',
  };
}

/** Returns a function that asks for confirmation, with a warning about unsynced edits, and signs out. */
export function useSignOut(): () => void {
  const { database, session } = useServices();
  const requestConfirmation = useConfirm();
  const handleError = useErrorHandler("Couldn't sign out. Try again.");

  async function confirmSignOut(): Promise<void> {
    const pendingCount = await countPendingMutations(database.reader);
    const isConfirmed = await requestConfirmation(
      buildSignOutConfirmation(session.state.getState(), pendingCount),
    );
    if (isConfirmed) {
      await session.signOut();
    }
  }

  return () => void confirmSignOut().catch(handleError);
}
