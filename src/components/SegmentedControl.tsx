import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { makeStyles } from '../theme/makeStyles';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const COMPACT_INSET = 7;

export interface Segment<Value> {
  value: Value;
  label: string;
  /** A second line, such as a count. */
  caption?: string;
  accessibilityLabel?: string;
}

interface SegmentedControlProps<Value> {
  /** The accessibility label of the group. */
  label: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
  /** Draws a lower track inside the same touch targets. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>({
  label,
  segments,
  value,
  onChange,
  isCompact,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  // Four segments would otherwise wrap as three and one.
  const hasTwoColumns = useIsLargeText() && segments.length === 4;
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      <View style={[styles.track, isCompact && styles.compactTrack]} />
      {segments.map(segment => {
        const isSelected = segment.value === value;
        const color = isSelected ? 'onSurface' : 'onSurfaceVariant';
        return (
          <Touchable
            key={segment.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={segment.accessibilityLabel ?? segment.label}
            onPress={() => !isSelected && onChange(segment.value)}
            style={[
              styles.segment,
              isCompact && styles.compactSegment,
              hasTwoColumns && styles.halfSegment,
            ]}
          >
            <View
              style={[
                styles.thumb,
                isCompact && styles.compactThumb,
                isSelected && styles.selectedThumb,
              ]}
            >
              <AppText variant="label" color={color} style={styles.label}>
                {segment.label}
              </AppText>
              {segment.caption !== undefined && (
                <AppText variant="caption" color={color} isNumeric style={styles.label}>
                  {segment.caption}
                </AppText>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  group: { flexDirection: 'row', flexWrap: 'wrap' },
  track: {
    ...StyleSheet.absoluteFill,
    borderRadius: RADIUS.medium,
    backgroundColor: colors.surfaceVariant,
  },
  segment: { flexGrow: 1, minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, padding: 3 },
  halfSegment: { minWidth: '50%' },
  thumb: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: SPACING.xs, borderRadius: 9 },
  compactTrack: { marginVertical: COMPACT_INSET, borderRadius: 10 },
  compactSegment: { paddingVertical: COMPACT_INSET + 3 },
  compactThumb: { paddingHorizontal: SPACING.sm, borderRadius: 7 },
  selectedThumb: {
    backgroundColor: colors.selectedSegment,
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.14)',
  },
  label: { textAlign: 'center' },
}));
