import { useNavigation } from '@react-navigation/native';

import { KindTile } from './KindTile';
import { type Action, ListGroup, ListRow, Row, Sheet } from '../../../components';
import type { EntryKind } from '../../../entries';
import { t } from '../../../i18n';
import { usePermission } from '../../../services/usePermission';
import { RecentMealList } from '../../foods';
import { ENTRY_KINDS } from '../summary/formatting';

interface AddEntrySheetProps {
  isVisible: boolean;
  onClose: () => void;
  /** More rows, after the barcode rows. Choosing one closes the sheet. */
  extraOptions?: readonly Action[];
}

export function AddEntrySheet({ isVisible, onClose, extraOptions = [] }: AddEntrySheetProps) {
  const navigation = useNavigation();
  const isCameraDenied = usePermission('camera').status === 'denied';

  const scanOption: Action = {
    label: t('logbook.add.scanBarcode'),
    icon: 'barcode-outline',
    onPress: () => navigation.navigate('BarcodeScanner'),
  };
  const typeOption: Action = {
    label: t('logbook.add.typeBarcode'),
    icon: 'keypad-outline',
    onPress: () => navigation.navigate('BarcodeScanner', { mode: 'typed' }),
  };
  const options = [...(isCameraDenied ? [] : [scanOption]), typeOption, ...extraOptions];

  function openEditor(kind: EntryKind) {
    onClose();
    if (kind === 'meal') navigation.navigate('AddMeal');
    else navigation.navigate('EntryEditor', { kind });
  }

  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={t('logbook.add.title')}>
      <Row wrap align="stretch">
        {ENTRY_KINDS.map((kind) => (
          <KindTile key={kind} kind={kind} onPress={() => openEditor(kind)} />
        ))}
      </Row>
      <ListGroup>
        {options.map(({ label, icon, onPress }) => (
          <ListRow
            key={label}
            variant="menu"
            title={label}
            icon={icon}
            hasChevron
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </ListGroup>
      <RecentMealList limit={3} onLogged={onClose} />
    </Sheet>
  );
}
