import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { NEW_PASSWORD_FIELD, NEXT_KEY, PASSWORD_FIELD } from '../../components/accountFields';
import { AccountFormScreen, RequestNotice } from '../../components/AccountFormScreen';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/TextField';
import { useServices } from '../../context/ServicesContext';
import { useSnackbar } from '../../context/SnackbarContext';
import { passwordChangeFormSchema, type PasswordChangeForm } from '../../domain/accountForms';
import { useAccountRequest, useActiveSession } from '../../hooks/account';
import type { StackScreenProps } from '../../navigation/routes';

export function ChangePasswordScreen({
  navigation,
}: StackScreenProps<'ChangePassword'>): ReactElement {
  const { session } = useServices();
  const email = useActiveSession()?.email ?? '';
  const showSnackbar = useSnackbar();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(passwordChangeFormSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const request = useAccountRequest(
    (values: PasswordChangeForm) => session.changePassword(values),
    {
      failureMessage: "Couldn't change your password. Try again.",
      onSuccess: () => {
        showSnackbar('Password changed');
        navigation.goBack();
      },
    },
  );
  const submitForm = (): void => void handleSubmit(request.submit)();

  return (
    <AccountFormScreen
      title="Change password"
      introduction="You stay signed in here. Your other phones keep their cards and ask for the new password."
    >
      <FormTextField
        control={control}
        name="currentPassword"
        {...PASSWORD_FIELD}
        {...NEXT_KEY}
        label="Current password"
        onSubmitEditing={() => setFocus('newPassword')}
      />
      <FormTextField
        control={control}
        name="newPassword"
        {...NEW_PASSWORD_FIELD}
        label="New password"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <RequestNotice errorMessage={request.errorMessage} />
      <Button label="Save password" isLoading={request.isPending} onPress={submitForm} />
      <Button
        label="Forgot password?"
        variant="text"
        onPress={() => navigation.navigate('ForgotPassword', { email })}
      />
    </AccountFormScreen>
  );
}
