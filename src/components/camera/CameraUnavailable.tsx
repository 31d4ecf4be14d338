import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePlatform } from '../../context/PlatformContext';
import { useErrorHandler } from '../../hooks/useErrorHandler';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';

interface SearchProps {
  onSearch(): void;
}

export function CameraDenied({ onSearch }: SearchProps): ReactElement {
  const { cameraPermission } = usePlatform();
  const handleError = useErrorHandler("Couldn't open your phone's settings.");
  return (
    <CameraNotice
      title="Allow the camera to scan cards"
      message="Ninepocket reads each card on your phone. No picture is saved or sent anywhere."
      onSearch={onSearch}
    >
      <Button
        label="Open settings"
        icon="cog-outline"
        onPress={() => void cameraPermission.openSettings().catch(handleError)}
      />
    </CameraNotice>
  );
}

export function CameraFailed({
  onRetry,
  onSearch,
}: SearchProps & { onRetry(): void }): ReactElement {
  return (
    <CameraNotice
      title="The scanner stopped"
      message="Another app may be using the camera. The cards you scanned are saved."
      onSearch={onSearch}
    >
      <Button label="Retry" icon="refresh" onPress={onRetry} />
    </CameraNotice>
  );
}

interface CameraNoticeProps extends SearchProps {
  title: string;
  message: string;
  /** The main action. */
  children: ReactNode;
}

function CameraNotice({ title, message, children, onSearch }: CameraNoticeProps): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <ScrollView style={{ marginTop: top }} contentContainerStyle={styles.content}>
      <EmptyState icon="camera-off-outline" title={title} message={message}>
        {children}
        <Button label="Search by name" icon="magnify" variant="text" onPress={onSearch} />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
