import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import {
  DISPLAY_NAME_FIELD,
  EMAIL_FIELD,
  NEW_PASSWORD_FIELD,
  NEXT_KEY,
} from '../../components/accountFields';
import { AccountFormScreen, RequestNotice } from '../../components/AccountFormScreen';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/TextField';
import { useServices } from '../../context/ServicesContext';
import { signUpFormSchema, type SignUpForm } from '../../domain/accountForms';
import { useAccountRequest } from '../../hooks/account';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { StackScreenProps } from '../../navigation/routes';
import { AppleSignInButton } from './AppleSignInButton';

export function SignUpScreen({ navigation }: StackScreenProps<'SignUp'>): ReactElement {
  const { session } = useServices();
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: zodResolver(signUpFormSchema),
    defaultValues: { displayName: '', email: '', password: '' },
  });
  const request = useAccountRequest((values: SignUpForm) => session.signUp(values), {
    failureMessage: "Couldn't create your account. Try again.",
  });
  const submitForm = (): void => void handleSubmit(request.submit)();
  useDiscardGuard(formState.isDirty);

  return (
    <AccountFormScreen
      title="Create account"
      introduction="It's free, and keeps your cards backed up and in sync on every phone you use."
    >
      <FormTextField
        control={control}
        name="displayName"
        {...DISPLAY_NAME_FIELD}
        {...NEXT_KEY}
        onSubmitEditing={() => setFocus('email')}
      />
      <FormTextField
        control={control}
        name="email"
        {...EMAIL_FIELD}
        {...NEXT_KEY}
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField
        control={control}
        name="password"
        {...NEW_PASSWORD_FIELD}
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      <RequestNotice errorMessage={request.errorMessage} />
      <Button label="Create account" isLoading={request.isPending} onPress={submitForm} />
      <AppleSignInButton title="Sign up with Apple" />
      <Button
        label="How we handle your data"
        variant="text"
        onPress={() => navigation.navigate('Privacy')}
      />
    </AccountFormScreen>
  );
}
