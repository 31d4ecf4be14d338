import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { AppText } from '../../components/AppText';
import { Gradient } from '../../components/Gradient';
import { ColorSymbols } from '../../components/symbols/ManaCost';
import { usePlatform } from '../../context/PlatformContext';
import type { DeckOverview } from '../../domain/decks/deckOverview';
import { formatCents, formatCount } from '../../domain/formatting';
import { DECK_FORMAT_LABELS } from '../../domain/labels';
import type { Deck } from '../../domain/types/deck';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getCardTint, PRINT_COLORS } from '../../theme/cardColors';
import { DARK_THEME } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';

const SCRIM_COLORS = [PRINT_COLORS.ink, PRINT_COLORS.ink];
const BASE_BACKDROP_COLORS = [DARK_THEME.colors.primaryContainer, DARK_THEME.colors.surface];
/** The scrim fades in above the text, so that a name of any length has contrast on white art. */
const FADE_OPACITIES = [0, 0.62];
const TEXT_SCRIM_OPACITIES = [0.62, 0.85];
/** The value wraps below a name that it would leave narrower than this. */
const MIN_NAME_WIDTH = 150;
/** In characters at the default text size. A longer name uses the smaller type of the deck list. */
const MAX_TITLE_LENGTH = 16;

type BannerOverview = Omit<DeckOverview, 'contendedCount'>;

interface DeckBannerProps {
  deck: Deck;
  overview: BannerOverview;
  /** The height of the art above the text. */
  artHeight: number;
  isScreenTitle?: boolean;
}

/** Returns "Modern · 58 main · 15 side", or the total for a deck without a sideboard. */
export function describeDeck(
  { format }: Deck,
  { cardCount, sectionCounts }: BannerOverview,
  separator = ' · ',
): string {
  const size =
    sectionCounts.side > 0
      ? `${cardCount - sectionCounts.side} main · ${sectionCounts.side} side`
      : formatCount(cardCount, 'card');
  return `${DECK_FORMAT_LABELS[format]}${separator}${size}`;
}

/** A deck's name, colors, size and value on its cover art, or on a gradient of its colors. */
export function DeckBanner({
  deck,
  overview,
  artHeight,
  isScreenTitle = false,
}: DeckBannerProps): ReactElement {
  const { RemoteImage } = usePlatform();
  const isOnline = useIsOnline();
  const { fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const hasTitleSize = isScreenTitle && deck.name.length * fontScale <= MAX_TITLE_LENGTH;
  const { colors, cover } = overview;
  const backdropColors = [
    ...colors.map(color => getCardTint(color).frame),
    ...BASE_BACKDROP_COLORS,
  ];
  return (
    <ThemeProvider theme={DARK_THEME}>
      <View style={[styles.banner, { paddingTop: artHeight }]}>
        <Gradient direction="right" colors={backdropColors} />
        {cover?.artUrl && (
          <View aria-hidden style={StyleSheet.absoluteFill}>
            <RemoteImage key={`${cover.artUrl} ${isOnline}`} url={cover.artUrl} />
          </View>
        )}
        <View style={styles.fade}>
          <Gradient colors={SCRIM_COLORS} opacities={FADE_OPACITIES} />
        </View>
        <View style={styles.text}>
          <Gradient colors={SCRIM_COLORS} opacities={TEXT_SCRIM_OPACITIES} />
          <View style={styles.line}>
            <AppText
              role={isScreenTitle ? 'heading' : undefined}
              variant={hasTitleSize ? 'title' : 'header'}
              numberOfLines={isScreenTitle ? undefined : 2}
              style={[styles.name, { flexBasis: MIN_NAME_WIDTH * fontScale }]}
            >
              {deck.name}
            </AppText>
            <AppText variant={hasTitleSize ? 'figure' : 'header'} isNumeric>
              {formatCents(overview.valueCents)}
            </AppText>
          </View>
          <View style={styles.line}>
            <View style={styles.description}>
              {overview.cardCount > 0 && (
                <View>
                  <ColorSymbols colors={colors.join('')} />
                </View>
              )}
              <AppText variant="meta" color="onSurface" style={styles.shrinkable}>
                {describeDeck(deck, overview, isLargeText ? '\n' : undefined)}
              </AppText>
            </View>
            {cover?.artist && (
              <AppText variant="caption" color="onSurface" style={styles.shrinkable}>
                Art: {cover.artist}
              </AppText>
            )}
          </View>
        </View>
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  banner: { overflow: 'hidden', backgroundColor: PRINT_COLORS.ink },
  fade: { height: 44 },
  text: { gap: 2, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  name: { flexGrow: 1, flexShrink: 1 },
  description: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    columnGap: 6,
  },
  shrinkable: { flexShrink: 1 },
});
