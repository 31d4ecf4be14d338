import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CardImage } from '../../components/CardImage';
import { Gradient } from '../../components/Gradient';
import { Touchable } from '../../components/Touchable';
import type { CardDetail } from '../../services/card/cardDetail';
import { getCardTint } from '../../theme/cardColors';
import { useAppTheme } from '../../theme/theme';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/tokens';

const MAX_CARD_WIDTH = 200;
/** The card's width as a share of the window's height, which keeps the price in view on a short phone. */
const CARD_WIDTH_RATIO = 0.24;
const MAX_ENLARGED_WIDTH = 420;

interface CardHeroProps extends Pick<CardDetail, 'card' | 'printing'> {
  isFlipped: boolean;
}

export function useHeroCardWidth(): number {
  return Math.min(MAX_CARD_WIDTH, Math.round(useWindowDimensions().height * CARD_WIDTH_RATIO));
}

/** The card on a gradient of its color. A tap enlarges it to the width of the screen. */
export function CardHero({ card, printing, isFlipped }: CardHeroProps): ReactElement {
  const { colors, dark: isDark } = useAppTheme();
  const { top } = useSafeAreaInsets();
  const cardWidth = useHeroCardWidth();
  const [containerWidth, setContainerWidth] = useState(cardWidth);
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
        <CardImage card={shownFace} width={isEnlarged ? enlargedWidth : cardWidth} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', paddingBottom: SPACING.lg },
  card: { borderRadius: RADIUS.medium, boxShadow: '0 8px 18px rgba(0, 0, 0, 0.28)' },
});
