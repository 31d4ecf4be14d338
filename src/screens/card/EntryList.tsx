import sortBy from 'lodash-es/sortBy';
import sumBy from 'lodash-es/sumBy';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FinishBadge } from '../../components/Badge';
import { PanelItem } from '../../components/Panel';
import { PrintingLine, PrintingRow } from '../../components/PrintingRow';
import { SectionTitle } from '../../components/SectionTitle';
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
  return (
    <View testID="entry-list" style={styles.list}>
      <SectionTitle title={`All your copies · ${formatInteger(sumBy(entries, 'quantity'))}`} />
      {sortEntries(entries).map(
        ({ printing, ...entry }, index) =>
          printing && (
            <PanelItem key={entry.id} isFirst={index === 0} isLast={index === entries.length - 1}>
              <PrintingRow
                printing={printing}
                title={entry.locationName ?? 'No location'}
                value={formatCents(entry.lineValueCents)}
                valueCaption={formatCount(entry.quantity, 'copy', 'copies')}
                accessibilityState={{ selected: entry.id === selectedEntryId }}
                style={entry.id === selectedEntryId && styles.selectedRow}
                onPress={() => onSelect(entry.cardId, entry.id)}
              >
                <PrintingLine
                  printing={printing}
                  text={[
                    formatPrintingCode(printing),
                    entry.condition,
                    entry.language !== 'en' && LANGUAGE_LABELS[entry.language],
                  ]
                    .filter(Boolean)
                    .join(' · ')}
                >
                  <FinishBadge finish={entry.finish} />
                </PrintingLine>
              </PrintingRow>
            </PanelItem>
          ),
      )}
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  list: { marginTop: -SPACING.sm },
  selectedRow: { backgroundColor: colors.primaryContainer },
}));
