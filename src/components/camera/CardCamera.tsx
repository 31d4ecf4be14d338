import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePlatform } from '../../context/PlatformContext';
import {
  useCameraPermission,
  useCardRecognition,
  useIsScreenVisible,
  useKeepAwake,
  type RecognitionHandlers,
} from '../../hooks/camera';
import { useIsShortLayout } from '../../hooks/useIsShortLayout';
import { makeStyles } from '../../theme/makeStyles';
import { SPACING } from '../../theme/tokens';
import { IconButton } from '../IconButton';
import { LightStatusBar } from '../LightStatusBar';
import { CameraChip, CameraChipRow } from './CameraChip';
import { CameraHint, NotRecognizedHint } from './CameraHint';
import { CameraDenied, CameraFailed } from './CameraUnavailable';
import { CardGuide } from './CardGuide';

const ZOOM_STEPS = [1, 1.5, 2, 3];

interface CardCameraProps extends RecognitionHandlers {
  /** Keeps the picture live and ignores it, for example while a sheet is open. */
  isPaused?: boolean;
  setCodeFilter?: string | null;
  /** Controls between the torch and the search button, and in the row below them. A short layout has one row. */
  primaryControls?: ReactNode;
  secondaryControls?: ReactNode;
  /** Shown below the guide, in space that is reserved for it. */
  toast?: ReactNode;
  onSearch(): void;
}

/**
 * A live camera that recognizes cards, with its permission, error and download states. It stores
 * nothing. Render it inside the dark theme.
 */
export function CardCamera({
  isPaused = false,
  setCodeFilter = null,
  primaryControls,
  secondaryControls,
  toast,
  onSearch,
  ...handlers
}: CardCameraProps): ReactElement {
  const styles = useStyles();
  const { TextReader, crashReporter } = usePlatform();
  const { top } = useSafeAreaInsets();
  const hasSecondRow = !useIsShortLayout() && secondaryControls !== undefined;
  const isVisible = useIsScreenVisible();
  const permissionStatus = useCameraPermission();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [zoomIndex, setZoomIndex] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);
  const zoom = ZOOM_STEPS[zoomIndex % ZOOM_STEPS.length] ?? 1;
  const isActive = isVisible && permissionStatus === 'granted' && !hasFailed;

  function handleError(error: unknown): void {
    crashReporter.recordError(error);
    setHasFailed(true);
  }

  const { phase, onFrame } = useCardRecognition({
    ...handlers,
    isEnabled: isActive && !isPaused,
    setCodeFilter,
    onError: handleError,
  });
  useKeepAwake(isActive);

  function renderContent(): ReactNode {
    if (permissionStatus === null) {
      return null;
    }
    if (permissionStatus !== 'granted') {
      return <CameraDenied onSearch={onSearch} />;
    }
    if (hasFailed) {
      return <CameraFailed onRetry={() => setHasFailed(false)} onSearch={onSearch} />;
    }
    const secondaryChips = (
      <>
        <CameraChip
          label={`${zoom}×`}
          accessibilityLabel={`Zoom: ${zoom}×`}
          isSelected={zoom > 1}
          onPress={() => setZoomIndex(zoomIndex + 1)}
        />
        {secondaryControls}
      </>
    );
    return (
      <>
        <View style={StyleSheet.absoluteFill}>
          <TextReader
            isActive={isActive}
            isTorchOn={isTorchOn}
            zoom={zoom}
            onFrame={onFrame}
            onError={handleError}
          />
        </View>
        <View style={[styles.topRow, { marginTop: top + SPACING.xs }]}>
          <IconButton
            icon={isTorchOn ? 'flashlight' : 'flashlight-off'}
            label={isTorchOn ? 'Turn torch off' : 'Turn torch on'}
            color={isTorchOn ? 'onPrimary' : 'onSurface'}
            backgroundColor={isTorchOn ? 'primary' : 'cameraOverlay'}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
          <CameraChipRow style={styles.primaryControls}>
            {primaryControls}
            {!hasSecondRow && secondaryChips}
          </CameraChipRow>
          <IconButton
            icon="magnify"
            label="Search by name"
            backgroundColor="cameraOverlay"
            onPress={onSearch}
          />
        </View>
        {hasSecondRow && (
          <CameraChipRow contentStyle={styles.secondaryControls}>{secondaryChips}</CameraChipRow>
        )}
        <CardGuide
          isLocked={phase === 'locked'}
          footer={
            <>
              {phase === 'timedOut' && <NotRecognizedHint onSearch={onSearch} />}
              {toast}
            </>
          }
        >
          <CameraHint phase={phase} />
        </CardGuide>
      </>
    );
  }

  return (
    <View style={styles.camera}>
      <LightStatusBar />
      {renderContent()}
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  camera: { flex: 1, backgroundColor: colors.background },
  topRow: { flexDirection: 'row', alignItems: 'center', gap: 6, marginHorizontal: SPACING.md },
  primaryControls: { flexGrow: 1, flexShrink: 1 },
  secondaryControls: { paddingHorizontal: SPACING.md },
}));
