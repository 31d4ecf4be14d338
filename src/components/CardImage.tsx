import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePlatform } from '../context/PlatformContext';
import { useIsOnline } from '../hooks/useIsOnline';
import { getCardTint, PRINT_COLORS } from '../theme/cardColors';
import { CARD_ASPECT_RATIO } from '../theme/tokens';
import { AppText } from './AppText';
import { ManaCost } from './symbols/ManaCost';

/** The widest card for which the small rendition is sharp enough. */
const MAX_THUMBNAIL_WIDTH = 72;
const CORNER_RADIUS_RATIO = 0.05;

interface CardImageSource {
  name: string;
  manaCost: string;
  colors: string;
  thumbnailUrl: string | null;
  imageUrl: string | null;
}

interface CardImageProps {
  card: CardImageSource;
  width: number;
}

/** A decorative whole card. Until its image has loaded, it is a frame in the card's color. */
export function CardImage({ card, width }: CardImageProps): ReactElement {
  const { RemoteImage } = usePlatform();
  const isOnline = useIsOnline();
  const [loadedUrl, setLoadedUrl] = useState<string | null>(null);
  const url = width > MAX_THUMBNAIL_WIDTH ? card.imageUrl : card.thumbnailUrl;
  const isLoaded = url !== null && loadedUrl === url;
  return (
    <View
      aria-hidden
      style={[
        styles.card,
        { width, height: width / CARD_ASPECT_RATIO, borderRadius: width * CORNER_RADIUS_RATIO },
      ]}
    >
      {!isLoaded && <CardFrame card={card} width={width} />}
      {url !== null && (
        <View style={StyleSheet.absoluteFill}>
          {/* The key restarts a failed request when the connection returns. */}
          <RemoteImage key={`${url} ${isOnline}`} url={url} onLoad={() => setLoadedUrl(url)} />
        </View>
      )}
    </View>
  );
}

function CardFrame({ card, width }: CardImageProps): ReactElement {
  const tint = getCardTint(card.colors);
  const inset = width * 0.045;
  const fontSize = Math.min(15, Math.max(5, width * 0.095));
  const block = { borderRadius: inset * 0.6 };
  return (
    <View
      style={[
        styles.frame,
        block,
        { margin: inset, padding: inset, gap: inset, backgroundColor: tint.frame },
      ]}
    >
      <View style={[styles.paper, block, { padding: inset * 0.6 }]}>
        <AppText
          variant="name"
          allowFontScaling={false}
          numberOfLines={3}
          style={{ fontSize, lineHeight: fontSize * 1.2, color: PRINT_COLORS.ink }}
        >
          {card.name}
        </AppText>
      </View>
      <View style={[styles.art, block, { backgroundColor: tint.dark }]}>
        <ManaCost manaCost={card.manaCost} size={Math.min(26, width * 0.18)} />
      </View>
      <View style={[styles.paper, styles.textBox, block]} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', backgroundColor: PRINT_COLORS.ink },
  frame: { flex: 1 },
  paper: { backgroundColor: PRINT_COLORS.paper },
  art: {
    flex: 3,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  textBox: { flex: 2 },
});
