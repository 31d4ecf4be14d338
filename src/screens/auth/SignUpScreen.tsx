import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';

export function SignUpScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="SignUp" />
    </Screen>
  );
}
