import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

const FEEDBACK_BY_INTENT = {
  selection: () => selectionAsync(),
  saved: () => impactAsync(ImpactFeedbackStyle.Light),
  barcodeScanned: () => impactAsync(ImpactFeedbackStyle.Rigid),
  setCompleted: () => impactAsync(ImpactFeedbackStyle.Medium),
  timerEnded: () => notificationAsync(NotificationFeedbackType.Success),
  personalRecord: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

export type HapticIntent = keyof typeof FEEDBACK_BY_INTENT;

export interface Haptics {
  play(intent: HapticIntent): void;
}

export const haptics: Haptics = { play: (intent) => void FEEDBACK_BY_INTENT[intent]() };
