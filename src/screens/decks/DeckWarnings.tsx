import { useState, type ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import type { DeckWarning } from '../../domain/decks/deckWarning';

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
  const toggleAction = {
    label: isExpanded ? 'Show less' : 'Show all',
    onPress: () => setIsExpanded(!isExpanded),
  };
  return (
    <Banner
      tone="warning"
      icon="alert-outline"
      message={title}
      action={cardNames.length > COLLAPSED_NAME_COUNT ? toggleAction : undefined}
    >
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
