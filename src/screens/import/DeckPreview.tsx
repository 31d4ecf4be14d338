import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { DeckFormFields } from '../../components/DeckFormFields';
import { Sheet } from '../../components/Sheet';
import type { DeckForm } from '../../domain/decks/deckForm';
import { summarizeRows } from '../../domain/import/importRows';
import type { ImportRow } from '../../domain/import/types';
import { MAX_DECK_NAME_LENGTH } from '../../domain/types/deck';
import type { ImportDraft } from '../../hooks/import';
import { useDatabaseMutation } from '../../hooks/useDatabaseMutation';
import { createDeck } from '../../services/decks/deckWrites';
import { PreviewList } from './PreviewList';
import { useSkipConfirmation } from './useSkipConfirmation';

interface DeckPreviewProps {
  draft: ImportDraft;
  onChangeRows(rows: ImportRow[]): void;
  onDiscard(): void;
  onCreated(deckId: string): void;
}

function suggestForm({ deckName, fileName, rows }: ImportDraft): DeckForm {
  const commander = rows.find(row => row.section === 'commander');
  const name = deckName ?? fileName?.replace(/\.\w+$/, '') ?? commander?.printing?.name ?? '';
  return { name: name.slice(0, MAX_DECK_NAME_LENGTH), format: commander ? 'commander' : 'casual' };
}

export function DeckPreview({
  draft,
  onChangeRows,
  onDiscard,
  onCreated,
}: DeckPreviewProps): ReactElement {
  const confirmSkipping = useSkipConfirmation();
  const summary = useMemo(() => summarizeRows(draft.rows), [draft.rows]);
  const [isFormVisible, setIsFormVisible] = useState(false);
  const createMutation = useDatabaseMutation((tx, form: DeckForm) =>
    createDeck(
      tx,
      form,
      summary.includedRows.map(({ printing, section, quantity }) => ({
        cardId: printing.cardId,
        section: section ?? 'main',
        quantity,
      })),
    ),
  );

  return (
    <>
      <PreviewList draft={draft} summary={summary} onChangeRows={onChangeRows} />
      <BottomBar>
        <Button label="Edit list" variant="tonal" onPress={onDiscard} style={styles.button} />
        <Button
          label="Continue"
          isDisabled={summary.copyCount === 0}
          onPress={async () => setIsFormVisible(await confirmSkipping(summary))}
          style={styles.button}
        />
      </BottomBar>
      <Sheet
        isVisible={isFormVisible}
        title="Name your deck"
        onDismiss={() => setIsFormVisible(false)}
      >
        <DeckFormFields
          initialValues={suggestForm(draft)}
          submitLabel="Create deck"
          isSaving={createMutation.isPending}
          onSubmit={form =>
            createMutation.mutate(form, { onSuccess: ({ deckId }) => onCreated(deckId) })
          }
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
