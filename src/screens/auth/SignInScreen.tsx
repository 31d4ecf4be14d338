import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EMAIL_FIELD, NEXT_KEY, PASSWORD_FIELD } from '../../components/accountFields';
import { RequestNotice } from '../../components/AccountFormScreen';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { FormTextField } from '../../components/TextField';
import { useServices } from '../../context/ServicesContext';
import { signInFormSchema, type SignInForm } from '../../domain/accountForms';
import { useAccountRequest } from '../../hooks/account';
import { useStore } from '../../hooks/useStore';
import type { StackScreenProps } from '../../navigation/routes';
import { SPACING } from '../../theme/tokens';
import { AppleSignInButton } from './AppleSignInButton';
import { BrandHeader } from './BrandHeader';

export function SignInScreen({ navigation }: StackScreenProps<'SignIn'>): ReactElement {
  const { top } = useSafeAreaInsets();
  const { session } = useServices();
  const sessionState = useStore(session.state);
  const { control, handleSubmit, setFocus, getValues } = useForm({
    resolver: zodResolver(signInFormSchema),
    defaultValues: { email: '', password: '' },
  });
  const request = useAccountRequest((values: SignInForm) => session.logIn(values), {
    failureMessage: "Couldn't sign in. Try again.",
  });
  const submitForm = (): void => void handleSubmit(request.submit)();

  return (
    <Screen>
      <ScreenScrollView style={{ marginTop: top }} contentContainerStyle={styles.content}>
        <BrandHeader />
        {sessionState.status === 'signedOut' && sessionState.wasAccountDeleted && (
          <Banner
            icon="check-circle-outline"
            tone="info"
            message="Your account and its data were deleted."
          />
        )}
        <FormTextField
          control={control}
          name="email"
          {...EMAIL_FIELD}
          {...NEXT_KEY}
          onSubmitEditing={() => setFocus('password')}
        />
        <View>
          <FormTextField
            control={control}
            name="password"
            {...PASSWORD_FIELD}
            enterKeyHint="go"
            onSubmitEditing={submitForm}
          />
          <Button
            label="Forgot password?"
            variant="text"
            style={styles.forgotPassword}
            onPress={() => navigation.navigate('ForgotPassword', { email: getValues('email') })}
          />
        </View>
        <RequestNotice errorMessage={request.errorMessage} />
        <Button label="Sign in" isLoading={request.isPending} onPress={submitForm} />
        <AppleSignInButton title="Sign in with Apple" />
        <Button
          label="Create an account"
          variant="tonal"
          onPress={() => navigation.navigate('SignUp')}
        />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.xl },
  forgotPassword: { alignSelf: 'flex-end', paddingHorizontal: 0, marginBottom: -SPACING.sm },
});
