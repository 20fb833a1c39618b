import { useRoute } from '@react-navigation/native';
import { type RefObject, useEffect, useEffectEvent } from 'react';
import type { FlatList } from 'react-native';

import type { ThreadItem } from './threadItems';
import type { ScreenProps } from '../../../navigation/types';
import { durationsMs } from '../../../theme';

/** Scrolls to the message that a link or notification opened, once the thread has it. */
export function useLinkedMessage(
  listRef: RefObject<FlatList<ThreadItem> | null>,
  items: ThreadItem[],
): void {
  const { params } = useRoute<ScreenProps<'Coach'>['route']>();
  const index = items.findIndex(({ message }) => message.id === params?.messageId);
  const isLoaded = index !== -1;

  const showMessage = useEffectEvent(() =>
    listRef.current?.scrollToIndex({ index, viewPosition: 1 }),
  );

  useEffect(() => {
    if (!isLoaded) return;
    const timer = setTimeout(() => showMessage(), durationsMs.long);
    return () => clearTimeout(timer);
  }, [isLoaded, params]);
}
