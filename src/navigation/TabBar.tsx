import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { AppText } from '../components/AppText';
import { Icon, type IconName } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { makeStyles } from '../theme/makeStyles';
import { DARK_THEME, useAppTheme } from '../theme/theme';
import { FONT_FAMILIES, RADIUS, SPACING } from '../theme/tokens';
import type { TabRoutes } from './routes';

const TAB_ICONS: Record<keyof TabRoutes, { selected: IconName; unselected: IconName }> = {
  Collection: { selected: 'cards', unselected: 'cards-outline' },
  Decks: { selected: 'layers-triple', unselected: 'layers-triple-outline' },
  Scanner: { selected: 'line-scan', unselected: 'line-scan' },
  Sets: { selected: 'view-grid', unselected: 'view-grid-outline' },
  Wanted: { selected: 'heart', unselected: 'heart-outline' },
};

/** The bar is dark below the camera, in both themes. */
export function TabBar(props: BottomTabBarProps): ReactElement {
  const theme = useAppTheme();
  const isScannerSelected = props.state.routes[props.state.index]?.name === 'Scanner';
  return (
    <ThemeProvider theme={isScannerSelected ? DARK_THEME : theme}>
      <TabList {...props} />
    </ThemeProvider>
  );
}

function TabList({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACING.xs) }]}
    >
      {state.routes.map((route, index) => (
        <Tab
          key={route.key}
          name={route.name as keyof TabRoutes}
          isSelected={index === state.index}
          badge={descriptors[route.key]?.options.tabBarBadge}
          accessibilityLabel={descriptors[route.key]?.options.tabBarAccessibilityLabel}
          onPress={() => {
            navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            navigation.navigate(route.name, route.params);
          }}
        />
      ))}
    </View>
  );
}

interface TabProps {
  name: keyof TabRoutes;
  isSelected: boolean;
  badge?: string | number;
  accessibilityLabel?: string;
  onPress(): void;
}

function Tab({ name, isSelected, badge, accessibilityLabel, onPress }: TabProps): ReactElement {
  const styles = useStyles();
  const isEmphasized = name === 'Scanner';
  const color = isSelected ? 'primary' : 'onSurfaceVariant';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={accessibilityLabel ?? name}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.iconBox, isEmphasized && styles.emphasizedIconBox]}>
        <Icon
          name={TAB_ICONS[name][isSelected ? 'selected' : 'unselected']}
          size={23}
          color={isEmphasized ? 'onPrimary' : color}
        />
        {badge !== undefined && (
          <View style={styles.badge}>
            <AppText
              variant="caption"
              color="surface"
              allowFontScaling={false}
              style={styles.selectedLabel}
            >
              {badge}
            </AppText>
          </View>
        )}
      </View>
      <AppText
        variant="caption"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
        style={isSelected && styles.selectedLabel}
      >
        {name}
      </AppText>
    </Touchable>
  );
}

const useStyles = makeStyles(colors => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 6, paddingBottom: 2 },
  iconBox: {
    width: 56,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  emphasizedIconBox: { backgroundColor: colors.primary },
  badge: {
    position: 'absolute',
    top: 0,
    left: 32,
    minWidth: 17,
    height: 17,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.success,
  },
  selectedLabel: { fontFamily: FONT_FAMILIES.semibold },
}));
