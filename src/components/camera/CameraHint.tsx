import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import type { RecognitionPhase } from '../../hooks/camera';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useStore } from '../../hooks/useStore';
import { makeStyles } from '../../theme/makeStyles';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ProgressBar } from '../ProgressBar';

const PANEL_WIDTH = 240;

/** Says what the scanner is waiting for. It is absent while a card is in view or the search has timed out. */
export function CameraHint({ phase }: { phase: RecognitionPhase }): ReactElement | null {
  const { catalogue, scanner } = useServices();
  const { isComplete } = useStore(catalogue.state);
  const { index, hasIndexingFailed } = useStore(scanner.state);

  if (!isComplete) {
    return <DownloadHint />;
  }
  if (index === null) {
    return hasIndexingFailed ? (
      <HintPanel title="Couldn't open the card catalogue">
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
  return phase === 'searching' ? <HintPanel title="Hold a card in the frame" /> : null;
}

/** A slim bar below the guide, which leaves the card visible while the user holds it steady. */
export function NotRecognizedHint({ onSearch }: { onSearch(): void }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-live="polite" style={styles.bar}>
      <AppText variant="label" style={styles.barText}>
        Not recognised, hold steady or search
      </AppText>
      <Button label="Search" variant="tonal" onPress={onSearch} />
    </View>
  );
}

function DownloadHint(): ReactElement {
  const { catalogue } = useServices();
  const { downloadProgress, hasRefreshFailed, isRefreshing } = useStore(catalogue.state);
  const isOnline = useIsOnline();
  const progressBar = <ProgressBar label="Card catalogue download" progress={downloadProgress} />;

  if (!isOnline) {
    return (
      <HintPanel
        title="Connect to get the card catalogue"
        message="It downloads once. After that, scanning works offline."
      >
        {progressBar}
      </HintPanel>
    );
  }
  if (hasRefreshFailed && !isRefreshing) {
    return (
      <HintPanel
        title="Couldn't download the card catalogue"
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
      title={`Downloading the card catalogue · ${Math.floor(downloadProgress * 100)}%`}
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
  const { fontScale } = useWindowDimensions();
  return (
    <View
      aria-live="polite"
      style={[
        styles.panel,
        { maxWidth: PANEL_WIDTH * fontScale },
        children === undefined && styles.passivePanel,
      ]}
    >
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
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.medium,
    backgroundColor: colors.cameraOverlay,
  },
  passivePanel: { paddingVertical: SPACING.sm, pointerEvents: 'none' },
  text: { textAlign: 'center' },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.medium,
    backgroundColor: colors.surface,
  },
  barText: { flex: 1 },
}));
