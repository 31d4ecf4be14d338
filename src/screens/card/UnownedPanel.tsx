import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Panel } from '../../components/Panel';
import type { PrintingSummary } from '../../domain/types/catalogue';
import { useEdit } from '../../hooks/useDatabaseMutation';
import { buildDefaultEntryKey } from '../../services/card/entryEdits';
import { addCopies } from '../../services/collection/entryWrites';
import { SPACING } from '../../theme/tokens';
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
      <AppText variant="name">
        {hasOtherPrintings ? "You don't own this printing" : 'Not in your collection'}
      </AppText>
      <CopyAttributeControls
        entryKey={key}
        finishes={printing.finishes}
        onChange={change => setKey({ ...key, ...change })}
      />
      <Button
        label="Add to collection"
        icon="plus"
        variant="tonal"
        onPress={() =>
          runEdit(tx => addCopies(tx, [{ key, quantity: 1 }]), `Added ${printing.name}`)
        }
      />
    </Panel>
  );
}

const styles = StyleSheet.create({ panel: { gap: SPACING.sm } });
