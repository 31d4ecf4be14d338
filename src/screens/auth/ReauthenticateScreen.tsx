import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';

export function ReauthenticateScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="Reauthenticate" />
    </Screen>
  );
}
