import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';

export function DeckEditorScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="DeckEditor" />
    </Screen>
  );
}
