import { ImportCard } from './ImportCard';
import type { ImportJob } from '../../../api';
import {
  Banner,
  Card,
  MetricValue,
  ProgressBar,
  Row,
  StackScreen,
  Text,
} from '../../../components';
import { t } from '../../../i18n';
import { formatNumber } from '../../../lib';

export function ImportProgress({ job, isStale }: { job: ImportJob; isStale: boolean }) {
  const title = t(`importExport.progress.${job.status === 'undoing' ? 'undoing' : 'running'}`);
  return (
    <StackScreen title={t('importExport.title')}>
      <ImportCard job={job} />
      <Card gap="md">
        <Row>
          <Text fill variant="bodyStrong" role="heading">
            {title}
          </Text>
          <MetricValue value={formatNumber(job.progress * 100, 0)} unit="%" />
        </Row>
        <ProgressBar progress={job.progress} accessibilityLabel={title} />
        <Text variant="caption" color="textSecondary">
          {t('importExport.progress.message')}
        </Text>
      </Card>
      {isStale && (
        <Banner
          tone="neutral"
          icon="cloud-offline-outline"
          title={t('importExport.progress.stale')}
        />
      )}
    </StackScreen>
  );
}
