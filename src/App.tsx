import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ComponentType, type PropsWithChildren, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { launchApp, selectProfile, selectSessionStatus } from './api';
import { AppNavigation } from './navigation/AppNavigation';
import { ErrorBoundary } from './navigation/ErrorBoundary';
import type { Services } from './services/Services';
import { ServicesContext, useServices } from './services/ServicesContext';
import { type AppStore, createStore } from './store/createStore';
import { useAppSelector } from './store/hooks';
import { FONT_ASSETS, type ThemeName, ThemeProvider, useTheme } from './theme';

/** Keeps the status bar, keyboard and window background in step with the theme. */
function SystemAppearance({ themeName }: { themeName: ThemeName }) {
  const { appearance } = useServices();
  const { colors, isDark } = useTheme();
  const themeScheme = isDark ? 'dark' : 'light';
  const colorScheme = themeName === 'system' ? null : themeScheme;

  useEffect(() => {
    appearance.applyTheme({ colorScheme, backgroundColor: colors.background });
  }, [appearance, colorScheme, colors.background]);

  return <StatusBar style={isDark ? 'light' : 'dark'} />;
}

function ThemedApp({ children }: PropsWithChildren) {
  const { crashReporter } = useServices();
  const themeName = useAppSelector((state) => selectProfile(state)?.theme ?? 'system');
  const isRestoring = useAppSelector(selectSessionStatus) === 'restoring';
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isReady = !isRestoring && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;

  return (
    <ThemeProvider themeName={themeName}>
      <SystemAppearance themeName={themeName} />
      <ErrorBoundary onError={(error) => crashReporter.captureError(error, 'render')}>
        <AppNavigation>{children}</AppNavigation>
      </ErrorBoundary>
    </ThemeProvider>
  );
}

export function App({
  services,
  store,
  children,
}: PropsWithChildren<{ services: Services; store: AppStore }>) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <Provider store={store}>
              <ThemedApp>{children}</ThemedApp>
            </Provider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/**
 * Starts the store and returns the root component. `Overlay` is drawn above every screen.
 * The store does not wait for React, because a background task runs with nothing mounted.
 */
export function createApp(services: Services, Overlay?: ComponentType): ComponentType {
  void SplashScreen.preventAutoHideAsync();
  const store = createStore(services);
  void store.dispatch(launchApp());

  return function Root() {
    return (
      <App services={services} store={store}>
        {Overlay && <Overlay />}
      </App>
    );
  };
}
