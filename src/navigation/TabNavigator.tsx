import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { StorageFullBanner } from './StorageFullBanner';
import { TabBar } from './TabBar';
import { type TabRoutes, TABS } from './tabs';
import { ActiveWorkoutBar } from '../features/training';

const Tab = createBottomTabNavigator<TabRoutes>();

/** The tab bar, below the bars that show on every tab. */
function renderFooter(props: BottomTabBarProps) {
  return (
    <>
      <StorageFullBanner />
      <ActiveWorkoutBar />
      <TabBar {...props} />
    </>
  );
}

export function TabNavigator() {
  return (
    <Tab.Navigator tabBar={renderFooter} screenOptions={{ headerShown: false }}>
      {TABS.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}
