import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';

export function SetDetailScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="SetDetail" />
    </Screen>
  );
}
