import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';

export function DecksScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Decks" />
    </Screen>
  );
}
