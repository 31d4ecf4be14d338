import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { CardImage } from '../../components/CardImage';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { formatCents, formatCount, formatInteger } from '../../domain/formatting';
import { useIsShortLayout } from '../../hooks/useIsShortLayout';
import type { ScanMode } from '../../services/database/schema/scanner';
import {
  LATEST_ITEM_COUNT,
  type ScanSessionSummary,
} from '../../services/scanner/scanSessionQueries';
import { makeStyles } from '../../theme/makeStyles';
import { CARD_ASPECT_RATIO, SPACING } from '../../theme/tokens';

const THUMBNAIL_WIDTH = 38;

interface ScanTrayProps {
  mode: ScanMode;
  summary: ScanSessionSummary | undefined;
  onReview(): void;
  onFinish(): void;
}

/** The session's latest cards and running total. */
export function ScanTray({ mode, summary, onReview, onFinish }: ScanTrayProps): ReactElement {
  const styles = useStyles();
  const { copyCount = 0, valueCents = 0, uncertainCount = 0, latestItems = [] } = summary ?? {};
  const countText = formatCount(copyCount, 'card');
  const thumbnailCount = useIsShortLayout() ? 1 : LATEST_ITEM_COUNT;
  const isPriceCheck = mode === 'priceCheck';
  return (
    <View style={styles.tray}>
      <Touchable
        testID="scan-tray"
        aria-label={`Review ${countText}, ${formatCents(valueCents)}`}
        onPress={onReview}
        style={styles.summary}
      >
        <View style={styles.thumbnails}>
          {Array.from({ length: thumbnailCount }, (_, index) => {
            const item = latestItems[index];
            return item ? (
              <CardImage key={item.id} card={item.printing} width={THUMBNAIL_WIDTH} />
            ) : (
              <View key={`empty ${index}`} style={styles.placeholder} />
            );
          })}
        </View>
        <View style={styles.totals}>
          <View style={styles.valueRow}>
            <AppText variant="header" isNumeric>
              {formatCents(valueCents)}
            </AppText>
            <Icon name="chevron-up" size={18} color="onSurfaceVariant" />
          </View>
          <AppText variant="meta" isNumeric>
            {countText}
          </AppText>
          {isPriceCheck ? (
            <AppText variant="caption" color="primary">
              Not added
            </AppText>
          ) : (
            uncertainCount > 0 && (
              <AppText variant="caption" color="warning">
                {formatInteger(uncertainCount)} to check
              </AppText>
            )
          )}
        </View>
      </Touchable>
      <Button
        label={isPriceCheck ? 'Clear' : 'Done'}
        variant={isPriceCheck ? 'tonal' : 'filled'}
        onPress={onFinish}
        style={styles.finish}
      />
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  tray: {
    minHeight: 76,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    backgroundColor: colors.background,
  },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  // Thumbnails that a long total leaves no room for wrap out of view.
  thumbnails: {
    height: THUMBNAIL_WIDTH / CARD_ASPECT_RATIO,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 5,
    overflow: 'hidden',
  },
  placeholder: {
    width: THUMBNAIL_WIDTH,
    height: THUMBNAIL_WIDTH / CARD_ASPECT_RATIO,
    borderRadius: 3,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
  totals: { flexGrow: 1, flexShrink: 0 },
  valueRow: { flexDirection: 'row', alignItems: 'center' },
  finish: { minWidth: 84 },
}));
