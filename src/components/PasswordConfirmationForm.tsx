import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { passwordFormSchema } from '../domain/accountForms';
import type { AccountRequest } from '../hooks/account';
import { PASSWORD_FIELD } from './accountFields';
import { RequestNotice } from './AccountFormScreen';
import { Button, type ButtonProps } from './Button';
import { FormTextField } from './TextField';

interface PasswordConfirmationFormProps extends Pick<ButtonProps, 'label' | 'variant'> {
  request: AccountRequest<{ password: string }>;
}

/** Asks for the current account's password and submits it to `request`. */
export function PasswordConfirmationForm({
  request,
  ...buttonProps
}: PasswordConfirmationFormProps): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(passwordFormSchema),
    defaultValues: { password: '' },
  });
  const submitForm = (): void => void handleSubmit(request.submit)();
  return (
    <>
      <FormTextField
        control={control}
        name="password"
        {...PASSWORD_FIELD}
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <RequestNotice errorMessage={request.errorMessage} />
      <Button {...buttonProps} isLoading={request.isPending} onPress={submitForm} />
    </>
  );
}
