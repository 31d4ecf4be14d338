import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';

export function InsightsScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="Insights" />
    </Screen>
  );
}
