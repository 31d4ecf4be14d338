import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

interface GradientProps {
  /** Evenly spaced, opaque colors. */
  colors: readonly string[];
  /** The opacity at each color; defaults to 1. */
  opacities?: readonly number[];
  direction?: 'down' | 'right';
}

/** A linear gradient that fills its parent, behind later siblings. */
export function Gradient({
  colors,
  opacities = [],
  direction = 'down',
}: GradientProps): ReactElement {
  const gradientId = useId();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient
            id={gradientId}
            x1={0}
            y1={0}
            x2={direction === 'right' ? 1 : 0}
            y2={direction === 'down' ? 1 : 0}
          >
            {colors.map((color, index) => (
              <Stop
                key={index}
                offset={index / (colors.length - 1)}
                stopColor={color}
                stopOpacity={opacities[index] ?? 1}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ layer: { pointerEvents: 'none' } });
