import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useConfirm, type ConfirmOptions } from '../context/ConfirmContext';

export const DISCARD_CONFIRMATION: ConfirmOptions = {
  title: 'Discard your changes?',
  message: "What you entered here hasn't been saved.",
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/** Asks before the user leaves a stack screen while `hasUnsavedInput` is true. */
export function useDiscardGuard(hasUnsavedInput: boolean): void {
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (await requestConfirmation(DISCARD_CONFIRMATION)) {
      navigation.dispatch(data.action);
    }
  });
}
