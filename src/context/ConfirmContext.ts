import { createRequiredContext } from './createRequiredContext';

export interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** Shows a dialog and resolves to whether the user confirmed. */
export type RequestConfirmation = (options: ConfirmOptions) => Promise<boolean>;

export const [ConfirmContext, useConfirm] =
  createRequiredContext<RequestConfirmation>('ConfirmContext');
