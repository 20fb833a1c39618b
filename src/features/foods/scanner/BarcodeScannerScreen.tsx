import { useEffect, useState } from 'react';

import { CameraScanner } from './CameraScanner';
import { TypedBarcodeForm } from './TypedBarcodeForm';
import { useBarcodeLookup } from './useBarcodeLookup';
import { Banner, Button, Sheet } from '../../../components';
import type { MealItem } from '../../../entries';
import { t } from '../../../i18n';
import type { ScreenProps } from '../../../navigation/types';
import { useServices } from '../../../services/ServicesContext';
import { usePermission } from '../../../services/usePermission';
import { FoodSheet } from '../amount/FoodSheet';
import { buildMeal, buildMealEntry } from '../meals/meals';
import { convertToGrams, getUsualPortion } from '../meals/portions';
import { useLogMeal } from '../meals/useLogMeal';

export function BarcodeScannerScreen({ navigation, route }: ScreenProps<'BarcodeScanner'>) {
  const { permissions } = useServices();
  const permissionStatus = usePermission('camera').status;
  const logMeal = useLogMeal('barcode');
  const { state, lookUpBarcode, dismissResult } = useBarcodeLookup();
  const [isTyping, setIsTyping] = useState(route.params?.mode === 'typed');
  const isCameraDenied = permissionStatus === 'denied';

  useEffect(() => {
    if (!isTyping) void permissions.request('camera');
  }, [isTyping, permissions]);

  function closeScanner() {
    dismissResult();
    navigation.goBack();
  }

  function logItem(item: MealItem) {
    void logMeal(buildMeal([item]));
    closeScanner();
  }

  function editItem(item: MealItem) {
    dismissResult();
    navigation.replace('EntryEditor', { draft: buildMealEntry(buildMeal([item]), 'barcode') });
  }

  return (
    <>
      {isTyping || isCameraDenied ? (
        <TypedBarcodeForm
          isCameraDenied={isCameraDenied}
          isLoading={state.status === 'loading'}
          onSubmit={lookUpBarcode}
          onUseCamera={() => setIsTyping(false)}
        />
      ) : (
        <CameraScanner
          hasPermission={permissionStatus === 'granted'}
          isActive={state.status === 'idle'}
          isLoading={state.status === 'loading'}
          onScan={lookUpBarcode}
          onType={() => setIsTyping(true)}
        />
      )}
      {state.status === 'found' && (
        <FoodSheet
          food={state.product}
          initialPortion={convertToGrams(getUsualPortion(state.product))}
          action="log"
          onSubmit={logItem}
          onEdit={editItem}
          onClose={dismissResult}
        />
      )}
      {state.status === 'queued' && (
        <Sheet
          isVisible
          onClose={dismissResult}
          title={t('foods.queued.title', { barcode: state.barcode })}
          footer={<Button label={t('common.done')} onPress={closeScanner} />}
        >
          <Banner
            icon="cloud-offline-outline"
            title={t('foods.scanner.offline')}
            message={t('foods.scanner.offlineDetail')}
          />
        </Sheet>
      )}
    </>
  );
}
