import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import type { RecognitionPhase } from '../../hooks/camera';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useStore } from '../../hooks/useStore';
import { makeStyles } from '../../theme/makeStyles';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ProgressBar } from '../ProgressBar';

interface CameraHintProps {
  phase: RecognitionPhase;
  onSearch(): void;
}

/** Says what the scanner is waiting for. It is absent while a recognized card is in view. */
export function CameraHint({ phase, onSearch }: CameraHintProps): ReactElement | null {
  const { catalogue, scanner } = useServices();
  const { isComplete } = useStore(catalogue.state);
  const { index, hasIndexingFailed } = useStore(scanner.state);

  if (!isComplete) {
    return <DownloadHint />;
  }
  if (index === null) {
    return hasIndexingFailed ? (
      <HintPanel title="Couldn't open the card list">
        <Button
          label="Retry"
          icon="refresh"
          variant="tonal"
          onPress={() => void scanner.update()}
        />
      </HintPanel>
    ) : (
      <HintPanel title="Getting ready…" />
    );
  }
  if (phase === 'timedOut') {
    return (
      <HintPanel title="Not recognised, hold steady or search">
        <Button label="Search" icon="magnify" variant="tonal" onPress={onSearch} />
      </HintPanel>
    );
  }
  return phase === 'searching' ? <HintPanel title="Hold a card in the frame" /> : null;
}

function DownloadHint(): ReactElement {
  const { catalogue } = useServices();
  const { downloadProgress, hasRefreshFailed, isRefreshing } = useStore(catalogue.state);
  const isOnline = useIsOnline();
  const progressBar = <ProgressBar label="Card list download" progress={downloadProgress} />;

  if (!isOnline) {
    return (
      <HintPanel
        title="Connect to get the card list"
        message="It downloads once. After that, scanning works offline."
      >
        {progressBar}
      </HintPanel>
    );
  }
  if (hasRefreshFailed && !isRefreshing) {
    return (
      <HintPanel
        title="Couldn't download the card list"
        message="It will carry on from where it stopped."
      >
        <Button
          label="Retry"
          icon="refresh"
          variant="tonal"
          onPress={() => void catalogue.refresh({ isForced: true })}
        />
      </HintPanel>
    );
  }
  return (
    <HintPanel
      title={`Getting the card list, ${Math.floor(downloadProgress * 100)}%`}
      message="It downloads once. After that, scanning works offline."
    >
      {progressBar}
    </HintPanel>
  );
}

interface HintPanelProps {
  title: string;
  message?: string;
  children?: ReactNode;
}

function HintPanel({ title, message, children }: HintPanelProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-live="polite" style={[styles.panel, children === undefined && styles.passivePanel]}>
      <AppText variant="name" style={styles.text}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText variant="meta" color="onSurface" style={styles.text}>
          {message}
        </AppText>
      )}
      {children}
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  panel: {
    maxWidth: 240,
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.medium,
    backgroundColor: colors.cameraOverlay,
  },
  passivePanel: { paddingVertical: SPACING.sm, pointerEvents: 'none' },
  text: { textAlign: 'center' },
}));
