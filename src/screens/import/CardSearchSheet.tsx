import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { PrintingRow } from '../../components/PrintingRow';
import { QueryView } from '../../components/QueryView';
import { SearchField } from '../../components/SearchField';
import { Sheet } from '../../components/Sheet';
import { SkeletonRows } from '../../components/Skeleton';
import { useCardMatches } from '../../hooks/import';
import { SPACING } from '../../theme/tokens';

interface CardSearchProps {
  initialQuery: string;
  onSelect(oracleId: string): void;
}

function CardSearch({ initialQuery, onSelect }: CardSearchProps): ReactElement {
  const [query, setQuery] = useState(initialQuery);
  const results = useCardMatches(query);
  return (
    <>
      <SearchField
        autoFocus
        placeholder="Card name"
        value={query}
        onChangeText={setQuery}
        style={styles.field}
      />
      <QueryView query={results} errorTitle="Couldn't search" skeleton={<SkeletonRows />}>
        {printings => (
          <FlashList
            data={printings}
            keyExtractor={printing => printing.cardId}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
            ListEmptyComponent={
              <EmptyState
                icon="magnify"
                title="No cards found"
                message="Try a part of its English name."
              />
            }
            renderItem={({ item }) => (
              <PrintingRow
                printing={item}
                style={styles.row}
                onPress={() => onSelect(item.oracleId)}
              >
                <AppText variant="meta">{item.typeLine}</AppText>
              </PrintingRow>
            )}
          />
        )}
      </QueryView>
    </>
  );
}

export function CardSearchSheet({
  onDismiss,
  ...searchProps
}: CardSearchProps & { onDismiss(): void }): ReactElement {
  return (
    <Sheet isVisible isTall title="Find the card" onDismiss={onDismiss}>
      <CardSearch {...searchProps} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
  row: { paddingHorizontal: SPACING.xs },
});
