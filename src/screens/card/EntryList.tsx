import { FlashList } from '@shopify/flash-list';
import sortBy from 'lodash-es/sortBy';
import sumBy from 'lodash-es/sumBy';
import { useState, type ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { FinishBadge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { PanelItem } from '../../components/Panel';
import { PrintingLine, PrintingRow } from '../../components/PrintingRow';
import { SectionTitle } from '../../components/SectionTitle';
import { Sheet } from '../../components/Sheet';
import {
  formatCents,
  formatCount,
  formatInteger,
  formatPrintingCode,
} from '../../domain/formatting';
import { LANGUAGE_LABELS } from '../../domain/labels';
import { FINISHES } from '../../domain/types/catalogue';
import { CONDITIONS } from '../../domain/types/collection';
import type { CollectionEntry } from '../../services/collection/entryQueries';
import { makeStyles } from '../../theme/makeStyles';
import { SPACING } from '../../theme/tokens';

/** The rows inside the screen's scroll view. A virtualized sheet lists the rest. */
const INLINE_ROW_COUNT = 5;

interface EntryListProps {
  entries: readonly CollectionEntry[];
  selectedEntryId: string | undefined;
  onSelect(cardId: string, entryId: string): void;
}

function sortEntries(entries: readonly CollectionEntry[]): CollectionEntry[] {
  return sortBy(entries, [
    entry => entry.printing?.setCode,
    entry => entry.cardId,
    entry => FINISHES.indexOf(entry.finish),
    entry => CONDITIONS.indexOf(entry.condition),
  ]);
}

/** Every entry of the card, over all printings. */
export function EntryList({ entries, selectedEntryId, onSelect }: EntryListProps): ReactElement {
  const styles = useStyles();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const sortedEntries = sortEntries(entries);
  const title = `All your copies · ${formatInteger(sumBy(entries, 'quantity'))}`;

  function renderRow(entry: CollectionEntry, style?: ViewStyle): ReactElement {
    return (
      <EntryRow
        entry={entry}
        style={style}
        isSelected={entry.id === selectedEntryId}
        onPress={() => {
          setIsSheetVisible(false);
          onSelect(entry.cardId, entry.id);
        }}
      />
    );
  }

  return (
    <View testID="entry-list" style={styles.list}>
      <SectionTitle title={title} />
      {sortedEntries.slice(0, INLINE_ROW_COUNT).map((entry, index) => (
        <PanelItem key={entry.id} isFirst={index === 0} isLast={index === entries.length - 1}>
          {renderRow(entry)}
        </PanelItem>
      ))}
      {entries.length > INLINE_ROW_COUNT && (
        <PanelItem isFirst={false} isLast>
          <Button variant="text" label="Show all copies" onPress={() => setIsSheetVisible(true)} />
        </PanelItem>
      )}
      <Sheet
        isVisible={isSheetVisible}
        isTall
        title={title}
        onDismiss={() => setIsSheetVisible(false)}
      >
        <FlashList
          data={sortedEntries}
          keyExtractor={entry => entry.id}
          renderItem={({ item }) => renderRow(item, styles.sheetRow)}
        />
      </Sheet>
    </View>
  );
}

interface EntryRowProps {
  entry: CollectionEntry;
  isSelected: boolean;
  style?: ViewStyle;
  onPress(): void;
}

function EntryRow({ entry, isSelected, style, onPress }: EntryRowProps): ReactElement | null {
  const styles = useStyles();
  const { printing } = entry;
  return (
    printing && (
      <PrintingRow
        printing={printing}
        title={printing.setName}
        value={formatCents(entry.lineValueCents)}
        valueCaption={formatCount(entry.quantity, 'copy', 'copies')}
        accessibilityState={{ selected: isSelected }}
        style={[style, isSelected && styles.selectedRow]}
        onPress={onPress}
      >
        <PrintingLine
          printing={printing}
          text={[
            formatPrintingCode(printing),
            entry.condition,
            entry.language !== 'en' && LANGUAGE_LABELS[entry.language],
            entry.locationName,
          ]
            .filter(Boolean)
            .join(' · ')}
        >
          <FinishBadge finish={entry.finish} />
        </PrintingLine>
      </PrintingRow>
    )
  );
}

const useStyles = makeStyles(colors => ({
  list: { marginTop: -SPACING.sm },
  sheetRow: { paddingHorizontal: SPACING.xs },
  selectedRow: { backgroundColor: colors.primaryContainer },
}));
