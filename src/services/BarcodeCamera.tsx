import { type BarcodeSettings, CameraView } from 'expo-camera';
import type { ComponentType } from 'react';
import { StyleSheet } from 'react-native';

export interface BarcodeCameraProps {
  /** While `false`, the preview stays on and no barcode is reported. */
  isActive: boolean;
  isTorchOn: boolean;
  /** Called for each frame that holds a barcode, so repeatedly for the same one. */
  onScan: (barcode: string) => void;
}

/** A camera preview that fills its parent. */
export type BarcodeCameraComponent = ComponentType<BarcodeCameraProps>;

const SCANNER_SETTINGS: BarcodeSettings = { barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e'] };

export function BarcodeCamera({ isActive, isTorchOn, onScan }: BarcodeCameraProps) {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={isActive ? ({ data }) => onScan(data) : undefined}
    />
  );
}
