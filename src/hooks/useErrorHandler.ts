import { useCallback } from 'react';
import { usePlatform } from '../context/PlatformContext';
import { useSnackbar } from '../context/SnackbarContext';
import { getUserMessage } from '../domain/UserError';
import { reportUnexpectedError } from '../services/reportUnexpectedError';

/** Returns a function that shows an error in the snackbar, and reports it unless it is a `UserError`. */
export function useErrorHandler(fallbackMessage: string): (error: unknown) => void {
  const { crashReporter } = usePlatform();
  const showSnackbar = useSnackbar();
  return useCallback(
    error => {
      reportUnexpectedError(crashReporter, error);
      showSnackbar(getUserMessage(error, fallbackMessage));
    },
    [crashReporter, showSnackbar, fallbackMessage],
  );
}
