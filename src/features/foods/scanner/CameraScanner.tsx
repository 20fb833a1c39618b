import { StatusBar } from 'expo-status-bar';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Viewfinder } from './Viewfinder';
import { Button, Column, IconButton, StackHeader, useBottomInset } from '../../../components';
import { t } from '../../../i18n';
import { useServices } from '../../../services/ServicesContext';
import { createThemedStyles, spacing, SummaryThemeProvider } from '../../../theme';

interface CameraScannerProps {
  hasPermission: boolean;
  isActive: boolean;
  isLoading: boolean;
  onScan: (barcode: string) => Promise<void>;
  onType: () => void;
}

export function CameraScanner({
  hasPermission,
  isActive,
  isLoading,
  onScan,
  onType,
}: CameraScannerProps) {
  const styles = useStyles();
  const { BarcodeCamera, haptics } = useServices();
  const paddingTop = Math.max(useSafeAreaInsets().top, spacing.sm);
  const paddingBottom = useBottomInset();
  const [isTorchOn, setIsTorchOn] = useState(false);
  // The camera reports several frames before `isActive` reaches it.
  const isScanningRef = useRef(false);

  async function handleScan(barcode: string) {
    if (isScanningRef.current) return;
    isScanningRef.current = true;
    haptics.play('barcodeScanned');
    await onScan(barcode);
    isScanningRef.current = false;
  }

  return (
    <View style={[styles.screen, { paddingTop, paddingBottom }]}>
      <StatusBar style="light" />
      {hasPermission && (
        <BarcodeCamera isActive={isActive} isTorchOn={isTorchOn} onScan={handleScan} />
      )}
      <SummaryThemeProvider>
        <StackHeader
          title={t('foods.scanner.title')}
          leading="close"
          headerRight={
            <IconButton
              icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
              variant={isTorchOn ? 'primary' : 'secondary'}
              accessibilityLabel={t(isTorchOn ? 'foods.scanner.torchOff' : 'foods.scanner.torchOn')}
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          }
        />
        <Viewfinder caption={t(isLoading ? 'foods.scanner.searching' : 'foods.scanner.hint')} />
        <Column style={styles.footer}>
          <Button
            variant="secondary"
            icon="keypad-outline"
            label={t('foods.scanner.type')}
            onPress={onType}
          />
        </Column>
      </SummaryThemeProvider>
    </View>
  );
}

const useStyles = createThemedStyles(({ summaryColors }) => ({
  screen: { flex: 1, backgroundColor: summaryColors.background },
  footer: { paddingHorizontal: spacing.page },
}));
