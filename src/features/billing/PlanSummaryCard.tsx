import { formatByteCount } from './formatting';
import { useCheckout } from './useCheckout';
import { useTodayUsage } from './useTodayUsage';
import { useGetCurrentPlanQuery, useGetUsageQuery, type Usage } from '../../api';
import {
  Button,
  Column,
  ProgressBar,
  Row,
  Skeleton,
  SkeletonGroup,
  SummaryCard,
  Text,
  TextButton,
  useIsNarrowWindow,
} from '../../components';
import { t } from '../../i18n';
import { formatDate, formatNumber, toLocalDate } from '../../lib';

function UsageMeter({ label, text, progress }: { label: string; text: string; progress: number }) {
  return (
    <Column gap="xs">
      <Row justify="space-between">
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
        <Text variant="captionStrong">{text}</Text>
      </Row>
      <ProgressBar progress={progress} accessibilityLabel={label} />
    </Column>
  );
}

function UsageMeters({ usage: { flashMessages, uploadBytes, limits } }: { usage: Usage }) {
  return (
    <>
      <UsageMeter
        label={t('billing.summary.messages')}
        text={t('billing.summary.messageCount', {
          used: formatNumber(flashMessages),
          limit: formatNumber(limits.messages),
        })}
        progress={flashMessages / limits.messages}
      />
      <UsageMeter
        label={t('billing.summary.uploads')}
        text={t('billing.summary.uploadSize', {
          used: formatByteCount(uploadBytes),
          limit: formatByteCount(limits.uploadBytes),
        })}
        progress={uploadBytes / limits.uploadBytes}
      />
    </>
  );
}

function UsagePlaceholder() {
  const { isError, refetch } = useGetUsageQuery();
  if (isError) {
    return (
      <Row justify="space-between">
        <Text color="textSecondary">{t('billing.summary.loadError')}</Text>
        <TextButton label={t('common.retry')} onPress={refetch} />
      </Row>
    );
  }
  return (
    <SkeletonGroup>
      <Skeleton height={29} />
      <Skeleton height={29} />
    </SkeletonGroup>
  );
}

export function PlanSummaryCard({ plan }: { plan: Usage['plan'] }) {
  const usage = useTodayUsage();
  const subscription = useGetCurrentPlanQuery().data?.subscription;
  const { openCheckout, isCheckoutOpen } = useCheckout();
  const Header = useIsNarrowWindow() ? Column : Row;

  return (
    <SummaryCard gap="md">
      <Header justify="space-between" gap="gap">
        <Column>
          <Text variant="overline" color="textSecondary">
            {t('billing.summary.title')}
          </Text>
          <Text variant="heading">{t(`billing.plans.${plan}`)}</Text>
        </Column>
        <Button
          size="small"
          label={t('billing.summary.manage')}
          isLoading={isCheckoutOpen}
          onPress={openCheckout}
        />
      </Header>
      {usage ? <UsageMeters usage={usage} /> : <UsagePlaceholder />}
      {subscription && (
        <Text variant="caption" color="textSecondary">
          {t(subscription.isRenewing ? 'billing.summary.renews' : 'billing.summary.ends', {
            date: formatDate(toLocalDate(subscription.periodEndsAt), 'shortWithYear'),
          })}
        </Text>
      )}
    </SummaryCard>
  );
}
