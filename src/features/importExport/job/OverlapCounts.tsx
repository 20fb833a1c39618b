import type { ImportJob } from '../../../api';
import { ListGroup, ListRow } from '../../../components';
import { t } from '../../../i18n';
import { formatNumber } from '../../../lib';

/** How many of the file's entries the logbook already has, unchanged or in an older version. */
export function OverlapCounts({ job }: { job: ImportJob }) {
  const rows = [
    { name: 'duplicates', icon: 'copy-outline', count: job.duplicateCount } as const,
    { name: 'replaced', icon: 'sync-outline', count: job.replacedCount } as const,
  ].filter(({ count }) => count > 0);
  if (rows.length === 0) return null;

  return (
    <ListGroup>
      {rows.map(({ name, icon, count }) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`importExport.${name}.title`)}
          subtitle={t(`importExport.${name}.message`)}
          value={formatNumber(count)}
        />
      ))}
    </ListGroup>
  );
}
