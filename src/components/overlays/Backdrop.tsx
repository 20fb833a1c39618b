import { Keyboard, Pressable, StyleSheet } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { createThemedStyles, durationsMs } from '../../theme';
import { useAndroidBackPress } from '../useAndroidBackPress';

/** Dims the app behind an overlay. A tap on it, or Android's back button, calls `onDismiss`. */
export function Backdrop({ onDismiss }: { onDismiss: () => void }) {
  const styles = useStyles();
  useAndroidBackPress(onDismiss);

  // With the keyboard open, a tap outside means "hide the keyboard", and must not drop typed text.
  const handlePress = () => (Keyboard.isVisible() ? Keyboard.dismiss() : onDismiss());

  return (
    <Animated.View
      entering={FadeIn.duration(durationsMs.short)}
      exiting={FadeOut.duration(durationsMs.short)}
      style={StyleSheet.absoluteFill}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={handlePress} style={styles.scrim} />
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
}));
