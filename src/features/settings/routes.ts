import { DeleteAccountScreen } from './DeleteAccountScreen';
import { SettingsScreen } from './SettingsScreen';
import type { ScreenList } from '../../navigation/types';

export type SettingsRoutes = {
  Settings: undefined;
  DeleteAccount: { email: string };
};

export const settingsScreens = {
  Settings: { component: SettingsScreen, path: 'settings' },
  DeleteAccount: { component: DeleteAccountScreen },
} satisfies ScreenList<SettingsRoutes>;
