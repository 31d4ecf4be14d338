import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface ModalBackgroundProps {
  isCovered: boolean;
  children: ReactNode;
}

/** Hides content from VoiceOver and TalkBack below a sheet or dialog; `View` ignores `aria-modal`. */
export function ModalBackground({ isCovered, children }: ModalBackgroundProps): ReactElement {
  return (
    <View
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={styles.fill}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
