import { AppleButton } from '@invertase/react-native-apple-authentication';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { SystemAppleButtonProps } from '../views';

const BUTTON_TYPES = {
  'Sign in with Apple': AppleButton.Type.SIGN_IN,
  'Sign up with Apple': AppleButton.Type.SIGN_UP,
  'Continue with Apple': AppleButton.Type.CONTINUE,
};

const BUTTON_STYLES = { black: AppleButton.Style.BLACK, white: AppleButton.Style.WHITE };

export function SystemAppleButton({
  title,
  color,
  cornerRadius,
  onPress,
}: SystemAppleButtonProps): ReactElement {
  return (
    <AppleButton
      buttonType={BUTTON_TYPES[title]}
      buttonStyle={BUTTON_STYLES[color]}
      cornerRadius={cornerRadius}
      onPress={() => onPress()}
      style={StyleSheet.absoluteFill}
    />
  );
}
