import { StyleSheet, View } from 'react-native';

import { radius, spacing, THEMES } from '../../src/theme';

const MODULE_WIDTH = 1.6;

/** A decorative label whose bars vary with the digits of `barcode`. It is not scannable. */
export function BarcodeLabel({ barcode }: { barcode: string }) {
  const seeds = [...barcode, ...barcode].map(
    (digit, index) => Number(digit) + ((index * index) % 7),
  );
  return (
    <View aria-hidden style={styles.label}>
      {seeds.map((seed, index) => (
        <View
          key={index}
          style={{
            width: ((seed % 3) + 1) * MODULE_WIDTH,
            marginHorizontal: (((seed % 2) + 1) * MODULE_WIDTH) / 2,
            backgroundColor: THEMES.light.colors.textPrimary,
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    flexDirection: 'row',
    height: 96,
    padding: spacing.card,
    borderRadius: radius.small,
    backgroundColor: THEMES.light.colors.outline,
    transform: [{ rotate: '-3deg' }],
  },
});
