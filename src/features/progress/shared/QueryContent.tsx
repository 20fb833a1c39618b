import type { ReactNode } from 'react';

import { useIsOnline } from '../../../api';
import { Banner, ErrorState } from '../../../components';
import { t } from '../../../i18n';
import { formatPastDate, formatTime, toLocalDate, useToday } from '../../../lib';

interface Query<Data> {
  data?: Data;
  currentData?: Data;
  isError: boolean;
  fulfilledTimeStamp?: number;
  refetch: () => unknown;
}

interface QueryPlaceholderProps<Data> {
  query: Query<Data>;
  skeleton: ReactNode;
  errorTitle: string;
}

interface QueryContentProps<Data> extends QueryPlaceholderProps<Data> {
  children: (data: Data) => ReactNode;
}

/** The skeleton or the error of a query that has no data. */
export function QueryPlaceholder({ query, skeleton, errorTitle }: QueryPlaceholderProps<unknown>) {
  const isOnline = useIsOnline();
  if (!query.isError) return skeleton;
  return (
    <ErrorState
      title={errorTitle}
      message={t('progress.loadError.message')}
      isOffline={!isOnline}
      onRetry={query.refetch}
    />
  );
}

/** Renders a query's data, even when stale. Without any, it renders the skeleton or the error. */
export function QueryContent<Data>({ children, ...placeholderProps }: QueryContentProps<Data>) {
  const { query } = placeholderProps;
  // While new arguments load, `data` is the previous result, which avoids a flash of skeleton.
  const data = query.currentData ?? (query.isError ? undefined : query.data);
  return data === undefined ? <QueryPlaceholder {...placeholderProps} /> : children(data);
}

/** Gives the age of a query's data while it cannot be refreshed. */
export function StaleDataBanner({ query }: { query: Query<unknown> }) {
  const isOnline = useIsOnline();
  const today = useToday();
  if (!query.fulfilledTimeStamp || (isOnline && !query.isError)) return null;

  const date = toLocalDate(query.fulfilledTimeStamp);
  return (
    <Banner
      tone="neutral"
      icon="cloud-offline-outline"
      title={t(isOnline ? 'progress.stale.failed' : 'common.offline.title')}
      message={t(date === today ? 'progress.stale.updatedToday' : 'progress.stale.updatedEarlier', {
        date: formatPastDate(date),
        time: formatTime(query.fulfilledTimeStamp),
      })}
      action={isOnline ? { label: t('common.retry'), onPress: query.refetch } : undefined}
    />
  );
}
