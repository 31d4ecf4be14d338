import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { Panel } from '../../components/Panel';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { TextField } from '../../components/TextField';
import { useConfirm } from '../../context/ConfirmContext';
import { useImportDraft, type ImportDraft } from '../../hooks/import';
import { DISCARD_CONFIRMATION, useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { StackScreenProps } from '../../navigation/routes';
import { SPACING } from '../../theme/tokens';
import { CatalogueGate } from './CatalogueGate';
import { DeckPreview } from './DeckPreview';
import { TaskProgress } from './TaskProgress';

const EXAMPLE_LIST = '4 Lightning Bolt\n4 Opt (ELD) 59\n\nSideboard\n2 Duress';

export function ImportDeckScreen({ navigation }: StackScreenProps<'ImportDeck'>): ReactElement {
  const requestConfirmation = useConfirm();
  const { draft, task, readFile, readText, changeRows, discardDraft } = useImportDraft('deck');
  const [text, setText] = useState('');
  const [createdDeckId, setCreatedDeckId] = useState<string | null>(null);
  const hasText = text.trim() !== '';
  useDiscardGuard(createdDeckId === null && (hasText || draft?.isEdited === true));

  // Navigating waits for the render that lifts the discard guard.
  useEffect(() => {
    if (createdDeckId !== null) {
      navigation.replace('DeckEditor', { deckId: createdDeckId });
    }
  }, [navigation, createdDeckId]);

  async function returnToText(currentDraft: ImportDraft): Promise<void> {
    if (!currentDraft.isEdited || (await requestConfirmation(DISCARD_CONFIRMATION))) {
      setText(currentDraft.text);
      discardDraft();
    }
  }

  function renderStep(): ReactElement {
    if (task.progress !== null) {
      return (
        <TaskProgress
          title="Reading your list"
          message="Nothing is added until you confirm."
          task={task}
        />
      );
    }
    if (draft) {
      return (
        <DeckPreview
          draft={draft}
          onChangeRows={changeRows}
          onDiscard={() => returnToText(draft)}
          onCreated={setCreatedDeckId}
        />
      );
    }
    return (
      <>
        <ScreenScrollView contentContainerStyle={styles.content}>
          {task.errorMessage && (
            <Banner tone="error" icon="alert-circle-outline" message={task.errorMessage} />
          )}
          <Panel>
            <TextField
              multiline
              label="Decklist"
              hint="Paste a list from Arena, Magic Online, Moxfield, Archidekt, ManaBox or Deckstats."
              placeholder={EXAMPLE_LIST}
              autoCapitalize="none"
              autoCorrect={false}
              value={text}
              onChangeText={setText}
              style={styles.input}
            />
          </Panel>
        </ScreenScrollView>
        <BottomBar>
          <Button label="Choose a file" variant="tonal" onPress={readFile} style={styles.button} />
          <Button
            label="Preview"
            isDisabled={!hasText}
            onPress={() => readText(text)}
            style={styles.button}
          />
        </BottomBar>
      </>
    );
  }

  return (
    <Screen>
      <StackHeader title="Import deck" />
      <CatalogueGate>{renderStep()}</CatalogueGate>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
  input: { height: 280 },
  button: { flex: 1 },
});
