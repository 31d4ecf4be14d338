import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';

export function CollectionScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Collection" />
    </Screen>
  );
}
