import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';

export function ForgotPasswordScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="ForgotPassword" />
    </Screen>
  );
}
