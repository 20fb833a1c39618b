import { useScrollToTop } from '@react-navigation/native';
import { useDeferredValue, useRef, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { DayHeader } from './DayHeader';
import { FilterBar } from './FilterBar';
import { ImportOffer } from './ImportOffer';
import { buildListItems, type ListItem, type LogbookFilter } from './listItems';
import { LogbookRow } from './LogbookRow';
import { SyncBanner } from './SyncBanner';
import {
  Column,
  EmptyState,
  FLOATING_BUTTON_INSET,
  ListGroupItem,
  useRefreshControl,
} from '../../../components';
import { selectEntries, selectEntriesByMonth, syncEntries } from '../../../entries';
import { t } from '../../../i18n';
import type { LocalDate } from '../../../lib';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { spacing } from '../../../theme';
import { QueuedBarcodeList } from '../../foods';
import { useRecordEntryIds } from '../summary/useRecordEntryIds';

// The first page is little more than a screenful, because each search keystroke renders it.
const FIRST_PAGE_SIZE = 18;
const PAGE_SIZE = 150;
// Onboarding saves a weight, so many new users never see the empty Logbook and its offer.
const MAX_ENTRY_COUNT_FOR_IMPORT_OFFER = 5;
const NO_FILTER: LogbookFilter = { kind: 'all', query: '' };

/**
 * A paged FlatList, whose cost follows the rows on screen. FlashList does not suit it: it changes
 * its layouts during render, so it throws when a row reports its size during a deferred render.
 */
export function EntryList({ today }: { today: LocalDate }) {
  const dispatch = useAppDispatch();
  const listRef = useRef<FlatList<ListItem>>(null);
  const [filter, setFilter] = useState(NO_FILTER);
  const [itemLimit, setItemLimit] = useState(FIRST_PAGE_SIZE);
  const deferredFilter = useDeferredValue(filter);
  const entriesByMonth = useAppSelector(selectEntriesByMonth);
  const isNearlyEmpty = useAppSelector(
    (state) => selectEntries(state).length <= MAX_ENTRY_COUNT_FOR_IMPORT_OFFER,
  );
  const recordEntryIds = useRecordEntryIds();
  // SyncBanner shows a failure.
  const refreshControl = useRefreshControl(() => dispatch(syncEntries()).catch(() => undefined));
  useScrollToTop(listRef);
  const items = buildListItems(entriesByMonth, deferredFilter, itemLimit);

  function applyFilter(nextFilter: LogbookFilter) {
    setFilter(nextFilter);
    setItemLimit(FIRST_PAGE_SIZE);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function renderItem({ item }: { item: ListItem }) {
    if (item.type === 'day') {
      return <DayHeader localDate={item.key} today={today} entries={item.entries} />;
    }
    return (
      <ListGroupItem isFirst={item.isFirst} isLast={item.isLast}>
        <LogbookRow entry={item.entry} isRecord={recordEntryIds.has(item.key)} />
      </ListGroupItem>
    );
  }

  return (
    <>
      <Column gap="gap" style={styles.header}>
        <FilterBar filter={filter} onChange={applyFilter} />
        <SyncBanner />
        {items.length === 0 && (
          <EmptyState
            icon="search"
            title={t('logbook.noMatches.title')}
            message={t('logbook.noMatches.message')}
            action={{ label: t('logbook.noMatches.action'), onPress: () => applyFilter(NO_FILTER) }}
          />
        )}
      </Column>

      <FlatList
        ref={listRef}
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => item.key}
        initialNumToRender={FIRST_PAGE_SIZE}
        windowSize={7}
        ListHeaderComponent={QueuedBarcodeList}
        ListFooterComponent={isNearlyEmpty && items.length > 0 ? ImportOffer : null}
        ListFooterComponentStyle={styles.footer}
        onEndReached={() => setItemLimit(items.length + PAGE_SIZE)}
        onEndReachedThreshold={itemLimit === FIRST_PAGE_SIZE ? 0.5 : 3}
        refreshControl={refreshControl}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.content}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.page, paddingBottom: spacing.xs },
  content: { paddingHorizontal: spacing.page, paddingBottom: FLOATING_BUTTON_INSET },
  footer: { marginTop: spacing.page },
});
