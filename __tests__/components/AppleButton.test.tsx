import { screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';
import { AppleButton } from '../../src/components/AppleButton';
import type { SystemAppleButtonProps } from '../../src/platform/views';
import { createTestApp, renderWithApp } from '../support/renderWithApp';

function SystemAppleButton({ title, color, onPress }: SystemAppleButtonProps) {
  return <Text onPress={onPress}>{`${title}, ${color}`}</Text>;
}

test.each([
  { isDisabled: false, expectedPressCount: 1 },
  { isDisabled: true, expectedPressCount: 0 },
])(
  'the system button reports $expectedPressCount presses when isDisabled is $isDisabled',
  async ({ isDisabled, expectedPressCount }) => {
    const onPress = jest.fn();
    renderWithApp(
      <AppleButton title="Sign in with Apple" isDisabled={isDisabled} onPress={onPress} />,
      await createTestApp({ SystemAppleButton }),
    );

    await userEvent.press(screen.getByText('Sign in with Apple, black'));

    expect(onPress).toHaveBeenCalledTimes(expectedPressCount);
  },
);
