import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { TextField } from '../../components/TextField';
import { useServices } from '../../context/ServicesContext';
import { useErrorHandler } from '../../hooks/useErrorHandler';

export function SignInScreen(): ReactElement {
  const { session } = useServices();
  const handleError = useErrorHandler("Couldn't sign in");
  const [email, setEmail] = useState('');
  const [password, setPassword] = useState('');
  return (
    <Screen>
      <TabHeader title="Ninepocket" />
      <ScreenScrollView>
        <TextField label="Email" value={email} onChangeText={setEmail} />
        <TextField label="Password" secureTextEntry value={password} onChangeText={setPassword} />
        <Button
          label="Sign in"
          onPress={() => session.logIn({ email, password }).catch(handleError)}
        />
      </ScreenScrollView>
    </Screen>
  );
}
