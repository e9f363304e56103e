import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '../../utils/theme/themedStyles';
import { Icon } from '../layout/Icon';
import type { Pages, TabRoutes } from './routes';

const Tabs = createBottomTabNavigator<TabRoutes>();

const ICONS = { Home: 'home-variant', Saved: 'heart', Profile: 'account' } as const;
const BAR_HEIGHT = 56;

export function TabNavigator({ pages }: { pages: Pages }): ReactElement {
  const { ink, quiet } = usePalette();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      screenOptions={({ route: { name } }) => ({
        headerShown: false,
        tabBarAccessibilityLabel: name,
        tabBarActiveTintColor: ink,
        tabBarInactiveTintColor: quiet,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarStyle: { height: BAR_HEIGHT + bottom, elevation: 0 },
        tabBarIcon: ({ focused, color }) => (
          <Icon name={focused ? ICONS[name] : `${ICONS[name]}-outline`} size={24} colour={color} />
        ),
      })}
    >
      <Tabs.Screen name="Home" component={pages.Home} />
      <Tabs.Screen name="Saved" component={pages.Saved} />
      <Tabs.Screen name="Profile" component={pages.Profile} />
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  label: { fontFamily: 'System', fontSize: 12, lineHeight: 16, fontWeight: '600' },
});
