import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { NEW_PASSWORD_FIELD } from '../../components/accountFields';
import { AccountFormScreen, RequestNotice } from '../../components/AccountFormScreen';
import { Button } from '../../components/Button';
import { CollectionExportSheet } from '../../components/CollectionExportSheet';
import { ListRow } from '../../components/ListRow';
import { Panel } from '../../components/Panel';
import { FormTextField } from '../../components/TextField';
import { useServices } from '../../context/ServicesContext';
import { newPasswordFormSchema } from '../../domain/accountForms';
import { useAccountRequest, useDisplayName, useSignOut } from '../../hooks/account';
import type { Account } from '../../services/auth/accountData';
import { AppleSignInButton } from './AppleSignInButton';

const DEFAULT_DISPLAY_NAME = 'Collector';

/** Uploads the data of an account that the server no longer has to a new account, or exports it. */
export function AccountRecovery({ account }: { account: Account }): ReactElement {
  const signOut = useSignOut();
  const [isExporting, setIsExporting] = useState(false);
  return (
    <AccountFormScreen
      title="Keep your cards"
      introduction="We can't find your account, but your cards, decks and wanted list are still on this phone. Set the account up again and they all sync to it."
    >
      <Panel isPadded={false}>
        <ListRow icon="account-circle-outline" title={account.email ?? 'Your Apple account'} />
      </Panel>
      {account.hasPassword && account.email !== null ? (
        <AccountRecoveryForm email={account.email} />
      ) : (
        <AppleSignInButton title="Continue with Apple" />
      )}
      <Button label="Export your collection" variant="text" onPress={() => setIsExporting(true)} />
      <Button label="Sign out" variant="destructiveText" onPress={signOut} />
      <CollectionExportSheet isVisible={isExporting} onDismiss={() => setIsExporting(false)} />
    </AccountFormScreen>
  );
}

function AccountRecoveryForm({ email }: { email: string }): ReactElement {
  const { session } = useServices();
  const displayName = useDisplayName().data ?? DEFAULT_DISPLAY_NAME;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(newPasswordFormSchema),
    defaultValues: { password: '' },
  });
  const request = useAccountRequest(
    ({ password }: { password: string }) =>
      session.recreateAccount({ email, password, displayName }),
    { failureMessage: "Couldn't set up your account. Try again." },
  );
  const submitForm = (): void => void handleSubmit(request.submit)();
  return (
    <>
      <FormTextField
        control={control}
        name="password"
        {...NEW_PASSWORD_FIELD}
        hint={`${NEW_PASSWORD_FIELD.hint} Already did this on another phone? Use that password.`}
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <RequestNotice errorMessage={request.errorMessage} />
      <Button label="Set up my account" isLoading={request.isPending} onPress={submitForm} />
    </>
  );
}
