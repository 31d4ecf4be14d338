import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles } from '../theme/makeStyles';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  icon?: IconName;
  isSelected?: boolean;
  /** Shows a chevron: the chip opens a sheet. */
  hasMenu?: boolean;
  accessibilityLabel?: string;
  /** Applies to the visible pill, inside the 44 pt touch target. */
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  onPress,
  icon,
  isSelected,
  hasMenu,
  accessibilityLabel,
  style,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'onSurface';
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      accessibilityState={{ selected: isSelected }}
      onPress={onPress}
      style={styles.touchTarget}
    >
      <View style={[styles.pill, isSelected && styles.selectedPill, style]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <AppText variant="label" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        {hasMenu && <Icon name="chevron-down" size={16} color={color} />}
      </View>
    </Touchable>
  );
}

/** A horizontally scrolling row of chips that spans the screen and has the screen's side padding. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = makeStyles(colors => ({
  touchTarget: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: 240,
    justifyContent: 'center',
  },
  pill: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  selectedPill: { borderColor: colors.primaryContainer, backgroundColor: colors.primaryContainer },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0 },
  rowContent: { gap: 6, paddingHorizontal: SPACING.lg, alignItems: 'center' },
}));
