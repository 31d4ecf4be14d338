import { useState, type ReactElement } from 'react';
import { AccountFormScreen, RequestNotice } from '../../components/AccountFormScreen';
import { AppleButton } from '../../components/AppleButton';
import { AppText } from '../../components/AppText';
import { CollectionExportSheet } from '../../components/CollectionExportSheet';
import { Panel } from '../../components/Panel';
import { PasswordConfirmationForm } from '../../components/PasswordConfirmationForm';
import { useConfirm, type ConfirmOptions } from '../../context/ConfirmContext';
import { usePlatform } from '../../context/PlatformContext';
import { useServices } from '../../context/ServicesContext';
import { useAccountRequest, useActiveSession } from '../../hooks/account';
import { LinkRow } from './SettingsSection';

const FAILURE_MESSAGE = "Couldn't delete your account. Try again.";
const CONFIRMATION: ConfirmOptions = {
  title: 'Delete your account?',
  message: "Your cards, decks and wanted list go with it. This can't be undone.",
  confirmLabel: 'Delete',
  isDestructive: true,
};

export function DeleteAccountScreen(): ReactElement {
  const account = useActiveSession();
  const [isExporting, setIsExporting] = useState(false);
  return (
    <AccountFormScreen
      title="Delete account"
      introduction="This permanently removes your collection, decks, wanted list and share link from our server, and signs out all your phones."
    >
      <Panel isPadded={false}>
        <LinkRow
          icon="tray-arrow-up"
          title="Export your collection first"
          subtitle="Keep a file that other apps can import"
          onPress={() => setIsExporting(true)}
        />
      </Panel>
      <AppText role="heading" variant="header">
        Confirm that it's you
      </AppText>
      {account?.hasPassword ? <PasswordDeletionForm /> : <AppleDeletionButton />}
      <CollectionExportSheet isVisible={isExporting} onDismiss={() => setIsExporting(false)} />
    </AccountFormScreen>
  );
}

function PasswordDeletionForm(): ReactElement {
  const { session } = useServices();
  const requestConfirmation = useConfirm();
  const request = useAccountRequest(
    async (body: { password: string }) => {
      if (await requestConfirmation(CONFIRMATION)) {
        await session.deleteAccount(body);
      }
    },
    { failureMessage: FAILURE_MESSAGE },
  );
  return (
    <PasswordConfirmationForm request={request} label="Delete my account" variant="destructive" />
  );
}

function AppleDeletionButton(): ReactElement {
  const { appleSignIn } = usePlatform();
  const { session } = useServices();
  const requestConfirmation = useConfirm();
  const request = useAccountRequest(
    async () => {
      const appleCredential = await appleSignIn.requestCredential();
      if (appleCredential && (await requestConfirmation(CONFIRMATION))) {
        await session.deleteAccount({ appleCredential });
      }
    },
    { failureMessage: FAILURE_MESSAGE },
  );
  return (
    <>
      <RequestNotice errorMessage={request.errorMessage} />
      <AppleButton
        title="Continue with Apple"
        isDisabled={request.isPending}
        onPress={() => request.submit()}
      />
    </>
  );
}
