import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ProgressBar } from '../../components/ProgressBar';
import { SetSymbol } from '../../components/symbols/SetSymbol';
import { Touchable } from '../../components/Touchable';
import { formatInteger } from '../../domain/formatting';
import { getCompletionPercent, type SetProgress } from '../../domain/sets/setProgress';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { SPACING } from '../../theme/tokens';

export function SetRow({ set, onPress }: { set: SetProgress; onPress(): void }): ReactElement {
  const isLargeText = useIsLargeText();
  const { name, ownedCount, cardCount } = set;
  const percent = getCompletionPercent(ownedCount, cardCount);
  const share = `${formatInteger(ownedCount)} of ${formatInteger(cardCount)}`;
  const percentColor = percent === 100 ? 'success' : 'onSurface';
  return (
    <Touchable
      aria-label={`${name}, ${share} printings, ${percent}%`}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.symbol}>
        <SetSymbol setCode={set.setCode} iconUrl={set.iconUrl} size={28} />
      </View>
      <View aria-hidden style={styles.body}>
        <View>
          <View style={styles.line}>
            <AppText variant="name" numberOfLines={2} style={styles.name}>
              {name}
            </AppText>
            <AppText
              variant="name"
              isNumeric
              color={ownedCount === 0 ? 'onSurfaceVariant' : percentColor}
            >
              {percent}%
            </AppText>
          </View>
          <AppText variant="meta" isNumeric>
            {set.setCode.toUpperCase()} · {set.releasedAt.slice(0, 4)}
            {isLargeText ? '\n' : ' · '}
            {share}
          </AppText>
        </View>
        <ProgressBar
          label="Set completion"
          progress={ownedCount / cardCount}
          color={percent === 100 ? 'success' : 'primary'}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    paddingRight: SPACING.lg,
  },
  symbol: { width: 40, alignItems: 'center' },
  body: { flex: 1, gap: SPACING.sm },
  line: { flexDirection: 'row', gap: SPACING.sm },
  name: { flex: 1 },
});
