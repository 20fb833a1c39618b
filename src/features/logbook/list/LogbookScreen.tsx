import { useState } from 'react';

import { EmptyLogbook } from './EmptyLogbook';
import { EntryList } from './EntryList';
import {
  FLOATING_BUTTON_INSET,
  FloatingAddButton,
  ScrollContent,
  TabScreen,
} from '../../../components';
import { selectEntries } from '../../../entries';
import { t } from '../../../i18n';
import { formatDate, useToday } from '../../../lib';
import { useAppSelector } from '../../../store/hooks';
import { QueuedBarcodeList } from '../../foods';
import { AddEntrySheet } from '../add/AddEntrySheet';

export function LogbookScreen() {
  const today = useToday();
  const hasEntries = useAppSelector((state) => selectEntries(state).length > 0);
  const [isAddSheetVisible, setIsAddSheetVisible] = useState(false);
  const openAddSheet = () => setIsAddSheetVisible(true);

  return (
    <TabScreen title={t('navigation.tabs.Logbook')} subtitle={formatDate(today, 'long')}>
      {hasEntries ? (
        <EntryList today={today} />
      ) : (
        <ScrollContent bottomInset={FLOATING_BUTTON_INSET}>
          <QueuedBarcodeList />
          <EmptyLogbook onAdd={openAddSheet} />
        </ScrollContent>
      )}
      <FloatingAddButton accessibilityLabel={t('logbook.add.title')} onPress={openAddSheet} />
      <AddEntrySheet isVisible={isAddSheetVisible} onClose={() => setIsAddSheetVisible(false)} />
    </TabScreen>
  );
}
