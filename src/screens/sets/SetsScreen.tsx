import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';

export function SetsScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Sets" />
    </Screen>
  );
}
