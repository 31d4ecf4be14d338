import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Touchable } from '../../components/Touchable';
import type { DeckWarning } from '../../domain/decks/deckWarning';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';

const COLLAPSED_NAME_COUNT = 4;
const COLLAPSED_WARNING_COUNT = 2;

function WarningBanner({
  warning: { title, cardNames, fix },
}: {
  warning: DeckWarning;
}): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleNames = isExpanded ? cardNames : cardNames.slice(0, COLLAPSED_NAME_COUNT);
  const hiddenCount = cardNames.length - visibleNames.length;
  return (
    <Banner tone="warning" icon="alert-outline" message={title}>
      {cardNames.length > 0 && (
        <AppText variant="meta" color="onSurface">
          {/* Card names contain commas. */}
          {visibleNames.join(' · ')}
          {hiddenCount > 0 && ` and ${hiddenCount} more`}
        </AppText>
      )}
      <AppText variant="meta" color="warning">
        {fix}
      </AppText>
      {cardNames.length > COLLAPSED_NAME_COUNT && (
        <Touchable onPress={() => setIsExpanded(!isExpanded)} style={styles.toggle}>
          <AppText variant="label" color="warning" style={styles.toggleLabel}>
            {isExpanded ? 'Show fewer cards' : `Show all ${cardNames.length} cards`}
          </AppText>
        </Touchable>
      )}
    </Banner>
  );
}

/** Collapses a long list, so that the deck's cards stay near the top of the screen. */
export function DeckWarnings({ warnings }: { warnings: readonly DeckWarning[] }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible = warnings.length > COLLAPSED_WARNING_COUNT + 1;
  const visibleWarnings =
    isCollapsible && !isExpanded ? warnings.slice(0, COLLAPSED_WARNING_COUNT) : warnings;
  return (
    <>
      {visibleWarnings.map(warning => (
        <WarningBanner key={warning.title + warning.fix} warning={warning} />
      ))}
      {isCollapsible && (
        <Button
          variant="text"
          label={isExpanded ? 'Show fewer warnings' : `Show all ${warnings.length} warnings`}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toggle: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', marginVertical: -SPACING.sm },
  toggleLabel: { textDecorationLine: 'underline' },
});
