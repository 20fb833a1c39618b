import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { buildLookupEntry, buildUnknownProductMeal } from './barcodeLookups';
import { IconButton, ListGroup, ListRow } from '../../../components';
import { type BarcodeLookup, barcodeLookupRemoved, selectBarcodeLookups } from '../../../entries';
import { t } from '../../../i18n';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { spacing } from '../../../theme';

function QueuedBarcodeRow({ lookup }: { lookup: BarcodeLookup }) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { barcode } = lookup;
  const isUnknown = lookup.status === 'notFound';

  function openForm() {
    const draft = buildLookupEntry(lookup, buildUnknownProductMeal(barcode));
    navigation.navigate('EntryEditor', { draft });
  }

  return (
    <ListRow
      icon={isUnknown ? 'create-outline' : 'cloud-offline-outline'}
      title={t('foods.queued.title', { barcode })}
      subtitle={t(isUnknown ? 'foods.queued.notFound' : 'foods.scanner.offline')}
      onPress={isUnknown ? openForm : undefined}
      control={
        <IconButton
          icon="close"
          variant="plain"
          color="textSecondary"
          accessibilityLabel={t('foods.queued.discard', { barcode })}
          onPress={() => dispatch(barcodeLookupRemoved(lookup.id))}
        />
      }
    />
  );
}

/** The scans that wait for a connection, or for the user to enter an unknown product. */
export function QueuedBarcodeList() {
  const lookups = useAppSelector(selectBarcodeLookups);
  if (lookups.length === 0) return null;
  return (
    <View style={styles.list}>
      <ListGroup>
        {lookups.map((lookup) => (
          <QueuedBarcodeRow key={lookup.id} lookup={lookup} />
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({ list: { paddingTop: spacing.sm } });
