import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';

export function ScannerScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Scanner" />
    </Screen>
  );
}
