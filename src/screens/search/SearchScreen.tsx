import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';

export function SearchScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="Search" />
    </Screen>
  );
}
