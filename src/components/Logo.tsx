import range from 'lodash-es/range';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppTheme } from '../theme/theme';
import { CARD_ASPECT_RATIO } from '../theme/tokens';

const CENTER_INDEX = 4;

/** The Ninepocket mark: a 3 × 3 binder page with its center cell filled. */
export function Logo({ width }: { width: number }): ReactElement {
  const { colors } = useAppTheme();
  const gap = width * 0.04;
  const padding = width * 0.07;
  const cellWidth = Math.floor((width - 2 * padding - 2 * gap) / 3);
  return (
    <View
      aria-hidden
      style={{
        gap,
        padding,
        borderRadius: width * 0.1,
        backgroundColor: colors.surface,
        boxShadow: `0 ${width * 0.05}px ${width * 0.16}px rgba(0, 0, 0, 0.12)`,
        transform: [{ rotate: '-5deg' }],
      }}
    >
      {range(3).map(row => (
        <View key={row} style={{ flexDirection: 'row', gap }}>
          {range(row * 3, row * 3 + 3).map(index => (
            <View
              key={index}
              style={{
                width: cellWidth,
                height: cellWidth / CARD_ASPECT_RATIO,
                borderRadius: width * 0.035,
                backgroundColor: index === CENTER_INDEX ? colors.primary : colors.surfaceVariant,
              }}
            />
          ))}
        </View>
      ))}
    </View>
  );
}
