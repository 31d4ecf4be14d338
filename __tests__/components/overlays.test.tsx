import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard, Text } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { Button } from '../../src/components/Button';
import { Sheet } from '../../src/components/Sheet';
import { SheetHost } from '../../src/components/SheetHost';
import { useConfirm } from '../../src/context/ConfirmContext';
import { useSnackbar } from '../../src/context/SnackbarContext';
import { DISCARD_CONFIRMATION } from '../../src/hooks/useDiscardGuard';
import { createTestApp, renderWithApp } from '../support/renderWithApp';

// Jest cannot lay out or animate a sheet.
jest.mock('@gorhom/bottom-sheet', () => {
  const { View } = jest.requireActual('react-native');
  return { __esModule: true, default: View, BottomSheetScrollView: View };
});

function TestScreen({ isSheetVisible }: { isSheetVisible: boolean }) {
  const requestConfirmation = useConfirm();
  const showSnackbar = useSnackbar();
  return (
    <SheetHost>
      <Text>Screen content</Text>
      <Button label="Leave" onPress={() => requestConfirmation(DISCARD_CONFIRMATION)} />
      <Sheet isVisible={isSheetVisible} title="Options" onDismiss={jest.fn()}>
        <Button label="Save" onPress={() => showSnackbar('Saved')} />
      </Sheet>
    </SheetHost>
  );
}

async function renderScreen({ isSheetVisible }: { isSheetVisible: boolean }) {
  renderWithApp(<TestScreen isSheetVisible={isSheetVisible} />, await createTestApp());
}

const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

beforeEach(() => jest.clearAllMocks());

test('a sheet hides the screen from screen readers', async () => {
  await renderScreen({ isSheetVisible: true });

  expect(screen.queryByText('Screen content')).toBeNull();
});

test('a sheet closes the keyboard when it opens', async () => {
  await renderScreen({ isSheetVisible: true });

  expect(dismissKeyboard).toHaveBeenCalled();
});

test('a confirmation hides the screen from screen readers', async () => {
  await renderScreen({ isSheetVisible: false });

  fireEvent.press(screen.getByText('Leave'));

  expect(screen.queryByText('Screen content')).toBeNull();
});

test('a confirmation closes the keyboard', async () => {
  await renderScreen({ isSheetVisible: false });

  fireEvent.press(screen.getByText('Leave'));

  expect(dismissKeyboard).toHaveBeenCalled();
});

test('the snackbar is at the top of the screen while a sheet is open', async () => {
  await renderScreen({ isSheetVisible: true });

  fireEvent.press(screen.getByText('Save'));

  expect(screen.UNSAFE_getByType(Snackbar).props.wrapperStyle).toEqual({ top: 47 });
});

test('VoiceOver announces the snackbar', async () => {
  await renderScreen({ isSheetVisible: true });

  fireEvent.press(screen.getByText('Save'));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Saved');
});
