import { Button, StyleSheet, View } from 'react-native';

import type { BarcodeCameraProps } from '../../src/services/BarcodeCamera';

const SAMPLE_PRODUCTS = [
  { name: 'Oat bar', barcode: '5000000000017' },
  { name: 'Greek yogurt', barcode: '689544083016' },
  { name: 'Baked beans', barcode: '5000157024671' },
  { name: 'Nutella', barcode: '3017620422003' },
  { name: 'Unknown product', barcode: '2000000000008' },
];

export function FakeBarcodeCamera({ isActive, onScan }: BarcodeCameraProps) {
  return (
    <View style={[StyleSheet.absoluteFill, { justifyContent: 'center' }]}>
      {isActive &&
        SAMPLE_PRODUCTS.map(({ name, barcode }) => (
          <Button key={barcode} title={`Scan ${name}`} onPress={() => onScan(barcode)} />
        ))}
    </View>
  );
}
