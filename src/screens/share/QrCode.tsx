import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { PRINT_COLORS } from '../../theme/cardColors';
import { RADIUS } from '../../theme/tokens';
import { buildQrPath } from './buildQrPath';

const SIDE_LENGTH = 220;

/** Dark on white in both themes, because some readers fail on an inverted code. */
export function QrCode({ text, label }: { text: string; label: string }): ReactElement {
  const { path, size } = useMemo(() => buildQrPath(text), [text]);
  return (
    <View accessible role="img" aria-label={label} style={styles.code}>
      <Svg width={SIDE_LENGTH} height={SIDE_LENGTH} viewBox={`0 0 ${size} ${size}`}>
        <Path d={path} fill={PRINT_COLORS.ink} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  code: { alignSelf: 'center', borderRadius: RADIUS.medium, backgroundColor: PRINT_COLORS.white },
});
