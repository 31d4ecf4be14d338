import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';

export function SettingsScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="Settings" />
    </Screen>
  );
}
