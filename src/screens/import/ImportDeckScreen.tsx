import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';

export function ImportDeckScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="ImportDeck" />
    </Screen>
  );
}
