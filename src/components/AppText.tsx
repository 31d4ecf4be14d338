import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import type { ColorName } from '../theme/palettes';
import { useAppTheme } from '../theme/theme';
import { TYPOGRAPHY, type TextVariant } from '../theme/tokens';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** Defaults to `onSurfaceVariant` for `meta` and `caption`, else to `onSurface`. */
  color?: ColorName;
  /** Uses tabular figures, so that digits align and a changing number keeps its width. */
  isNumeric?: boolean;
}

/** Limits the system text scale, so that large variants stay narrower than a small phone. */
const MAX_SCALED_FONT_SIZE = 44;
const MAX_FONT_SCALE = 2;

export function AppText({
  variant = 'body',
  color,
  isNumeric,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useAppTheme();
  const defaultColor =
    variant === 'meta' || variant === 'caption' ? 'onSurfaceVariant' : 'onSurface';
  return (
    <Text
      maxFontSizeMultiplier={Math.min(
        MAX_FONT_SCALE,
        MAX_SCALED_FONT_SIZE / TYPOGRAPHY[variant].fontSize,
      )}
      style={[
        styles[variant],
        isNumeric && styles.numeric,
        { color: colors[color ?? defaultColor] },
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({ ...TYPOGRAPHY, numeric: { fontVariant: ['tabular-nums'] } });
