import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatInteger } from '../domain/formatting';
import { SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface StepperProps {
  /** Lower-case name of the value; the buttons are labelled "Increase <label>" and "Decrease <label>". */
  label: string;
  value: number;
  /** Receives +1 or -1, so that a write can apply it to the stored value instead of the rendered one. */
  onStep(delta: 1 | -1): void;
  minimum?: number;
  maximum?: number;
}

export function Stepper({
  label,
  value,
  onStep,
  minimum = 0,
  maximum = Infinity,
}: StepperProps): ReactElement {
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="minus"
        label={`Decrease ${label}`}
        color="primary"
        backgroundColor="primaryContainer"
        isDisabled={value <= minimum}
        onPress={() => onStep(-1)}
      />
      <AppText
        variant="name"
        isNumeric
        aria-live="polite"
        testID="stepper-value"
        style={styles.value}
      >
        {formatInteger(value)}
      </AppText>
      <IconButton
        icon="plus"
        label={`Increase ${label}`}
        color="primary"
        backgroundColor="primaryContainer"
        isDisabled={value >= maximum}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  value: { minWidth: 32, textAlign: 'center' },
});
