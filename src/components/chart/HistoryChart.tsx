import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDay, type HistoryPoint } from '../../domain/valuation/history';
import type { HistoryQuery } from '../../hooks/valuation';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Icon, type IconName } from '../Icon';
import { Skeleton } from '../Skeleton';
import { CHART_HEIGHT, LineChart } from './LineChart';

interface HistoryChartProps {
  label: string;
  query: HistoryQuery<HistoryPoint>;
  selectedIndex: number | null;
  onSelect(index: number | null): void;
}

/** A line chart, or in the same space the reason that there is none. */
export function HistoryChart({ query, ...chartProps }: HistoryChartProps): ReactElement {
  if (query.data) {
    return query.data.length < 2 ? (
      <ChartNotice icon="chart-line" message="Not enough history for a chart yet." />
    ) : (
      <>
        <LineChart points={query.data} {...chartProps} />
        {query.staleEndDay !== null && (
          <AppText variant="caption" style={styles.staleNotice}>
            Chart last updated {formatDay(query.staleEndDay)}
          </AppText>
        )}
      </>
    );
  }
  switch (query.status) {
    case 'loading':
      return <ChartSkeleton />;
    case 'offline':
      return <ChartNotice icon="cloud-off-outline" message="Go online to see the history." />;
    case 'failed':
      return (
        <ChartNotice
          icon="alert-circle-outline"
          message="Couldn't load the history."
          onRetry={query.retry}
        />
      );
  }
}

export function ChartSkeleton(): ReactElement {
  return (
    <View style={styles.notice}>
      <Skeleton width="100%" height={CHART_HEIGHT - 2 * SPACING.md} />
    </View>
  );
}

interface ChartNoticeProps {
  icon: IconName;
  message: string;
  onRetry?(): void;
}

function ChartNotice({ icon, message, onRetry }: ChartNoticeProps): ReactElement {
  return (
    <View style={styles.notice}>
      <Icon name={icon} size={18} color="onSurfaceVariant" />
      <AppText variant="meta" style={styles.message}>
        {message}
      </AppText>
      {onRetry && <Button label="Retry" variant="text" onPress={onRetry} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: CHART_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  message: { flex: 1 },
  staleNotice: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
