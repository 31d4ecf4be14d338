import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useIsShortLayout } from '../../hooks/useIsShortLayout';
import { useAppTheme } from '../../theme/theme';
import { CARD_ASPECT_RATIO, SPACING } from '../../theme/tokens';

const CORNER_SIZE = 36;
const CORNER_THICKNESS = 4;
const CORNER_RADIUS = 16;
/** The space below the guide that keeps a toast from covering the card. */
const TOAST_HEIGHT = 130;
const COMPACT_TOAST_HEIGHT = 80;
/** The guide keeps this height even if the toast then overlaps it. */
const MIN_GUIDE_HEIGHT = 200;
const CORNER_NAMES = ['topLeft', 'topRight', 'bottomLeft', 'bottomRight'] as const;

interface CardGuideProps {
  isLocked: boolean;
  /** Centered on the guide. */
  children: ReactNode;
  /** Stacked below the guide. */
  footer: ReactNode;
}

/** Fills the free space with a card's outline. Touches pass through to the camera, which focuses on tap. */
export function CardGuide({ isLocked, children, footer }: CardGuideProps): ReactElement {
  const { colors } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  const toastHeight = (useIsShortLayout() ? COMPACT_TOAST_HEIGHT : TOAST_HEIGHT) * fontScale;
  const [area, setArea] = useState({ width: 0, height: 0 });
  const height = Math.min(
    Math.max(area.height - toastHeight, Math.min(area.height, MIN_GUIDE_HEIGHT)),
    area.width / CARD_ASPECT_RATIO,
  );
  const borderColor = isLocked ? colors.success : colors.onSurface;
  return (
    <View style={styles.area} onLayout={event => setArea(event.nativeEvent.layout)}>
      <View
        testID={isLocked ? 'guide-locked' : 'guide-searching'}
        style={[styles.guide, { width: height * CARD_ASPECT_RATIO, height }]}
      >
        {CORNER_NAMES.map(name => (
          <View key={name} style={[styles.corner, styles[name], { borderColor }]} />
        ))}
      </View>
      <View style={[styles.overlay, styles.hint, { minHeight: height }]}>{children}</View>
      <View style={[styles.overlay, styles.footer]}>{footer}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    flex: 1,
    alignItems: 'center',
    margin: SPACING.md,
    marginTop: SPACING.sm,
    marginBottom: SPACING.sm,
    pointerEvents: 'box-none',
  },
  guide: { pointerEvents: 'none' },
  overlay: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
  hint: { top: 0, alignItems: 'center', justifyContent: 'center' },
  footer: { bottom: 0, gap: SPACING.xs },
  corner: { position: 'absolute', width: CORNER_SIZE, height: CORNER_SIZE },
  topLeft: {
    top: 0,
    left: 0,
    borderTopWidth: CORNER_THICKNESS,
    borderLeftWidth: CORNER_THICKNESS,
    borderTopLeftRadius: CORNER_RADIUS,
  },
  topRight: {
    top: 0,
    right: 0,
    borderTopWidth: CORNER_THICKNESS,
    borderRightWidth: CORNER_THICKNESS,
    borderTopRightRadius: CORNER_RADIUS,
  },
  bottomLeft: {
    bottom: 0,
    left: 0,
    borderBottomWidth: CORNER_THICKNESS,
    borderLeftWidth: CORNER_THICKNESS,
    borderBottomLeftRadius: CORNER_RADIUS,
  },
  bottomRight: {
    bottom: 0,
    right: 0,
    borderBottomWidth: CORNER_THICKNESS,
    borderRightWidth: CORNER_THICKNESS,
    borderBottomRightRadius: CORNER_RADIUS,
  },
});
