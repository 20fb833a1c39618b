import { useState } from 'react';

import { UserFactRow } from './UserFactRow';
import { UserFactSheet } from './UserFactSheet';
import { getErrorMessage, useIsOnline, useListUserFactsQuery, type UserFact } from '../../../api';
import {
  Button,
  EmptyState,
  ErrorState,
  ListGroup,
  ListSkeleton,
  StackScreen,
  Text,
} from '../../../components';
import { t } from '../../../i18n';

export function UserFactsScreen() {
  const isOnline = useIsOnline();
  const { data, error, refetch } = useListUserFactsQuery();
  const [sheet, setSheet] = useState<{ fact?: UserFact } | null>(null);
  const facts = data?.results;
  const addAction = { label: t('chat.facts.add'), onPress: () => setSheet({}) };

  function renderContent() {
    if (!facts && error) {
      return (
        <ErrorState
          title={t('chat.facts.loadError')}
          message={getErrorMessage(error)}
          isOffline={!isOnline}
          onRetry={refetch}
        />
      );
    }
    if (facts?.length === 0) {
      return (
        <EmptyState
          icon="bookmark-outline"
          title={t('chat.facts.emptyTitle')}
          message={t('chat.facts.emptyMessage')}
          action={addAction}
        />
      );
    }
    return (
      <>
        <Text color="textSecondary">{t('chat.facts.description')}</Text>
        {facts ? (
          <ListGroup>
            {facts.map((fact) => (
              <UserFactRow key={fact.id} fact={fact} onPress={() => setSheet({ fact })} />
            ))}
          </ListGroup>
        ) : (
          <ListSkeleton rowCount={3} />
        )}
      </>
    );
  }

  return (
    <StackScreen
      title={t('chat.facts.title')}
      onRefresh={refetch}
      footer={facts?.length ? <Button icon="add" {...addAction} /> : null}
    >
      {renderContent()}
      {sheet && <UserFactSheet fact={sheet.fact} onClose={() => setSheet(null)} />}
    </StackScreen>
  );
}
