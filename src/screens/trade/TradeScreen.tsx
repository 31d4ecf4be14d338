import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';

export function TradeScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="Trade" />
    </Screen>
  );
}
