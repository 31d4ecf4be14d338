import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Stepper } from './Stepper';

type CopiesRowProps = Pick<ComponentProps<typeof Stepper>, 'value' | 'maximum' | 'onStep'>;

/** A labelled stepper for one or more copies. */
export function CopiesRow(stepperProps: CopiesRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText variant="name">Copies</AppText>
      <Stepper label="copies" minimum={1} {...stepperProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
