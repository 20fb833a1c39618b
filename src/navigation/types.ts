import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';
import type {
  NativeStackNavigationOptions,
  NativeStackNavigationProp,
} from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { StackRoutes } from './screens';
import type { TabRoutes } from './tabs';

export type RootRoutes = StackRoutes & { Tabs: NavigatorScreenParams<TabRoutes> | undefined };

export type AppRoutes = StackRoutes & TabRoutes;

export interface ScreenProps<Name extends keyof AppRoutes> {
  navigation: NativeStackNavigationProp<RootRoutes>;
  route: RouteProp<AppRoutes, Name>;
}

interface ScreenDefinition<Component> {
  component: Component;
  options?: NativeStackNavigationOptions;
  /** The path of a `chalkline://` link that opens the screen, such as `entries/:entryId`. */
  path?: string;
}

/** A feature's stack screens, by route name. Each component is checked against its params. */
export type ScreenList<Routes> = {
  [Name in keyof Routes]: ScreenDefinition<ComponentType<ScreenProps<Name & keyof AppRoutes>>>;
};

/** Several features' screen lists, merged. */
export type ScreenRegistry = Record<string, ScreenDefinition<unknown>>;

export type NavigateFunction = <Name extends keyof AppRoutes>(
  name: Name,
  params?: AppRoutes[Name],
) => void;

declare global {
  namespace ReactNavigation {
    // React Navigation types `useNavigation` through declaration merging.
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootRoutes {}
  }
}
