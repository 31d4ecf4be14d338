import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { CardImage } from '../../components/CardImage';
import { Panel } from '../../components/Panel';
import { OPENING_HAND_SIZE, shuffleMainDeck } from '../../domain/decks/sampleHand';
import type { DeckDetailLine } from '../../services/decks/deckQueries';
import { SPACING } from '../../theme/tokens';

const COLUMN_COUNT = 4;
const CARD_GAP = 6;

export function SampleHand({ lines }: { lines: readonly DeckDetailLine[] }): ReactElement {
  const [shuffledLines, setShuffledLines] = useState(() => shuffleMainDeck(lines));
  const [drawnCount, setDrawnCount] = useState(OPENING_HAND_SIZE);
  const [gridWidth, setGridWidth] = useState(0);
  const cardWidth = Math.floor((gridWidth - CARD_GAP * (COLUMN_COUNT - 1)) / COLUMN_COUNT);

  function drawNewHand(): void {
    setShuffledLines(shuffleMainDeck(lines));
    setDrawnCount(OPENING_HAND_SIZE);
  }

  return (
    <Panel style={styles.panel}>
      <AppText role="heading" variant="name">
        Sample hand
      </AppText>
      <View
        testID="sample-hand"
        style={styles.grid}
        onLayout={event => setGridWidth(event.nativeEvent.layout.width)}
      >
        {gridWidth > 0 &&
          shuffledLines.slice(0, drawnCount).map(({ printing }, index) => (
            <View key={index} accessible role="img" aria-label={printing.name}>
              <CardImage card={printing} width={cardWidth} />
            </View>
          ))}
      </View>
      <View style={styles.actions}>
        <Button
          label="New hand"
          icon="shuffle-variant"
          variant="tonal"
          onPress={drawNewHand}
          style={styles.action}
        />
        <Button
          label="Draw"
          icon="plus"
          variant="tonal"
          isDisabled={drawnCount >= shuffledLines.length}
          onPress={() => setDrawnCount(drawnCount + 1)}
          style={styles.action}
        />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1 },
});
