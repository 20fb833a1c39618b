import type { ImportJob } from '../../../api';
import { ListGroup, ListRow, SectionHeader } from '../../../components';
import { t } from '../../../i18n';
import { formatDate, joinDetails } from '../../../lib';
import { describeEntry } from '../../logbook';

/** Weights show in `job.units`, not in the profile's, so that they match the file's figures. */
export function SampleEntries({ job }: { job: ImportJob }) {
  if (job.samples.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('importExport.preview.samples')} />
      <ListGroup>
        {job.samples.map((entry) => {
          const { detail, ...summary } = describeEntry(entry, job.units);
          const subtitle = joinDetails(formatDate(entry.localDate, 'shortWithYear'), detail);
          return <ListRow key={entry.id} {...summary} subtitle={subtitle} />;
        })}
      </ListGroup>
    </>
  );
}
