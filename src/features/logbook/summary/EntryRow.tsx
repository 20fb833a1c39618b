import type { ComponentProps } from 'react';

import { useEntrySummary } from './useEntrySummary';
import { Icon, ListRow } from '../../../components';
import type { Entry } from '../../../entries';
import { joinDetails } from '../../../lib';

interface EntryRowProps extends Partial<ComponentProps<typeof ListRow>> {
  entry: Entry;
  /** Follows the subtitle, such as the entry's time or date. */
  subtitleSuffix?: string;
}

/** An entry as a ListRow. Any ListRow prop replaces the entry's own value for it. */
export function EntryRow({ entry, title, subtitle, subtitleSuffix, ...rowProps }: EntryRowProps) {
  const { detail, ...summary } = useEntrySummary(entry);
  const habitIcon = entry.kind === 'habit' && (
    <Icon
      name={entry.habit.done ? 'checkmark-circle' : 'close-circle-outline'}
      color={entry.habit.done ? 'success' : 'textSecondary'}
      size={26}
    />
  );

  return (
    <ListRow
      {...summary}
      title={title ?? summary.title}
      subtitle={joinDetails(subtitle ?? detail, subtitleSuffix)}
      trailing={habitIcon}
      {...rowProps}
    />
  );
}
