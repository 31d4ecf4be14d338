import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Panel } from '../../components/Panel';
import type { PrintingSummary } from '../../domain/types/catalogue';
import { useEdit } from '../../hooks/useDatabaseMutation';
import { buildDefaultEntryKey } from '../../services/card/entryEdits';
import { addCopies } from '../../services/collection/entryWrites';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { CopyAttributeControls } from '../../components/CopyAttributeControls';

interface UnownedPanelProps {
  printing: PrintingSummary;
  hasOtherPrintings: boolean;
}

export function UnownedPanel({ printing, hasOtherPrintings }: UnownedPanelProps): ReactElement {
  const runEdit = useEdit();
  const [key, setKey] = useState(() => buildDefaultEntryKey(printing));
  return (
    <Panel style={styles.panel}>
      <View style={styles.heading}>
        <AppText variant="name" style={styles.title}>
          {hasOtherPrintings ? "You don't own this printing" : 'Not in your collection'}
        </AppText>
        <Button
          label="Add"
          accessibilityLabel="Add to collection"
          style={styles.button}
          icon="plus"
          variant="tonal"
          onPress={() =>
            runEdit(tx => addCopies(tx, [{ key, quantity: 1 }]), `Added ${printing.name}`)
          }
        />
      </View>
      <CopyAttributeControls
        entryKey={key}
        finishes={printing.finishes}
        onChange={change => setKey({ ...key, ...change })}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.sm, paddingTop: SPACING.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
  button: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.lg },
});
