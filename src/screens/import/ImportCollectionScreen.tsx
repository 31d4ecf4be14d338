import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';

export function ImportCollectionScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="ImportCollection" />
    </Screen>
  );
}
