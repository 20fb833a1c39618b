import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

export interface SystemTheme {
  /** `null` follows the phone's own setting. */
  colorScheme: 'light' | 'dark' | null;
  backgroundColor: string;
}

export interface SystemAppearance {
  /** Styles what the system draws: the keyboard, pickers and the window behind the app. */
  applyTheme(theme: SystemTheme): void;
}

export const appearance: SystemAppearance = {
  applyTheme({ colorScheme, backgroundColor }) {
    Appearance.setColorScheme(colorScheme ?? 'unspecified');
    void setBackgroundColorAsync(backgroundColor);
  },
};
