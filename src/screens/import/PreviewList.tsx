import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Panel, PanelItem } from '../../components/Panel';
import { SegmentedControl } from '../../components/SegmentedControl';
import {
  formatCents,
  formatCount,
  formatInteger,
  formatUnpricedCount,
} from '../../domain/formatting';
import {
  canIncludeUnchanged,
  includeRow,
  type ImportSummary,
} from '../../domain/import/importRows';
import type { ImportRow } from '../../domain/import/types';
import type { ImportDraft } from '../../hooks/import';
import { SPACING } from '../../theme/tokens';
import { PreviewRow } from './PreviewRow';
import { RowEditor } from './RowEditor';

const GROUPS = [
  {
    key: 'problemRows',
    label: 'Problems',
    hint: 'Tap a row to fix it. Rows you leave here are skipped.',
  },
  { key: 'includedRows', label: 'Ready', hint: null },
  {
    key: 'reviewRows',
    label: 'To check',
    hint: 'These are imported. Correct them now, or later in your collection.',
  },
  { key: 'setAsideRows', label: 'Set aside', hint: 'These are left out unless you include them.' },
] as const;
type GroupKey = (typeof GROUPS)[number]['key'];

interface PreviewListProps {
  draft: ImportDraft;
  summary: ImportSummary;
  /** Banners and fields between the totals and the rows. */
  children?: ReactNode;
  onChangeRows(rows: ImportRow[]): void;
}

function SummaryPanel({
  draft,
  summary,
}: Pick<PreviewListProps, 'draft' | 'summary'>): ReactElement {
  const { copyCount, valueCents, unpricedCopyCount } = summary;
  return (
    <Panel>
      <AppText variant="meta" numberOfLines={2}>
        {draft.fileName ?? 'Pasted list'}
      </AppText>
      <AppText variant="total" isNumeric>
        {formatCount(copyCount, 'card')}
      </AppText>
      <AppText color="onSurfaceVariant" isNumeric>
        Worth {formatCents(valueCents)}
        {unpricedCopyCount > 0 && ` · ${formatUnpricedCount(unpricedCopyCount)}`}
      </AppText>
      {draft.notices.map(notice => (
        <AppText key={notice} variant="meta" style={styles.notice}>
          {notice}
        </AppText>
      ))}
    </Panel>
  );
}

/** The totals and rows of an import before anything is written. Problem rows are shown first. */
export function PreviewList({
  draft,
  summary,
  children,
  onChangeRows,
}: PreviewListProps): ReactElement {
  const [selectedKey, setSelectedKey] = useState<GroupKey | null>(null);
  const [editedRow, setEditedRow] = useState<ImportRow | null>(null);
  const groups = GROUPS.filter(({ key }) => summary[key].length > 0);
  const group = groups.find(({ key }) => key === selectedKey) ?? groups[0];
  const rows: ImportRow[] = group ? summary[group.key] : [];
  const includableRows = rows.filter(row => row.exclusion && canIncludeUnchanged(row));

  const header = (
    <View style={styles.header}>
      <SummaryPanel draft={draft} summary={summary} />
      {children}
      {group && groups.length > 1 && (
        <SegmentedControl
          label="Rows"
          segments={groups.map(({ key, label }) => ({
            value: key,
            label,
            caption: formatInteger(summary[key].length),
            accessibilityLabel: `${label}, ${formatCount(summary[key].length, 'row')}`,
          }))}
          value={group.key}
          onChange={setSelectedKey}
        />
      )}
      {group?.hint && <AppText variant="meta">{group.hint}</AppText>}
      {includableRows.length > 1 && (
        <Button
          label={`Include ${formatCount(includableRows.length, 'row')} anyway`}
          variant="tonal"
          onPress={() => onChangeRows(includableRows.map(includeRow))}
        />
      )}
    </View>
  );

  return (
    <>
      <FlashList
        data={rows}
        keyExtractor={row => String(row.index)}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListHeaderComponent={header}
        renderItem={({ item, index }) => (
          <PanelItem isFirst={index === 0} isLast={index === rows.length - 1}>
            <PreviewRow row={item} onPress={() => setEditedRow(item)} />
          </PanelItem>
        )}
      />
      {editedRow && (
        <RowEditor
          row={editedRow}
          onSave={row => {
            setEditedRow(null);
            onChangeRows([row]);
          }}
          onDismiss={() => setEditedRow(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
  notice: { marginTop: SPACING.sm },
});
