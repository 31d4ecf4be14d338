import { useEffect, type ReactElement } from 'react';
import { AccountFormScreen } from '../../components/AccountFormScreen';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { Panel } from '../../components/Panel';
import { PasswordConfirmationForm } from '../../components/PasswordConfirmationForm';
import { useServices } from '../../context/ServicesContext';
import { formatCount } from '../../domain/formatting';
import { useAccountRequest, useActiveSession, useSignOut } from '../../hooks/account';
import { useStore } from '../../hooks/useStore';
import type { StackScreenProps } from '../../navigation/routes';
import { isAccountMissing } from '../../services/auth/session';
import { AccountRecovery } from './AccountRecovery';
import { AppleSignInButton } from './AppleSignInButton';

/** Renews an expired session. The local data and its unsynced edits stay in place. */
export function ReauthenticateScreen({
  navigation,
}: StackScreenProps<'Reauthenticate'>): ReactElement {
  const { session, sync } = useServices();
  const account = useActiveSession();
  const { pendingCount } = useStore(sync.state);
  const signOut = useSignOut();
  const email = account?.email ?? '';
  const request = useAccountRequest(
    ({ password }: { password: string }) => session.logIn({ email, password }),
    { failureMessage: "Couldn't sign in. Try again." },
  );

  const isSignedIn = account?.status === 'signedIn';
  useEffect(() => {
    if (isSignedIn) {
      navigation.goBack();
    }
  }, [isSignedIn, navigation]);

  if (account && isAccountMissing(account)) {
    return <AccountRecovery account={account} />;
  }
  return (
    <AccountFormScreen
      title="Sign in again"
      introduction="Your sign-in has expired. Your cards are still on this phone, and sync resumes when you sign in."
    >
      <Panel isPadded={false}>
        <ListRow
          icon="account-circle-outline"
          title={email || 'Your Apple account'}
          subtitle={
            pendingCount > 0 ? `${formatCount(pendingCount, 'change')} waiting to sync` : undefined
          }
        />
      </Panel>
      {account?.hasPassword ? (
        <>
          <PasswordConfirmationForm request={request} label="Sign in" />
          <Button
            label="Forgot password?"
            variant="text"
            onPress={() => navigation.navigate('ForgotPassword', { email })}
          />
        </>
      ) : (
        <AppleSignInButton title="Sign in with Apple" />
      )}
      <Button label="Sign out" variant="destructiveText" onPress={signOut} />
    </AccountFormScreen>
  );
}
