import { useNavigation } from '@react-navigation/native';

import { ListGroup, ListRow } from '../../../components';
import { t } from '../../../i18n';

export function ImportOffer() {
  const navigation = useNavigation();
  return (
    <ListGroup>
      <ListRow
        icon="download-outline"
        title={t('logbook.empty.importTitle')}
        subtitle={t('logbook.empty.importMessage')}
        hasChevron
        onPress={() => navigation.navigate('Import')}
      />
    </ListGroup>
  );
}
