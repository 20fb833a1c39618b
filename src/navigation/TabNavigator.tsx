import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { StorageFullBanner } from './StorageFullBanner';
import { TabBar } from './TabBar';
import { type TabRoutes, TABS } from './tabs';
import { useToastClearance } from '../components';
import { ActiveWorkoutBar } from '../features/training';
import { sizes, spacing } from '../theme';

/** The space that the composer or the floating button takes up above the footer. */
const TAB_CONTROLS_HEIGHT = sizes.floatingButton + spacing.lg;

const Tab = createBottomTabNavigator<TabRoutes>();

/** The tab bar, below the bars that show on every tab. */
function TabFooter(props: BottomTabBarProps) {
  const [height, setHeight] = useState(0);
  const isFocused = useIsFocused();
  useToastClearance(isFocused ? height + TAB_CONTROLS_HEIGHT : 0);

  return (
    <View onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
      <StorageFullBanner />
      <ActiveWorkoutBar />
      <TabBar {...props} />
    </View>
  );
}

export function TabNavigator() {
  return (
    <Tab.Navigator
      tabBar={(props) => <TabFooter {...props} />}
      screenOptions={{ headerShown: false }}
    >
      {TABS.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}
