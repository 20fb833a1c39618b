import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Replaces the action of Android's back button with `onBackPress` while `isEnabled` is true. */
export function useAndroidBackPress(onBackPress: () => void, isEnabled = true): void {
  const handleBackPress = useEffectEvent(() => {
    onBackPress();
    return true;
  });

  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [isEnabled]);
}
