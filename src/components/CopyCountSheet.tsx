import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Stepper } from './Stepper';
import { formatCount, formatInteger } from '../domain/formatting';
import { SPACING } from '../theme/tokens';

interface CopyCountProps {
  maximum: number;
  onSubmit(quantity: number): void;
}

interface CopyCountSheetProps extends CopyCountProps {
  isVisible: boolean;
  onDismiss(): void;
}

export function CopyCountSheet({
  isVisible,
  maximum,
  onSubmit,
  onDismiss,
}: CopyCountSheetProps): ReactElement {
  return (
    <Sheet isVisible={isVisible} title="How many copies?" onDismiss={onDismiss}>
      <CopyCountForm
        maximum={maximum}
        onSubmit={quantity => {
          onDismiss();
          onSubmit(quantity);
        }}
      />
    </Sheet>
  );
}

function CopyCountForm({ maximum, onSubmit }: CopyCountProps): ReactElement {
  const [quantity, setQuantity] = useState(1);
  return (
    <>
      <View style={styles.row}>
        <AppText color="onSurfaceVariant">Copies to change</AppText>
        <Stepper
          label="copies"
          value={quantity}
          minimum={1}
          maximum={maximum}
          onStep={delta => setQuantity(quantity + delta)}
        />
      </View>
      <View style={styles.buttons}>
        <Button
          label={`Change ${formatCount(quantity, 'copy', 'copies')}`}
          onPress={() => onSubmit(quantity)}
        />
        <Button
          label={`Change all ${formatInteger(maximum)}`}
          variant="tonal"
          onPress={() => onSubmit(maximum)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  buttons: { gap: SPACING.sm },
});
