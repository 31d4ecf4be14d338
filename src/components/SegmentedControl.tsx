import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles } from '../theme/makeStyles';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface Segment<Value> {
  value: Value;
  label: string;
  accessibilityLabel?: string;
}

interface SegmentedControlProps<Value> {
  /** The accessibility label of the group. */
  label: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>({
  label,
  segments,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {segments.map(segment => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={segment.accessibilityLabel ?? segment.label}
            onPress={() => !isSelected && onChange(segment.value)}
            style={styles.segment}
          >
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <AppText
                variant="label"
                color={isSelected ? 'onSurface' : 'onSurfaceVariant'}
                style={styles.label}
              >
                {segment.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADIUS.medium,
    backgroundColor: colors.surfaceVariant,
  },
  segment: { flexGrow: 1, minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, padding: 3 },
  thumb: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: SPACING.xs, borderRadius: 9 },
  selectedThumb: {
    backgroundColor: colors.selectedSegment,
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.14)',
  },
  label: { textAlign: 'center' },
}));
