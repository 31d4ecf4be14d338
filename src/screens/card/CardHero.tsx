import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CardImage } from '../../components/CardImage';
import { Gradient } from '../../components/Gradient';
import { Touchable } from '../../components/Touchable';
import type { CardDetail } from '../../services/card/cardDetail';
import { getCardTint } from '../../theme/cardColors';
import { useAppTheme } from '../../theme/theme';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/tokens';

export const HERO_CARD_WIDTH = 200;
const MAX_ENLARGED_WIDTH = 420;

interface CardHeroProps extends Pick<CardDetail, 'card' | 'printing'> {
  isFlipped: boolean;
}

/** The card on a gradient of its color. A tap enlarges it to the width of the screen. */
export function CardHero({ card, printing, isFlipped }: CardHeroProps): ReactElement {
  const { colors, dark: isDark } = useAppTheme();
  const { top } = useSafeAreaInsets();
  const [containerWidth, setContainerWidth] = useState(HERO_CARD_WIDTH);
  const [isEnlarged, setIsEnlarged] = useState(false);
  const tint = getCardTint(card.colors);
  const backFace = isFlipped && printing.backImageUrl !== null ? card.faces[1] : undefined;
  const shownFace = backFace
    ? { ...printing, ...backFace, imageUrl: printing.backImageUrl }
    : printing;
  const enlargedWidth = Math.min(containerWidth - 2 * SPACING.lg, MAX_ENLARGED_WIDTH);

  return (
    <View
      style={[styles.hero, { paddingTop: top + SPACING.xl + (isEnlarged ? MIN_TOUCH_SIZE : 0) }]}
      onLayout={event => setContainerWidth(event.nativeEvent.layout.width)}
    >
      <Gradient colors={[isDark ? tint.dark : tint.light, colors.background]} />
      <Touchable
        aria-label={`${isEnlarged ? 'Shrink' : 'Enlarge'} picture of ${shownFace.name}`}
        onPress={() => setIsEnlarged(!isEnlarged)}
        style={styles.card}
      >
        <CardImage card={shownFace} width={isEnlarged ? enlargedWidth : HERO_CARD_WIDTH} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', paddingBottom: SPACING.lg },
  card: { borderRadius: RADIUS.medium, boxShadow: '0 8px 18px rgba(0, 0, 0, 0.28)' },
});
