import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BarcodeLabel } from './BarcodeLabel';
import { Chip, ChipRow, Text } from '../../src/components';
import type { BarcodeCameraProps } from '../../src/services/BarcodeCamera';
import { spacing, SummaryThemeProvider, THEMES } from '../../src/theme';

const SAMPLE_PRODUCTS = [
  { name: 'Oat bar', barcode: '5000000000017' },
  { name: 'Greek yogurt', barcode: '689544083016' },
  { name: 'Nutella', barcode: '3017620422003' },
  { name: 'Baked beans', barcode: '5000157024671' },
  { name: 'Unknown product', barcode: '2000000000008' },
] as const;

/** The distance from the status bar to the scanner screen's viewfinder, and the latter's height. */
const VIEWFINDER_OFFSET = 105;
const VIEWFINDER_HEIGHT = 150;

export function FakeBarcodeCamera({ isActive, isTorchOn, onScan }: BarcodeCameraProps) {
  const [visibleBarcode, setVisibleBarcode] = useState<string>(SAMPLE_PRODUCTS[0].barcode);
  const paddingTop = useSafeAreaInsets().top + VIEWFINDER_OFFSET;
  const { background, surfaceInset } = THEMES.light.summaryColors;
  const lightColor = isTorchOn ? THEMES.light.colors.textSecondary : surfaceInset;

  function scanBarcode(barcode: string) {
    setVisibleBarcode(barcode);
    onScan(barcode);
  }

  return (
    <LinearGradient
      colors={[lightColor, background]}
      style={[StyleSheet.absoluteFill, styles.camera, { paddingTop }]}
    >
      <View style={styles.viewfinder}>
        <BarcodeLabel barcode={visibleBarcode} />
      </View>
      {isActive && (
        <SummaryThemeProvider>
          <Text variant="overline" color="textSecondary" align="center">
            Simulated camera · tap a product
          </Text>
          <ChipRow variant="center">
            {SAMPLE_PRODUCTS.map(({ name, barcode }) => (
              <Chip
                key={barcode}
                label={name}
                accessibilityLabel={`Scan ${name}`}
                onPress={() => scanBarcode(barcode)}
              />
            ))}
          </ChipRow>
        </SummaryThemeProvider>
      )}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  camera: { gap: spacing.md, paddingHorizontal: spacing.page },
  viewfinder: {
    height: VIEWFINDER_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.xxl * 2,
  },
});
