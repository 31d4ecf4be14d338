import { Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Panel } from '../../components/Panel';
import { Skeleton } from '../../components/Skeleton';
import { usePlatform } from '../../context/PlatformContext';
import { useServices } from '../../context/ServicesContext';
import { formatCents, formatCount, formatTimestamp } from '../../domain/formatting';
import { useStore } from '../../hooks/useStore';
import type { CollectionTotals } from '../../services/collection/collectionQueries';
import { SPACING } from '../../theme/tokens';

interface TotalPanelProps {
  /** Undefined while loading. */
  totals: CollectionTotals | undefined;
  /** The footer. */
  children?: ReactNode;
}

export function TotalPanel({ totals, children }: TotalPanelProps): ReactElement {
  return (
    <Panel isPadded={false} testID="total-panel">
      <View style={styles.figures}>
        <AppText variant="meta">Total value</AppText>
        {totals ? (
          <>
            <AppText
              testID="total-value"
              variant="total"
              isNumeric
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {formatCents(totals.valueCents)}
            </AppText>
            <TotalCaption totals={totals} />
          </>
        ) : (
          <View style={styles.skeleton}>
            <Skeleton width={170} height={33} />
            <Skeleton width={120} height={14} />
          </View>
        )}
      </View>
      {children}
    </Panel>
  );
}

function TotalCaption({ totals }: { totals: CollectionTotals }): ReactElement {
  const platform = usePlatform();
  const { pricesAsOf } = useStore(useServices().catalogue.state);
  const parts = [formatCount(totals.copyCount, 'card')];
  if (totals.unpricedCopyCount > 0) {
    parts.push(`${formatCount(totals.unpricedCopyCount, 'card')} unpriced`);
  }
  if (totals.copyCount > 0 && pricesAsOf !== null) {
    parts.push(`as of ${formatTimestamp(pricesAsOf, platform.getTime())}`);
  }
  return (
    <View style={styles.caption}>
      {parts.map((part, index) => (
        <Fragment key={part}>
          {index > 0 && (
            <AppText aria-hidden variant="meta">
              ·
            </AppText>
          )}
          <AppText variant="meta">{part}</AppText>
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { padding: SPACING.lg },
  skeleton: { gap: SPACING.sm, paddingTop: SPACING.xs },
  caption: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xs },
});
