import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import { ErrorScreen } from './ErrorScreen';
import { LaunchScreen } from './LaunchScreen';
import { ONBOARDING_SCREENS, SIGNED_IN_SCREENS, SIGNED_OUT_SCREENS } from './screens';
import { TabNavigator } from './TabNavigator';
import type { ScreenRegistry } from './types';
import { useNavigationRequests } from './useNavigationRequests';
import {
  getErrorMessage,
  restoreSession,
  selectNeedsOnboarding,
  selectSessionStatus,
  useGetProfileQuery,
  useProfile,
} from '../api';
import { t } from '../i18n';
import { useAppDispatch, useAppSelector } from '../store/hooks';

const Stack = createNativeStackNavigator();

const MAIN_SCREENS = { Tabs: { component: TabNavigator }, ...SIGNED_IN_SCREENS };

function StackNavigator({ screens }: { screens: ScreenRegistry }) {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {Object.entries(screens).map(([name, { component, options }]) => (
        <Stack.Screen
          key={name}
          name={name}
          component={component as ComponentType}
          options={options}
        />
      ))}
    </Stack.Navigator>
  );
}

function MainNavigator() {
  // Called above the navigator, whose mount effect would overwrite a navigation from below it.
  useNavigationRequests();
  return <StackNavigator screens={MAIN_SCREENS} />;
}

/** Shows sign-in, onboarding or the tabs, according to the session and its profile. */
export function RootNavigator() {
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectSessionStatus);
  const needsOnboarding = useAppSelector(selectNeedsOnboarding);
  const profile = useProfile();
  const isSignedIn = status === 'signedIn';
  const { error, isError, refetch } = useGetProfileQuery(undefined, { skip: !isSignedIn });

  if (status === 'signedOut') return <StackNavigator screens={SIGNED_OUT_SCREENS} />;
  if (needsOnboarding) return <StackNavigator screens={ONBOARDING_SCREENS} />;
  if (profile) return <MainNavigator />;
  if (isSignedIn && !isError) return <LaunchScreen />;

  return (
    <ErrorScreen
      title={t('errors.accountLoad')}
      message={getErrorMessage(error)}
      onRetry={isSignedIn ? refetch : () => dispatch(restoreSession())}
    />
  );
}
