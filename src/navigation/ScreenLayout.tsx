import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { ScreenFocusContext } from '../context/ScreenFocusContext';

function ScreenLayout({ children }: { children: ReactNode }): ReactElement {
  return <ScreenFocusContext value={useIsFocused()}>{children}</ScreenFocusContext>;
}

export function renderScreenLayout({ children }: { children: ReactNode }): ReactElement {
  return <ScreenLayout>{children}</ScreenLayout>;
}
