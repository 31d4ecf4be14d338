import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';

export function CardDetailScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="CardDetail" />
    </Screen>
  );
}
