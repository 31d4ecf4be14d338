import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';

export function ShareScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="Share" />
    </Screen>
  );
}
