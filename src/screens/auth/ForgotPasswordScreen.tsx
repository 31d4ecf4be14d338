import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { EMAIL_FIELD } from '../../components/accountFields';
import { AccountFormScreen, RequestNotice } from '../../components/AccountFormScreen';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { FormTextField } from '../../components/TextField';
import { useServices } from '../../context/ServicesContext';
import { emailFormSchema } from '../../domain/accountForms';
import { useAccountRequest } from '../../hooks/account';
import type { StackScreenProps } from '../../navigation/routes';

const TITLE = 'Reset your password';

export function ForgotPasswordScreen({
  navigation,
  route,
}: StackScreenProps<'ForgotPassword'>): ReactElement {
  const { session } = useServices();
  const [recipient, setRecipient] = useState<string | null>(null);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: route.params?.email ?? '' },
  });
  const request = useAccountRequest((email: string) => session.requestPasswordReset(email), {
    failureMessage: "Couldn't send the link. Try again.",
    onSuccess: setRecipient,
  });
  const submitForm = (): void => void handleSubmit(({ email }) => request.submit(email))();

  if (recipient !== null) {
    return (
      <Screen>
        <StackHeader title={TITLE} />
        <ScreenScrollView>
          <EmptyState
            icon="email-fast-outline"
            title="Check your email"
            message={`If ${recipient} has an account, a link to choose a new password is on its way.`}
          >
            <Button label="Done" onPress={() => navigation.goBack()} />
            <Button label="I didn't get it" variant="text" onPress={() => setRecipient(null)} />
          </EmptyState>
        </ScreenScrollView>
      </Screen>
    );
  }
  return (
    <AccountFormScreen
      title={TITLE}
      introduction="Enter your account's email and we'll send you a link to choose a new password."
    >
      <FormTextField
        control={control}
        name="email"
        {...EMAIL_FIELD}
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      <RequestNotice errorMessage={request.errorMessage} />
      <Button label="Send link" isLoading={request.isPending} onPress={submitForm} />
    </AccountFormScreen>
  );
}
