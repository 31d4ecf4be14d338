import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { usePlatform } from '../../context/PlatformContext';
import { useServices } from '../../context/ServicesContext';
import { formatCount } from '../../domain/formatting';
import { useActiveSession, useRejectedEdits } from '../../hooks/account';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useStore } from '../../hooks/useStore';
import { CatalogueRow } from './CatalogueRow';
import { describeSyncStatus } from './describeSyncStatus';
import { RejectedEditsSheet } from './RejectedEditsSheet';
import { LinkRow, RefreshButton, SettingsSection } from './SettingsSection';

export function SyncSection(): ReactElement {
  const rejectedEdits = useRejectedEdits().data ?? [];
  const [isReviewing, setIsReviewing] = useState(false);
  return (
    <>
      <SettingsSection title="Sync">
        <SyncStatusRow hasRejectedEdits={rejectedEdits.length > 0} />
        {rejectedEdits.length > 0 && (
          <LinkRow
            leading={<Icon name="alert-outline" color="warning" />}
            title={`${formatCount(rejectedEdits.length, 'change')} couldn't be saved`}
            subtitle="See what to redo"
            onPress={() => setIsReviewing(true)}
          />
        )}
        <CatalogueRow />
      </SettingsSection>
      <RejectedEditsSheet
        isVisible={isReviewing}
        edits={rejectedEdits}
        onDismiss={() => setIsReviewing(false)}
      />
    </>
  );
}

function SyncStatusRow({ hasRejectedEdits }: { hasRejectedEdits: boolean }): ReactElement {
  const navigation = useNavigation();
  const { getTime } = usePlatform();
  const { sync } = useServices();
  const syncState = useStore(sync.state);
  const isOnline = useIsOnline();
  const isSessionExpired = useActiveSession()?.status === 'expired';
  const { icon, color, ...text } = describeSyncStatus(
    { ...syncState, isOnline, isSessionExpired, hasRejectedEdits },
    getTime(),
  );
  const leading = <Icon name={icon} color={color} />;
  if (isSessionExpired) {
    return (
      <LinkRow {...text} leading={leading} onPress={() => navigation.navigate('Reauthenticate')} />
    );
  }
  return (
    <ListRow
      {...text}
      leading={leading}
      trailing={
        <RefreshButton
          label="Sync now"
          isDisabled={!isOnline || syncState.isSyncing}
          onPress={() => void sync.syncNow()}
        />
      }
    />
  );
}
