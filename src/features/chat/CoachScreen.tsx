import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';

import { Composer } from './composer/Composer';
import { useLinkedDraft } from './composer/useLinkedDraft';
import { selectIsThreadLoaded } from './state/threadSlice';
import { EmptyThread } from './thread/EmptyThread';
import { Thread } from './thread/Thread';
import { selectThreadItems } from './thread/threadItems';
import { ThreadSkeleton } from './thread/ThreadSkeleton';
import { TodaySummary } from './today/TodaySummary';
import { useRecentReply } from './useRecentReply';
import { getErrorMessage, useIsOnline, useListMessagesQuery } from '../../api';
import { ErrorState, ScrollContent, TabScreen } from '../../components';
import { selectEntriesOnDate } from '../../entries';
import { t } from '../../i18n';
import { formatDate, formatNumber, useToday } from '../../lib';
import { useAppSelector } from '../../store/hooks';
import { useTodayUsage } from '../billing';

export function CoachScreen() {
  const today = useToday();
  const isOnline = useIsOnline();
  const usage = useTodayUsage();
  const { error, refetch } = useListMessagesQuery({});
  const isLoaded = useAppSelector(selectIsThreadLoaded);
  const hasMessages = useAppSelector((state) => selectThreadItems(state).length > 0);
  // Onboarding saves a weight, which must not push the empty thread's examples down.
  const hasEntryToday = useAppSelector((state) =>
    selectEntriesOnDate(state, today).some(({ kind }) => kind !== 'weight'),
  );
  const endsWithChart = useRecentReply()?.cards.some(({ type }) => type === 'chart') ?? false;
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const [isScrolledBack, setIsScrolledBack] = useState(false);
  useLinkedDraft();

  const subtitle = usage
    ? t('chat.usage', {
        used: formatNumber(usage.flashMessages),
        limit: formatNumber(usage.limits.messages),
      })
    : formatDate(today, 'long');

  function renderPlaceholder() {
    if (isLoaded) return <EmptyThread />;
    if (!error) return <ThreadSkeleton />;
    return (
      <ErrorState
        title={t('chat.thread.loadError')}
        message={getErrorMessage(error)}
        isOffline={!isOnline}
        onRetry={refetch}
      />
    );
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <TabScreen title={t('chat.title')} subtitle={subtitle}>
        {(hasMessages || hasEntryToday) && (
          <TodaySummary isCollapsed={isKeyboardVisible || isScrolledBack || endsWithChart} />
        )}
        {hasMessages ? (
          <Thread isScrolledBack={isScrolledBack} onScrolledBackChange={setIsScrolledBack} />
        ) : (
          <ScrollContent>{renderPlaceholder()}</ScrollContent>
        )}
        <Composer
          isAtLimit={usage !== undefined && usage.flashMessages >= usage.limits.messages}
          hasMessages={hasMessages}
        />
      </TabScreen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
