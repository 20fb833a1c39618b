import type { ConfigContext, ExpoConfig } from 'expo/config';

type Plugin = [name: string, options: object];

/** `name` matches `HOME_WIDGET_NAMES` in src/services/homeWidgets.ts. */
const WIDGETS = [
  {
    name: 'TodayWidget',
    label: 'Today',
    description: 'Today’s calories and macros.',
    columnCount: 4,
    previewImage: './assets/widget-today.png',
  },
  ...[1, 2, 3, 4].map((slotNumber) => ({
    name: `ChartWidget${slotNumber}`,
    label: `Chart ${slotNumber}`,
    description: 'A chart from your dashboards.',
    columnCount: 2,
    previewImage: './assets/widget-chart.png',
  })),
];

/** The shortest period that Android allows. */
const ANDROID_UPDATE_PERIOD_MS = 30 * 60 * 1000;

function buildIosWidgetsPlugin(appIdentifier: string | undefined): Plugin {
  const widgets = WIDGETS.map(({ name, label, description }) => ({
    name,
    displayName: label,
    description,
    ios: { supportedFamilies: ['systemSmall', 'systemMedium'], contentMarginsDisabled: true },
  }));
  const bundleIdentifier = `${appIdentifier}.widgets`;
  return ['expo-widgets', { bundleIdentifier, groupIdentifier: `group.${appIdentifier}`, widgets }];
}

function buildAndroidWidgetsPlugin(): Plugin {
  const widgets = WIDGETS.map(({ columnCount, ...widget }) => ({
    ...widget,
    minWidth: '110dp',
    minHeight: '110dp',
    targetCellWidth: columnCount,
    targetCellHeight: 2,
    resizeMode: 'horizontal',
    updatePeriodMillis: ANDROID_UPDATE_PERIOD_MS,
  }));
  return ['react-native-android-widget', { widgets }];
}

/** Without options, the plugin would require a Firebase project. */
function listGoogleSignInPlugins(iosClientId: string | undefined): Plugin[] {
  if (!iosClientId) return [];
  const iosUrlScheme = iosClientId.split('.').reverse().join('.');
  return [['@react-native-google-signin/google-signin', { iosUrlScheme }]];
}

/** Extends app.json with what is computed or read from the environment. */
export default function buildConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  return {
    ...config,
    ios: {
      ...config.ios,
      appleTeamId: process.env.APPLE_TEAM_ID,
      // Siri's intents call the API from Swift.
      infoPlist: { ...config.ios?.infoPlist, ChalklineApiUrl: process.env.EXPO_PUBLIC_API_URL },
    },
    plugins: [
      ...(config.plugins ?? []),
      buildIosWidgetsPlugin(config.ios?.bundleIdentifier),
      buildAndroidWidgetsPlugin(),
      ...listGoogleSignInPlugins(process.env.GOOGLE_IOS_CLIENT_ID),
    ],
  };
}
