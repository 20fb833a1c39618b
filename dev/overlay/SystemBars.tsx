import { StyleSheet, View } from 'react-native';

import { Icon, Row, Text } from '../../src/components';
import { radius, spacing, ThemeProvider, THEMES } from '../../src/theme';
import { STATUS_BAR_HEIGHT } from '../browser/phoneFrame';

/** The status bar and home indicator of the phone frame. */
export function SystemBars() {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.container]}>
      <ThemeProvider themeName="dark">
        <Row gap="xs" style={styles.statusBar}>
          <Text variant="tab" fill>
            9:41
          </Text>
          <Icon name="cellular" size={16} />
          <Icon name="wifi" size={17} />
          <Icon name="battery-full" size={23} />
        </Row>
      </ThemeProvider>
      <View style={styles.homeIndicator} />
    </View>
  );
}

const styles = StyleSheet.create({
  // Blending keeps the light glyphs legible on every screen, the camera's included.
  container: { justifyContent: 'space-between', mixBlendMode: 'difference', pointerEvents: 'none' },
  statusBar: {
    height: STATUS_BAR_HEIGHT,
    paddingTop: spacing.md,
    paddingLeft: 44,
    paddingRight: spacing.xxl,
  },
  homeIndicator: {
    alignSelf: 'center',
    width: 134,
    height: 5,
    marginBottom: spacing.sm,
    borderRadius: radius.full,
    backgroundColor: THEMES.dark.colors.textPrimary,
  },
});
