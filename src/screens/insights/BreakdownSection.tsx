import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { SectionTitle } from '../../components/SectionTitle';
import { SegmentedControl, type Segment } from '../../components/SegmentedControl';
import { SetSymbol } from '../../components/symbols/SetSymbol';
import type { ColorCategory } from '../../domain/collectionFilter';
import { formatCents, formatCount } from '../../domain/formatting';
import { COLOR_LABELS, RARITY_LABELS } from '../../domain/labels';
import { formatPercent } from '../../domain/valuation/changeText';
import type { ValueGroup } from '../../services/valuation/insightQueries';
import type { Insights } from '../../services/valuation/insights';
import { getCardTint } from '../../theme/cardColors';
import { makeStyles } from '../../theme/makeStyles';
import type { Palette } from '../../theme/palettes';
import { useAppTheme } from '../../theme/theme';
import { RADIUS, SPACING } from '../../theme/tokens';
import { ExpandableList } from './ExpandableList';

type Dimension = 'set' | 'color' | 'rarity';

interface Bar extends ValueGroup<string> {
  name: string;
  color: string;
  symbol?: ReactNode;
}

const DIMENSION_SEGMENTS: Segment<Dimension>[] = [
  { value: 'set', label: 'Set' },
  { value: 'color', label: 'Colour' },
  { value: 'rarity', label: 'Rarity' },
];

const TINT_LETTERS: Partial<Record<ColorCategory, string>> = { multicolor: 'WUBRG', colorless: '' };

function listBars(insights: Insights, dimension: Dimension, colors: Palette): Bar[] {
  switch (dimension) {
    case 'set':
      return insights.valuesBySet.map(group => ({
        ...group,
        color: colors.primary,
        symbol: <SetSymbol setCode={group.key} iconUrl={group.iconUrl} size={18} />,
      }));
    case 'color':
      return insights.valuesByColor.map(group => ({
        ...group,
        name: COLOR_LABELS[group.key],
        color: getCardTint(TINT_LETTERS[group.key] ?? group.key).frame,
      }));
    case 'rarity':
      return insights.valuesByRarity.map(group => ({
        ...group,
        name: RARITY_LABELS[group.key],
        color: colors[group.key === 'common' ? 'onSurface' : group.key],
      }));
  }
}

export function BreakdownSection({ insights }: { insights: Insights }): ReactElement {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const [dimension, setDimension] = useState<Dimension>('set');
  return (
    <View>
      <SectionTitle title="Where the value is" />
      <SegmentedControl
        label="Value by"
        segments={DIMENSION_SEGMENTS}
        value={dimension}
        onChange={setDimension}
        style={styles.control}
      />
      <ExpandableList
        testID="value-breakdown"
        items={listBars(insights, dimension, colors)}
        renderItem={bar => <BarRow bar={bar} totalCents={insights.totals.valueCents} />}
      />
    </View>
  );
}

function BarRow({ bar, totalCents }: { bar: Bar; totalCents: number }): ReactElement {
  const styles = useStyles();
  const share = totalCents === 0 ? 0 : bar.valueCents / totalCents;
  return (
    <View accessible style={styles.row}>
      <View style={styles.line}>
        {bar.symbol}
        <AppText variant="name" numberOfLines={2} style={styles.name}>
          {bar.name}
        </AppText>
        <AppText variant="name" isNumeric>
          {formatCents(bar.valueCents)}
        </AppText>
      </View>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${share * 100}%`, backgroundColor: bar.color }]} />
      </View>
      <AppText variant="meta" isNumeric>
        {formatPercent(share)} · {formatCount(bar.copyCount, 'card')}
      </AppText>
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  control: { marginBottom: SPACING.sm },
  row: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: '50%' },
  track: { height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.surfaceVariant },
  fill: { height: '100%', borderRadius: RADIUS.pill },
}));
