import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { CopyAttributeControls } from '../../components/CopyAttributeControls';
import { CopyCountSheet } from '../../components/CopyCountSheet';
import { Panel } from '../../components/Panel';
import { Stepper } from '../../components/Stepper';
import { useConfirm } from '../../context/ConfirmContext';
import { formatCents, formatCount } from '../../domain/formatting';
import { UNCERTAIN_PRINTING_LABEL } from '../../domain/labels';
import { getEntryId } from '../../domain/sync/rowIds';
import type { PrintingSummary } from '../../domain/types/catalogue';
import type { EntryKey } from '../../domain/types/collection';
import { useEdit } from '../../hooks/useDatabaseMutation';
import { stepEntryQuantity } from '../../services/card/entryEdits';
import type { CollectionEntry } from '../../services/collection/entryQueries';
import {
  deleteEntries,
  moveCopies,
  updateEntryDetails,
} from '../../services/collection/entryWrites';
import { SPACING } from '../../theme/tokens';
import { EntryAttributeRows } from './EntryAttributeRows';

interface EntryPanelProps {
  entry: CollectionEntry;
  printing: PrintingSummary;
  /** Called with the entry that now holds the changed copies. */
  onMoved(cardId: string, entryId: string): void;
  onEditDetails(): void;
}

export function EntryPanel({
  entry,
  printing,
  onMoved,
  onEditDetails,
}: EntryPanelProps): ReactElement {
  const runEdit = useEdit();
  const requestConfirmation = useConfirm();
  const [pendingMove, setPendingMove] = useState<{ entryId: string; targetKey: EntryKey } | null>(
    null,
  );

  async function moveToKey(targetKey: EntryKey, quantity: number): Promise<void> {
    const isPrintingCertain = targetKey.cardId === entry.cardId ? undefined : true;
    const isSaved = await runEdit(
      tx => moveCopies(tx, [{ key: entry, targetKey, quantity, isPrintingCertain }]),
      `Changed ${formatCount(quantity, 'copy', 'copies')}`,
    );
    if (isSaved) {
      onMoved(targetKey.cardId, getEntryId(targetKey));
    }
  }

  function confirmPrinting(): void {
    void runEdit(tx => updateEntryDetails(tx, entry, { isPrintingCertain: true }));
  }

  function changeKey(change: Partial<EntryKey>): void {
    const targetKey = { ...entry, ...change };
    if (getEntryId(targetKey) === entry.id) {
      return;
    }
    if (entry.quantity === 1) {
      void moveToKey(targetKey, 1);
    } else {
      setPendingMove({ entryId: entry.id, targetKey });
    }
  }

  async function deleteEntry(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete from your collection?',
      message: `This removes ${formatCount(entry.quantity, 'copy', 'copies')} of ${printing.name}.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await runEdit(tx => deleteEntries(tx, [entry]), `Deleted ${printing.name}`);
    }
  }

  function stepQuantity(delta: number): void {
    void (entry.quantity + delta === 0
      ? deleteEntry()
      : runEdit(tx => stepEntryQuantity(tx, entry.id, delta)));
  }

  return (
    <Panel isPadded={false}>
      <View style={styles.controls}>
        <View style={styles.quantityRow}>
          <View>
            <AppText variant="name">In your collection</AppText>
            <AppText variant="meta" isNumeric>
              {formatCount(entry.quantity, 'copy', 'copies')} · {formatCents(entry.lineValueCents)}
            </AppText>
          </View>
          <Stepper label="quantity" value={entry.quantity} onStep={stepQuantity} />
        </View>
        {!entry.isPrintingCertain && (
          <Banner
            tone="warning"
            icon="help-circle-outline"
            message={UNCERTAIN_PRINTING_LABEL}
            action={{ label: "It's right", onPress: confirmPrinting }}
          />
        )}
        <CopyAttributeControls entryKey={entry} finishes={printing.finishes} onChange={changeKey} />
      </View>
      {/* The key closes an open picker when a sync replaces `entry` with another one. */}
      <EntryAttributeRows
        key={entry.id}
        onEditDetails={onEditDetails}
        entry={entry}
        printing={printing}
        onChangeKey={changeKey}
        onConfirmPrinting={confirmPrinting}
        onDelete={deleteEntry}
      />
      <CopyCountSheet
        isVisible={pendingMove?.entryId === entry.id}
        maximum={entry.quantity}
        onSubmit={quantity => pendingMove && moveToKey(pendingMove.targetKey, quantity)}
        onDismiss={() => setPendingMove(null)}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm, padding: SPACING.lg, paddingTop: SPACING.md },
  quantityRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
});
