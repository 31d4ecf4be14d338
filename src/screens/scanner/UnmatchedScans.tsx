import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { PrintingRow } from '../../components/PrintingRow';
import { QueryView } from '../../components/QueryView';
import { Sheet } from '../../components/Sheet';
import { SkeletonRows } from '../../components/Skeleton';
import { formatCount } from '../../domain/formatting';
import { useUnmatchedScans } from '../../hooks/scanner';
import { useWrite } from '../../hooks/useDatabaseMutation';
import type { ScannerSettings } from '../../services/scanner/scannerSettings';
import {
  acceptUnmatchedScan,
  discardUnmatchedScan,
  type UnmatchedScan,
} from '../../services/scanner/unmatchedScans';
import { SPACING } from '../../theme/tokens';

/** Announces the cards that were read offline without a match. It is absent while there are none. */
export function UnmatchedBar({ onPress }: { onPress(): void }): ReactElement | null {
  const scans = useUnmatchedScans().data ?? [];
  const foundCount = scans.filter(scan => scan.matchedPrinting).length;
  if (scans.length === 0) {
    return null;
  }
  return (
    <Banner
      icon={foundCount > 0 ? 'check-circle-outline' : 'clock-outline'}
      tone={foundCount > 0 ? 'info' : 'neutral'}
      message={
        foundCount > 0
          ? `Found ${formatCount(foundCount, 'card')} you scanned offline`
          : `${formatCount(scans.length, 'card')} saved for later`
      }
      action={{ label: 'Review', onPress }}
      style={styles.bar}
    />
  );
}

interface UnmatchedListProps {
  settings: ScannerSettings;
  onSearch(query: string): void;
}

interface UnmatchedSheetProps extends UnmatchedListProps {
  isVisible: boolean;
  onDismiss(): void;
}

export function UnmatchedSheet({
  isVisible,
  onDismiss,
  ...listProps
}: UnmatchedSheetProps): ReactElement {
  return (
    <Sheet isVisible={isVisible} isTall title="Saved for later" onDismiss={onDismiss}>
      <UnmatchedList {...listProps} />
    </Sheet>
  );
}

function UnmatchedList(props: UnmatchedListProps): ReactElement {
  const scansQuery = useUnmatchedScans();
  return (
    <QueryView
      query={scansQuery}
      errorTitle="Couldn't load these cards"
      skeleton={<SkeletonRows rowCount={2} />}
    >
      {scans => (
        <FlashList
          data={scans}
          keyExtractor={scan => String(scan.id)}
          maintainVisibleContentPosition={{ disabled: true }}
          ListEmptyComponent={
            <EmptyState icon="check" title="All reviewed" message="No cards are waiting." />
          }
          renderItem={({ item }) => <UnmatchedRow scan={item} {...props} />}
        />
      )}
    </QueryView>
  );
}

function UnmatchedRow({
  scan,
  settings,
  onSearch,
}: UnmatchedListProps & { scan: UnmatchedScan }): ReactElement {
  const runWrite = useWrite();
  const { id, title, isRetried, matchedPrinting } = scan;
  const actions = (
    <View style={styles.actions}>
      {matchedPrinting ? (
        <Button
          label="Add"
          accessibilityLabel={`Add ${matchedPrinting.name}`}
          variant="tonal"
          onPress={() => runWrite(tx => acceptUnmatchedScan(tx, id, settings))}
        />
      ) : (
        <IconButton
          icon="magnify"
          label={`Search for ${title}`}
          color="primary"
          onPress={() => onSearch(title)}
        />
      )}
      <IconButton
        icon="delete-outline"
        label={`Discard ${title}`}
        color="onSurfaceVariant"
        onPress={() => runWrite(tx => discardUnmatchedScan(tx, id))}
      />
    </View>
  );
  return matchedPrinting ? (
    <PrintingRow printing={matchedPrinting} trailing={actions} style={styles.matchedRow} />
  ) : (
    <ListRow
      icon="text-recognition"
      title={`“${title}”`}
      subtitle={isRetried ? 'No card matches this text.' : "We'll try again when you're online."}
      trailing={actions}
    />
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: 0 },
  actions: { flexDirection: 'row', alignItems: 'center' },
  matchedRow: { paddingLeft: SPACING.xs, paddingRight: SPACING.lg },
});
