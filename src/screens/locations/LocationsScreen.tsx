import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';

export function LocationsScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="Locations" />
    </Screen>
  );
}
