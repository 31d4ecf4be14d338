import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { PeriodControl } from '../../components/chart/PeriodControl';
import { EmptyState, ErrorState } from '../../components/EmptyState';
import { Panel } from '../../components/Panel';
import { SegmentedControl, type Segment } from '../../components/SegmentedControl';
import { SkeletonRows } from '../../components/Skeleton';
import { DEFAULT_PERIOD, formatDay } from '../../domain/valuation/history';
import { usePriceChanges, type CachedQuery } from '../../hooks/valuation';
import type { PriceChanges } from '../../services/valuation/priceChanges';
import { SPACING } from '../../theme/tokens';
import { COLLAPSED_ROW_COUNT, ExpandableList } from './ExpandableList';
import { HoldingChangeRow } from './HoldingRows';

type Direction = 'gainers' | 'losers';

const DIRECTION_SEGMENTS: Segment<Direction>[] = [
  { value: 'gainers', label: 'Gainers' },
  { value: 'losers', label: 'Losers' },
];

export function PriceChangesSection(): ReactElement {
  const [period, setPeriod] = useState(DEFAULT_PERIOD);
  const [direction, setDirection] = useState<Direction>('gainers');
  const query = usePriceChanges(period);
  const interval = query.data?.interval;
  const holdings = query.data?.[direction] ?? [];
  return (
    <View>
      <View style={styles.controls}>
        <SegmentedControl
          isCompact
          label="Biggest price changes"
          segments={DIRECTION_SEGMENTS}
          value={direction}
          onChange={setDirection}
        />
        <PeriodControl value={period} onChange={setPeriod} />
      </View>
      <AppText variant="meta" style={styles.interval}>
        {interval
          ? `${formatDay(interval.startDay)} to ${formatDay(interval.endDay)}`
          : 'Price changes of the cards you own'}
      </AppText>
      {holdings.length > 0 ? (
        <ExpandableList
          testID="price-changes"
          items={holdings}
          renderItem={holding => <HoldingChangeRow holding={holding} startLabel="was" />}
        />
      ) : (
        <PriceChangesPlaceholder query={query} direction={direction} />
      )}
    </View>
  );
}

interface PriceChangesPlaceholderProps {
  query: CachedQuery<PriceChanges>;
  direction: Direction;
}

function PriceChangesPlaceholder({ query, direction }: PriceChangesPlaceholderProps): ReactElement {
  if (!query.data && query.status === 'loading') {
    return <SkeletonRows rowCount={COLLAPSED_ROW_COUNT + 1} />;
  }
  return (
    <Panel isPadded={false}>
      {query.data?.interval && (
        <EmptyState
          icon="trending-neutral"
          title={`No ${direction}`}
          message={`None of your cards went ${direction === 'gainers' ? 'up' : 'down'} in this period.`}
        />
      )}
      {query.data?.interval === null && (
        <EmptyState
          icon="chart-line"
          title="Not enough history yet"
          message="Gainers and losers need prices from two days in this period."
        />
      )}
      {!query.data && query.status === 'offline' && (
        <EmptyState
          icon="cloud-off-outline"
          title="You're offline"
          message="Go online to see gainers and losers for this period."
        />
      )}
      {!query.data && query.status === 'failed' && (
        <ErrorState title="Couldn't load gainers and losers" onRetry={query.retry} />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  interval: { paddingBottom: SPACING.sm },
});
