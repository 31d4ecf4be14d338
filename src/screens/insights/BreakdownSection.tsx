import { useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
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

/** The value wraps below a label that it would leave narrower than this. */
const MIN_LABEL_WIDTH = 130;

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
  const { fontScale } = useWindowDimensions();
  const share = totalCents === 0 ? 0 : bar.valueCents / totalCents;
  return (
    <View accessible style={styles.row}>
      <View style={styles.line}>
        <View style={[styles.label, { flexBasis: MIN_LABEL_WIDTH * fontScale }]}>
          {bar.symbol && <View style={styles.symbol}>{bar.symbol}</View>}
          <AppText variant="name" numberOfLines={2} style={styles.name}>
            {bar.name}
          </AppText>
        </View>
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
  label: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  symbol: { minWidth: 22, alignItems: 'center' },
  name: { flex: 1 },
  track: { height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.surfaceVariant },
  fill: { height: '100%', borderRadius: RADIUS.pill },
}));
