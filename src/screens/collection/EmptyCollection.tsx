import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState, ErrorState } from '../../components/EmptyState';
import { Skeleton, SkeletonRows } from '../../components/Skeleton';
import { useServices } from '../../context/ServicesContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useStore } from '../../hooks/useStore';
import type { CollectionTotals } from '../../services/collection/collectionQueries';
import { SPACING } from '../../theme/tokens';
import { SyncRefreshControl } from '../../components/SyncRefreshControl';
import { TotalPanel } from './TotalPanel';

/** Below this height, at the default text size, the total would push the scan button out of view. */
const MIN_FULL_LAYOUT_HEIGHT = 480;

export function CollectionSkeleton(): ReactElement {
  return (
    <View style={styles.skeleton}>
      <TotalPanel totals={undefined} />
      <Skeleton width="100%" height={44} />
      <Skeleton width="70%" height={30} />
      <SkeletonRows />
    </View>
  );
}

/** No entries on this device, which means an empty collection only after the first pull. */
export function EmptyCollection({ totals }: { totals: CollectionTotals }): ReactElement {
  const navigation = useNavigation();
  const { sync } = useServices();
  const { isFirstPullComplete, hasFailed } = useStore(sync.state);
  const isOnline = useIsOnline();
  const [height, setHeight] = useState(Infinity);
  const { fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < MIN_FULL_LAYOUT_HEIGHT;

  if (!isFirstPullComplete && isOnline && !hasFailed) {
    return <CollectionSkeleton />;
  }
  return (
    <ScrollView
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      refreshControl={<SyncRefreshControl />}
      contentContainerStyle={styles.content}
    >
      {isFirstPullComplete ? (
        <>
          {!isCompact && <TotalPanel totals={totals} />}
          <EmptyState
            title="Your binder is empty"
            message="Point your camera at a card to see what it's worth."
          >
            <Button
              label="Scan your first card"
              icon="line-scan"
              onPress={() => navigation.navigate('Tabs', { screen: 'Scanner' })}
            />
            <Button
              label="Import from another app"
              variant="text"
              onPress={() => navigation.navigate('ImportCollection')}
            />
          </EmptyState>
        </>
      ) : (
        <ErrorState
          title="Couldn't get your cards yet"
          message="They are safe in your account and will appear once this phone connects."
          onRetry={() => sync.syncNow()}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg, overflow: 'hidden' },
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg },
});
