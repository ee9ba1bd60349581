import {
  createBottomTabNavigator,
  type BottomTabBarButtonProps,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/basics/Icon';
import { Touchable } from '../components/basics/Touchable';
import { useNotifications } from '../notifications/useNotifications';
import { CalendarScreen } from '../screens/calendar/CalendarScreen';
import { ShoppingScreen } from '../screens/shopping/ShoppingScreen';
import { SpendingScreen } from '../screens/spending/SpendingScreen';
import { TasksScreen } from '../screens/tasks/TasksScreen';
import { useDueCount } from '../screens/tasks/views/useDueCount';
import { WishesScreen } from '../screens/wishes/WishesScreen';
import type { IconName } from '../theme/icons';
import { themedStyles, useColors } from '../theme/theme';
import { RADIUS, SIZE, SPACE, TYPE } from '../theme/tokens';
import type { TabRoutes } from './routes';

const Tabs = createBottomTabNavigator<TabRoutes>();

const LARGEST_COUNT = 99;

const TABS: [name: keyof TabRoutes, icon: IconName, screen: ComponentType][] = [
  ['Tasks', 'check-circle', TasksScreen],
  ['Shopping', 'shopping-cart', ShoppingScreen],
  ['Spending', 'map-pin', SpendingScreen],
  ['Wishes', 'gift', WishesScreen],
  ['Calendar', 'calendar', CalendarScreen],
];

const useStyles = themedStyles((colors) => ({
  pill: { width: SIZE.field, paddingVertical: SPACE.xs, alignItems: 'center', borderRadius: RADIUS.pill },
  active: { backgroundColor: colors.fill },
  label: { ...TYPE.tag, marginTop: SPACE.xs / 2 },
  count: { ...TYPE.tag, start: SPACE.xl, end: 'auto', backgroundColor: colors.danger, color: colors.surface },
}));

function TabIcon({ name, isActive }: { name: IconName; isActive: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View testID={isActive ? 'tab-pill' : undefined} style={[styles.pill, isActive && styles.active]}>
      <Icon name={name} tone={isActive ? 'onFill' : 'muted'} />
    </View>
  );
}

/** A form's Save button lies over the tabs, so they need the double-tap guard too. */
function TabButton({ href: _href, ref: _ref, ...button }: BottomTabBarButtonProps): ReactNode {
  return <Touchable {...button} />;
}

export function HomeTabs(): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const dueCount = useDueCount();
  useNotifications();

  function countOn(tab: keyof TabRoutes): BottomTabNavigationOptions {
    if (tab !== 'Tasks' || dueCount === 0) return {};
    return {
      tabBarBadge: dueCount > LARGEST_COUNT ? `${LARGEST_COUNT}+` : dueCount,
      tabBarAccessibilityLabel: `Tasks, ${dueCount} due`,
    };
  }

  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        freezeOnBlur: true,
        tabBarButton: (button) => <TabButton {...button} />,
        tabBarActiveTintColor: colors.ink,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarBadgeStyle: styles.count,
        tabBarAllowFontScaling: false,
        tabBarStyle: { height: SIZE.field + SPACE.sm + bottom },
      }}
    >
      {TABS.map(([name, icon, screen]) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={screen}
          options={{ ...countOn(name), tabBarIcon: ({ focused }) => <TabIcon name={icon} isActive={focused} /> }}
        />
      ))}
    </Tabs.Navigator>
  );
}
