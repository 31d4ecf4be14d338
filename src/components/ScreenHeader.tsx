import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MIN_TOUCH_SIZE, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface HeaderProps {
  title: string;
  /** Icon buttons at the trailing edge. */
  children?: ReactNode;
}

/** The large header of a tab. */
export function TabHeader({ title, children }: HeaderProps): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.header, styles.tabHeader, { paddingTop: top + SPACING.sm }]}>
      <View style={styles.title}>
        <AppText role="heading" variant="title" numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </AppText>
      </View>
      {children}
    </View>
  );
}

/** The header of a stack screen, with a back button. It has no background, so it can overlay a backdrop. */
export function StackHeader({ title, children }: Partial<HeaderProps>): ReactElement {
  const { top } = useSafeAreaInsets();
  const navigation = useNavigation();
  return (
    <View style={[styles.header, { paddingTop: top + SPACING.sm }]}>
      <IconButton icon="arrow-left" label="Back" onPress={() => navigation.goBack()} />
      <View style={styles.title}>
        {title !== undefined && (
          <AppText role="heading" variant="header" numberOfLines={1} style={styles.stackTitle}>
            {title}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingBottom: SPACING.xs,
    pointerEvents: 'box-none',
  },
  stackTitle: { marginRight: SPACING.sm },
  tabHeader: { paddingLeft: SPACING.lg },
  title: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', pointerEvents: 'none' },
});
