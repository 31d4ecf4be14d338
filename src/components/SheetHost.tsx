import type { ReactElement, ReactNode } from 'react';
import { Portal } from 'react-native-paper';
import { useIsSheetOpen } from '../hooks/openSheets';
import { ModalBackground } from './ModalBackground';

/** Renders sheets above `children`, and below dialogs and the snackbar. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  return (
    <Portal.Host>
      <ModalBackground isCovered={useIsSheetOpen()}>{children}</ModalBackground>
    </Portal.Host>
  );
}
