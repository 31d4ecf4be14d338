import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useLayoutEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Keyboard, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useConfirm } from '../context/ConfirmContext';
import { useRegisterOpenSheet } from '../hooks/openSheets';
import { DISCARD_CONFIRMATION } from '../hooks/useDiscardGuard';
import { makeStyles } from '../theme/makeStyles';
import { RADIUS, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { useBottomPadding } from './Screen';

const TALL_SNAP_POINTS = ['92%'];
const ANIMATION_CONFIG = { duration: 220 };
/** For a sheet that its owner closes, which unmounts at once. */
const EXIT_ANIMATION = FadeOut.duration(150);

export interface SheetProps {
  isVisible: boolean;
  title: string;
  /** A sentence below the title. */
  description?: string;
  /** Called when the user has closed the sheet. */
  onDismiss(): void;
  /** True gives the children a fixed height to fill, for a list. Otherwise the sheet fits them and scrolls. */
  isTall?: boolean;
  /** False for rows that reach the edges. */
  isPadded?: boolean;
  /** True asks before closing, so that typed text is not lost. */
  hasUnsavedInput?: boolean;
  /** Mounted only while visible. Keep the state of text inputs inside them: the portal delays props by a render. */
  children: ReactNode;
}

export function Sheet({ isVisible, ...sheetProps }: SheetProps): ReactElement | null {
  // `KeyboardAvoidingView` ignores a keyboard that is already open, which would cover the sheet.
  useLayoutEffect(() => {
    if (isVisible) {
      Keyboard.dismiss();
    }
  }, [isVisible]);

  return isVisible ? (
    <Portal>
      <Animated.View exiting={EXIT_ANIMATION} style={StyleSheet.absoluteFill}>
        <VisibleSheet {...sheetProps} />
      </Animated.View>
    </Portal>
  ) : null;
}

function VisibleSheet({
  title,
  description,
  onDismiss,
  isTall = false,
  isPadded = !isTall,
  hasUnsavedInput = false,
  children,
}: Omit<SheetProps, 'isVisible'>): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  const sheetRef = useRef<BottomSheet>(null);
  const requestConfirmation = useConfirm();
  useRegisterOpenSheet();

  async function handleClose(): Promise<void> {
    if (!hasUnsavedInput || (await requestConfirmation(DISCARD_CONFIRMATION))) {
      onDismiss();
    } else {
      sheetRef.current?.expand();
    }
  }

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      sheetRef.current?.close();
      return true;
    });
    return () => {
      subscription.remove();
      Keyboard.dismiss();
    };
  }, []);

  const header = (
    <>
      <View style={styles.header}>
        <AppText role="heading" variant="header" numberOfLines={2} style={styles.fill}>
          {title}
        </AppText>
        <IconButton
          icon="close"
          label="Close"
          color="onSurfaceVariant"
          onPress={() => sheetRef.current?.close()}
        />
      </View>
      {description !== undefined && (
        <AppText variant="meta" style={styles.description}>
          {description}
        </AppText>
      )}
    </>
  );

  return (
    <KeyboardAvoidingView
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={() => sheetRef.current?.close()}
      behavior="padding"
      style={StyleSheet.absoluteFill}
    >
      <View style={styles.fill}>
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          topInset={top + SPACING.sm}
          snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
          enableDynamicSizing={!isTall}
          enableContentPanningGesture={false}
          enablePanDownToClose
          animationConfigs={ANIMATION_CONFIG}
          backdropComponent={SheetBackdrop}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          onClose={handleClose}
        >
          {isTall ? (
            <View style={[styles.fill, { paddingBottom: paddingBottom - SPACING.lg }]}>
              {header}
              <View style={[styles.fill, isPadded && styles.padded]}>{children}</View>
            </View>
          ) : (
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              {header}
              <View style={[isPadded && styles.padded, { paddingBottom }]}>{children}</View>
            </BottomSheetScrollView>
          )}
        </BottomSheet>
      </View>
    </KeyboardAvoidingView>
  );
}

function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      // A screen reader would activate it with a tap at its centre, which may hit the sheet.
      accessible={false}
      accessibilityLabel="Dismiss"
      appearsOnIndex={0}
      disappearsOnIndex={-1}
    />
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

function SheetHandle(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.handleIndicator} />
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  fill: { flex: 1 },
  background: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  handle: { alignItems: 'center', paddingVertical: SPACING.sm },
  handleIndicator: {
    width: 36,
    height: 4,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.outline,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: 6,
    paddingBottom: SPACING.xs,
  },
  description: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  padded: { gap: SPACING.lg, paddingHorizontal: SPACING.lg },
}));
