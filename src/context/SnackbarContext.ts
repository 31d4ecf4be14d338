import { createRequiredContext } from './createRequiredContext';

export interface SnackbarAction {
  label: string;
  onPress(): void;
}

export type ShowSnackbar = (message: string, action?: SnackbarAction) => void;

export const [SnackbarContext, useSnackbar] =
  createRequiredContext<ShowSnackbar>('SnackbarContext');
