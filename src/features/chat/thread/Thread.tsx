import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { FlatList, type NativeScrollEvent, View } from 'react-native';

import { CoachMessage } from './CoachMessage';
import { DayLabel } from './DayLabel';
import { selectThreadItems, type ThreadItem } from './threadItems';
import { ThreadSkeleton } from './ThreadSkeleton';
import { useAutoScroll } from './useAutoScroll';
import { useLinkedMessage } from './useLinkedMessage';
import { DeliveredUserMessage, QueuedUserMessage } from './UserMessage';
import { useLazyListMessagesQuery } from '../../../api';
import { Column, IconButton, RiseIn, TextButton } from '../../../components';
import { t } from '../../../i18n';
import { useAppSelector } from '../../../store/hooks';
import { createThemedStyles, radius, spacing } from '../../../theme';
import { selectHasEarlierMessages, selectMessages } from '../state/threadSlice';

/** Two turns with their cards fill the screen, and the launch waits for their render. */
const INITIAL_ITEM_COUNT = 4;
const SCROLLED_BACK_OFFSET = 48;
/** With less overflow, the thread would fit once the summary collapsed, and would spring back. */
const MIN_OVERFLOW = 240;

interface ThreadProps {
  isScrolledBack: boolean;
  onScrolledBackChange: (isScrolledBack: boolean) => void;
}

/** An inverted list, so that the latest message stays in place as the keyboard resizes it. */
export function Thread({ isScrolledBack, onScrolledBackChange }: ThreadProps) {
  const styles = useStyles();
  const listRef = useRef<FlatList<ThreadItem>>(null);
  const items = useAppSelector(selectThreadItems);
  const messages = useAppSelector(selectMessages);
  const hasEarlierMessages = useAppSelector(selectHasEarlierMessages);
  const [isJumpButtonVisible, setIsJumpButtonVisible] = useState(false);
  const [initialSequence] = useState(messages[0]?.sequence ?? 0);
  const [fetchPage, { isError, isFetching }] = useLazyListMessagesQuery({ refetchOnFocus: false });
  const isNew = (item: ThreadItem) =>
    item.type === 'queued' || item.message.sequence > initialSequence;

  useScrollToTop(listRef);
  useAutoScroll(listRef, items.find(isNew), isScrolledBack);
  useLinkedMessage(listRef, items);

  function loadEarlierMessages() {
    if (hasEarlierMessages) void fetchPage({ before: messages.at(-1)?.sequence });
  }

  function handleScroll({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent) {
    // Within one viewport of the end, the button would cover the reply that is being read.
    setIsJumpButtonVisible(contentOffset.y > layoutMeasurement.height);
    const overflow = contentSize.height - layoutMeasurement.height;
    if (contentOffset.y < SCROLLED_BACK_OFFSET) onScrolledBackChange(false);
    else if (overflow > MIN_OVERFLOW) onScrolledBackChange(true);
  }

  function renderItem({ item, index }: { item: ThreadItem; index: number }) {
    return (
      <Column gap="gap" style={styles.item}>
        <DayLabel
          time={item.message.createdAt}
          previousTime={items[index + 1]?.message.createdAt}
        />
        {item.type === 'queued' && (
          <QueuedUserMessage message={item.message} isLatest={index === 0} />
        )}
        {item.type === 'user' && <DeliveredUserMessage message={item.message} />}
        {item.type === 'coach' && (
          <CoachMessage message={item.message} isLatest={index === 0} isNew={isNew(item)} />
        )}
      </Column>
    );
  }

  function renderEarlierMessagesRow() {
    if (!hasEarlierMessages) return null;
    if (!isError || isFetching) return <ThreadSkeleton />;
    return <TextButton label={t('chat.thread.loadEarlier')} onPress={loadEarlierMessages} />;
  }

  return (
    <View style={styles.container}>
      <FlatList
        ref={listRef}
        inverted
        data={items}
        renderItem={renderItem}
        initialNumToRender={INITIAL_ITEM_COUNT}
        ListFooterComponent={renderEarlierMessagesRow()}
        onEndReached={isError ? undefined : loadEarlierMessages}
        onScroll={({ nativeEvent }) => handleScroll(nativeEvent)}
        onScrollToIndexFailed={({ averageItemLength, index }) =>
          listRef.current?.scrollToOffset({ offset: averageItemLength * index })
        }
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.content}
      />
      {isJumpButtonVisible && (
        <RiseIn style={styles.jumpButton}>
          <IconButton
            icon="arrow-down"
            accessibilityLabel={t('chat.thread.jumpToLatest')}
            onPress={() => listRef.current?.scrollToOffset({ offset: 0 })}
          />
        </RiseIn>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'flex-end', paddingHorizontal: spacing.page },
  item: { paddingBottom: spacing.md },
  jumpButton: {
    position: 'absolute',
    bottom: spacing.gap,
    alignSelf: 'center',
    borderRadius: radius.full,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
}));
