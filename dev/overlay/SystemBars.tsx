import { StyleSheet, View } from 'react-native';

import { Icon, Row, Text } from '../../src/components';
import { radius, spacing, ThemeProvider, THEMES } from '../../src/theme';

/** The status bar and home indicator of the phone frame. */
export function SystemBars() {
  return (
    <ThemeProvider themeName="dark">
      <Row aria-hidden gap="xs" style={[styles.bar, styles.statusBar]}>
        <Text variant="tab" fill>
          9:41
        </Text>
        <Icon name="cellular" size={16} />
        <Icon name="wifi" size={17} />
        <Icon name="battery-full" size={23} />
      </Row>
      <View style={[styles.bar, styles.homeIndicator]} />
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  // Blending keeps the light glyphs legible on every screen, the camera's included.
  bar: { position: 'absolute', mixBlendMode: 'difference', pointerEvents: 'none' },
  statusBar: { top: spacing.lg, left: 44, right: spacing.xxl },
  homeIndicator: {
    bottom: spacing.sm,
    alignSelf: 'center',
    width: 134,
    height: 5,
    borderRadius: radius.full,
    backgroundColor: THEMES.dark.colors.textPrimary,
  },
});
