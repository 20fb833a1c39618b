import { type RefObject, useEffect, useEffectEvent } from 'react';
import type { FlatList } from 'react-native';

import type { ThreadItem } from './threadItems';
import { durationsMs } from '../../../theme';

/** Scrolls to a message that the user sends, and to the start of a new reply that does not fit. */
export function useAutoScroll(
  listRef: RefObject<FlatList<ThreadItem> | null>,
  newItem: ThreadItem | undefined,
  isScrolledBack: boolean,
): void {
  const sentKey = newItem?.type === 'queued' ? newItem.key : undefined;
  const isFinishedReply = newItem?.type === 'coach' && newItem.message.status === 'done';
  const replyKey = isFinishedReply ? newItem.key : undefined;

  const showReplyStart = useEffectEvent(() => {
    // In an inverted list, position 1 is the top of the viewport.
    if (!isScrolledBack) listRef.current?.scrollToIndex({ index: 0, viewPosition: 1 });
  });

  useEffect(() => {
    // A reply that arrived during an animated scroll would be left below the viewport.
    if (sentKey) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [listRef, sentKey]);

  useEffect(() => {
    if (!replyKey) return;
    // By then the reply has been measured, and the summary above it has finished collapsing.
    const timer = setTimeout(() => showReplyStart(), durationsMs.medium + durationsMs.short);
    return () => clearTimeout(timer);
  }, [replyKey]);
}
