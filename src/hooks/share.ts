import { useMutation, useQuery } from '@tanstack/react-query';
import { usePlatform } from '../context/PlatformContext';
import { useServices } from '../context/ServicesContext';
import { createShareId } from '../services/share/shareId';
import {
  disableSharing,
  enableSharing,
  refreshShareStatus,
  SHARE_STATUS,
  type ShareStatus,
} from '../services/share/shareStatus';
import { useErrorHandler } from './useErrorHandler';
import { useIsOnline } from './useIsOnline';
import { useStore } from './useStore';
import { useStoredValue } from './useStoredValue';

export type SharingUnavailableReason = 'offline' | 'sessionExpired' | 'requestFailed';

interface Sharing {
  /** The last status that the server confirmed; null when there is none yet. */
  status: ShareStatus | null;
  /** Why `status` may be out of date and cannot be changed. */
  unavailableReason: SharingUnavailableReason | null;
  isRequestPending: boolean;
  setSharing(isEnabled: boolean): void;
  refreshStatus(): void;
}

export function useSharing(): Sharing {
  const services = useServices();
  const { getRandomBytes } = usePlatform();
  const isOnline = useIsOnline();
  const isSignedIn = useStore(services.session.state).status === 'signedIn';
  const handleError = useErrorHandler("Couldn't change sharing. Try again.");
  const statusQuery = useQuery({
    queryKey: ['shareStatus'],
    queryFn: () => refreshShareStatus(services),
    enabled: isOnline && isSignedIn,
  });
  const sharingMutation = useMutation({
    mutationFn: (isEnabled: boolean) =>
      isEnabled ? enableSharing(services, createShareId(getRandomBytes)) : disableSharing(services),
    onError: error => {
      handleError(error);
      // The server may have applied a request whose response was lost.
      void statusQuery.refetch();
    },
  });

  function getUnavailableReason(): SharingUnavailableReason | null {
    if (!isOnline) {
      return 'offline';
    }
    if (!isSignedIn) {
      return 'sessionExpired';
    }
    return statusQuery.isError ? 'requestFailed' : null;
  }

  return {
    status: useStoredValue(SHARE_STATUS) ?? null,
    unavailableReason: getUnavailableReason(),
    isRequestPending: statusQuery.isFetching || sharingMutation.isPending,
    setSharing: sharingMutation.mutate,
    refreshStatus: () => void statusQuery.refetch(),
  };
}
