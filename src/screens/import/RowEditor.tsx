import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { CopiesRow } from '../../components/CopiesRow';
import { CopyAttributeControls } from '../../components/CopyAttributeControls';
import { buildOptions, OptionSheet } from '../../components/OptionSheet';
import { PrintingPickerSheet } from '../../components/PrintingPickerSheet';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Sheet } from '../../components/Sheet';
import {
  changePrinting,
  getMaxQuantity,
  includeRow,
  skipRow,
} from '../../domain/import/importRows';
import type { ImportRow, IncludedRow } from '../../domain/import/types';
import { DECK_SECTION_LABELS, LANGUAGE_LABELS } from '../../domain/labels';
import { LANGUAGES } from '../../domain/types/collection';
import { DECK_SECTIONS } from '../../domain/types/deck';
import { SPACING } from '../../theme/tokens';
import { CardSearchSheet } from './CardSearchSheet';
import { CardRow } from './PreviewRow';

type Step = { name: 'details' | 'search' | 'language' } | { name: 'printing'; oracleId: string };

const DETAILS_STEP: Step = { name: 'details' };

interface RowFieldsProps {
  row: IncludedRow;
  onChange(row: ImportRow): void;
  onOpenStep(step: Step): void;
}

function RowFields({ row, onChange, onOpenStep }: RowFieldsProps): ReactElement {
  return (
    <View style={styles.fields}>
      <View style={styles.card}>
        <CardRow row={row} />
      </View>
      <View style={styles.chips}>
        <Chip
          label="Card"
          icon="magnify"
          accessibilityLabel="Change card"
          onPress={() => onOpenStep({ name: 'search' })}
        />
        <Chip
          label="Printing"
          icon="swap-horizontal"
          accessibilityLabel="Change printing"
          onPress={() => onOpenStep({ name: 'printing', oracleId: row.printing.oracleId })}
        />
        {row.section === null && (
          <Chip
            hasMenu
            label={LANGUAGE_LABELS[row.language]}
            onPress={() => onOpenStep({ name: 'language' })}
          />
        )}
      </View>
      <CopiesRow
        value={row.quantity}
        maximum={getMaxQuantity(row)}
        onStep={delta => onChange({ ...row, quantity: row.quantity + delta })}
      />
      {row.section ? (
        <SegmentedControl
          label="Section"
          segments={buildOptions(DECK_SECTIONS, DECK_SECTION_LABELS)}
          value={row.section}
          onChange={section => onChange({ ...row, section })}
        />
      ) : (
        <CopyAttributeControls
          entryKey={row}
          finishes={row.printing.finishes}
          onChange={change => onChange({ ...row, ...change })}
        />
      )}
    </View>
  );
}

interface RowEditorProps {
  row: ImportRow;
  onSave(row: ImportRow): void;
  onDismiss(): void;
}

/** Adds a zero-width space after each delimiter, so that a CSV line wraps between its cells. */
function insertBreakPoints(sourceText: string): string {
  return sourceText.replace(/[,;]/g, '$&\u200B');
}

/** The sheets in which the user corrects, includes or skips one row of a preview. */
export function RowEditor({ row, onSave, onDismiss }: RowEditorProps): ReactElement {
  const [step, setStep] = useState(DETAILS_STEP);
  const [editedRow, setEditedRow] = useState(() => includeRow(row));
  const { printing } = editedRow;
  const message = printing === row.printing ? (row.exclusion?.message ?? row.warning) : null;
  const showDetails = (): void => setStep(DETAILS_STEP);

  switch (step.name) {
    case 'search':
      return (
        <CardSearchSheet
          initialQuery={row.reference.name}
          onSelect={oracleId => setStep({ name: 'printing', oracleId })}
          onDismiss={showDetails}
        />
      );
    case 'printing':
      return (
        <PrintingPickerSheet
          oracleId={step.oracleId}
          selectedCardId={printing?.cardId}
          rankedCardIds={printing ? [printing.cardId] : []}
          onSelect={newPrinting => setEditedRow(changePrinting(editedRow, newPrinting))}
          onDismiss={showDetails}
        />
      );
    case 'language':
      return (
        <OptionSheet
          isVisible
          title="Language"
          options={buildOptions(LANGUAGES, LANGUAGE_LABELS)}
          selectedValue={editedRow.language}
          onSelect={language => setEditedRow({ ...editedRow, language })}
          onDismiss={showDetails}
        />
      );
    case 'details':
      return (
        <Sheet isVisible title={`Line ${row.lineNumber}`} onDismiss={onDismiss}>
          <AppText variant="meta" numberOfLines={4}>
            In your file: {insertBreakPoints(row.sourceText)}
          </AppText>
          {message !== null && (
            <Banner
              icon="information-outline"
              tone={row.exclusion?.kind === 'problem' ? 'error' : 'neutral'}
              message={message}
            />
          )}
          {printing && (
            <RowFields
              row={{ ...editedRow, printing }}
              onChange={setEditedRow}
              onOpenStep={setStep}
            />
          )}
          <View style={styles.actions}>
            {printing ? (
              <Button
                label={row.exclusion ? 'Include this row' : 'Save'}
                onPress={() => onSave(editedRow)}
              />
            ) : (
              <Button
                label="Find the card"
                icon="magnify"
                onPress={() => setStep({ name: 'search' })}
              />
            )}
            {row.exclusion?.kind !== 'setAside' && (
              <Button label="Skip this row" variant="text" onPress={() => onSave(skipRow(row))} />
            )}
          </View>
        </Sheet>
      );
  }
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.sm },
  card: { marginHorizontal: -SPACING.md },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  actions: { gap: SPACING.xs },
});
