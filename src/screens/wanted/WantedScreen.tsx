import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';

export function WantedScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Wanted" />
    </Screen>
  );
}
