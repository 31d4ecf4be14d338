import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AddToDeckSheet } from '../../components/AddToDeckSheet';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import type { PrintingSummary } from '../../domain/types/catalogue';
import { useIsPrintingWanted } from '../../hooks/card';
import { useEdit } from '../../hooks/useDatabaseMutation';
import { addWantedItem } from '../../services/wanted/wantedWrites';
import { SPACING } from '../../theme/tokens';

export function CardActions({ printing }: { printing: PrintingSummary }): ReactElement {
  const { cardId, name } = printing;
  const navigation = useNavigation();
  const runEdit = useEdit();
  const isWanted = useIsPrintingWanted(printing);
  const [isDeckSheetVisible, setIsDeckSheetVisible] = useState(false);

  function addToWantedList(): void {
    void runEdit(
      tx => addWantedItem(tx, { cardId, isPrintingRequired: false }),
      `Added ${name} to your wanted list`,
    );
  }

  function openWantedList(): void {
    navigation.navigate('Tabs', { screen: 'Wanted' }, { pop: true });
  }

  return (
    <BottomBar>
      <Button
        label={isWanted ? 'On wanted list' : 'Add to wanted'}
        icon={isWanted ? 'heart' : 'heart-outline'}
        variant="tonal"
        onPress={isWanted ? openWantedList : addToWantedList}
        style={styles.button}
      />
      <Button
        label="Add to deck"
        icon="layers-plus"
        onPress={() => setIsDeckSheetVisible(true)}
        style={styles.button}
      />
      <AddToDeckSheet
        cards={isDeckSheetVisible ? [{ cardId, quantity: 1 }] : null}
        onDismiss={() => setIsDeckSheetVisible(false)}
      />
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.sm },
});
