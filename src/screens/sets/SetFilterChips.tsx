import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow } from '../../components/Chip';
import { OptionSheet } from '../../components/OptionSheet';
import { SetSymbol } from '../../components/symbols/SetSymbol';
import { RARITY_LABELS } from '../../domain/labels';
import {
  OWNERSHIP_FILTERS,
  type OwnershipFilter,
  type SetPrintingFilter,
} from '../../domain/sets/setPrintings';
import { RARITIES, type CardSet } from '../../domain/types/catalogue';

const OWNERSHIP_LABELS: Record<OwnershipFilter, string> = {
  all: 'All',
  owned: 'Owned',
  missing: 'Missing',
};

interface SetFilterChipsProps {
  set: CardSet;
  filter: SetPrintingFilter;
  onChange(filter: SetPrintingFilter): void;
}

export function SetFilterChips({ set, filter, onChange }: SetFilterChipsProps): ReactElement {
  const [isRaritySheetVisible, setIsRaritySheetVisible] = useState(false);
  const rarityOptions = [null, ...RARITIES].map(rarity => ({
    value: rarity,
    label: rarity ? RARITY_LABELS[rarity] : 'Any rarity',
    ...(rarity
      ? {
          leading: (
            <View style={styles.symbol}>
              <SetSymbol setCode={set.setCode} iconUrl={set.iconUrl} rarity={rarity} size={22} />
            </View>
          ),
        }
      : { icon: 'asterisk' as const }),
  }));
  return (
    <>
      <ChipRow>
        {OWNERSHIP_FILTERS.map(ownership => (
          <Chip
            key={ownership}
            label={OWNERSHIP_LABELS[ownership]}
            isSelected={ownership === filter.ownership}
            onPress={() => onChange({ ...filter, ownership })}
          />
        ))}
        <Chip
          label={filter.rarity ? RARITY_LABELS[filter.rarity] : 'Rarity'}
          hasMenu
          isSelected={filter.rarity !== null}
          onPress={() => setIsRaritySheetVisible(true)}
        />
      </ChipRow>
      <OptionSheet
        isVisible={isRaritySheetVisible}
        title="Rarity"
        options={rarityOptions}
        selectedValue={filter.rarity}
        onSelect={rarity => onChange({ ...filter, rarity })}
        onDismiss={() => setIsRaritySheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ symbol: { minWidth: 22, alignItems: 'center' } });
