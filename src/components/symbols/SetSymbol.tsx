import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import type { Rarity } from '../../domain/types/catalogue';
import { useSetIconSvg } from '../../hooks/useSetIconSvg';
import type { ColorName } from '../../theme/palettes';
import { useAppTheme } from '../../theme/theme';
import { FONT_FAMILIES } from '../../theme/tokens';
import { Icon } from '../Icon';
import keyruneCodePoints from './keyruneCodePoints.json';

const CODE_POINTS = new Map(Object.entries(keyruneCodePoints));

interface SetSymbolProps {
  setCode: string;
  iconUrl: string | null;
  rarity?: Rarity;
  size?: number;
}

/** Token and promo sets have no glyph of their own; their icon's file name is the parent set's code. */
function findCodePoint(setCode: string, iconUrl: string | null): number | undefined {
  const iconName = iconUrl?.match(/(\w+)\.svg/)?.[1] ?? '';
  return CODE_POINTS.get(setCode) ?? CODE_POINTS.get(iconName);
}

/** A decorative set symbol tinted by rarity: the Keyrune glyph, else the set's SVG icon. */
export function SetSymbol({
  setCode,
  iconUrl,
  rarity = 'common',
  size = 15,
}: SetSymbolProps): ReactElement {
  const { colors } = useAppTheme();
  const colorName = rarity === 'common' ? 'onSurface' : rarity;
  const codePoint = findCodePoint(setCode, iconUrl);
  if (codePoint === undefined) {
    return <RemoteSetSymbol iconUrl={iconUrl} size={size} colorName={colorName} />;
  }
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={{
        fontFamily: FONT_FAMILIES.setSymbols,
        fontSize: size,
        lineHeight: size * 1.2,
        color: colors[colorName],
      }}
    >
      {String.fromCodePoint(codePoint)}
    </Text>
  );
}

interface RemoteSetSymbolProps {
  iconUrl: string | null;
  size: number;
  colorName: ColorName;
}

function RemoteSetSymbol({ iconUrl, size, colorName }: RemoteSetSymbolProps): ReactElement {
  const { colors } = useAppTheme();
  const svg = useSetIconSvg(iconUrl);
  const genericIcon = <Icon name="cards" size={size} color={colorName} />;
  return svg === undefined ? (
    genericIcon
  ) : (
    <View aria-hidden>
      <SvgXml
        xml={svg}
        width={size}
        height={size}
        fill={colors[colorName]}
        fallback={genericIcon}
      />
    </View>
  );
}
