import { useState } from 'react';

import { formatPrice } from './formatting';
import { PlanOption } from './PlanOption';
import { PromoCodeField } from './PromoCodeField';
import { useCheckout } from './useCheckout';
import { usePromoCode } from './usePromoCode';
import {
  type CheckoutSelectionRequest,
  getErrorMessage,
  type PromoCode,
  type SubscriptionPlan,
  useGetCurrentPlanQuery,
  useListSubscriptionPlansQuery,
} from '../../api';
import {
  Button,
  Card,
  Column,
  ErrorState,
  Headline,
  Skeleton,
  SkeletonGroup,
  StackScreen,
  SummaryCard,
  Text,
} from '../../components';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';

const SKELETON_LINE_WIDTHS = ['64%', '58%', '76%', '46%', '54%'] as const;

type PaidPlan = SubscriptionPlan & { key: NonNullable<CheckoutSelectionRequest['plan']> };

function isPaidPlan(plan: SubscriptionPlan): plan is PaidPlan {
  return plan.key !== 'free';
}

function buildFootnote(plan?: SubscriptionPlan, promoCode?: PromoCode): string {
  // A 100% code grants a month that does not renew.
  if (!plan?.monthlyPrice || !promoCode || promoCode.percentOff === 100) {
    return t('billing.upgrade.footnote');
  }
  return t('billing.upgrade.discountFootnote', {
    firstPrice: formatPrice(plan.monthlyPrice, promoCode.percentOff),
    price: formatPrice(plan.monthlyPrice),
  });
}

export function UpgradeScreen({ navigation, route }: ScreenProps<'Upgrade'>) {
  const { reason } = route.params;
  const { data: planPage, error, refetch } = useListSubscriptionPlansQuery();
  const { data: currentPlan } = useGetCurrentPlanQuery();
  const { openCheckout, isCheckoutOpen } = useCheckout(() => {
    if (navigation.isFocused()) navigation.goBack();
  });
  const promoInput = usePromoCode();
  const [selectedKey, setSelectedKey] = useState<PaidPlan['key']>(
    reason === 'analysis' ? 'basic' : 'premium',
  );

  const paidPlans = planPage?.results.filter(isPaidPlan).reverse();
  const selectedPlan = paidPlans?.find(({ key }) => key === selectedKey);
  const isSubscriber = currentPlan?.subscription?.isPurchased;

  async function continueToCheckout() {
    const result = await promoInput.applyCode();
    if (!result.error) await openCheckout({ plan: selectedKey, promoCode: result.promoCode?.code });
  }

  const footer = (
    <>
      <Button
        label={t(isSubscriber ? 'billing.summary.manage' : 'billing.upgrade.submit')}
        isLoading={isCheckoutOpen || promoInput.isApplying}
        onPress={continueToCheckout}
      />
      <Text variant="caption" color="textSecondary" align="center">
        {buildFootnote(selectedPlan, promoInput.promoCode)}
      </Text>
    </>
  );

  return (
    <StackScreen leading="close" footer={paidPlans && footer}>
      <Column gap="lg">
        <Headline
          text={t(`billing.reasons.${reason}.headline`)}
          accentText={t(`billing.reasons.${reason}.headlineAccent`)}
          description={t(`billing.reasons.${reason}.description`)}
        />
        {paidPlans ? (
          <Column gap="gap" role="radiogroup">
            {paidPlans.map((plan) => (
              <PlanOption
                key={plan.key}
                plan={plan}
                isCurrent={plan.key === currentPlan?.plan}
                isSelected={plan === selectedPlan}
                onPress={() => setSelectedKey(plan.key)}
              />
            ))}
          </Column>
        ) : (
          <PlansPlaceholder error={error} onRetry={refetch} />
        )}
        {paidPlans && !isSubscriber && <PromoCodeField input={promoInput} />}
      </Column>
    </StackScreen>
  );
}

function PlansPlaceholder({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  if (error) {
    const title = t('billing.upgrade.loadError');
    return <ErrorState title={title} message={getErrorMessage(error)} onRetry={onRetry} />;
  }
  return (
    <SkeletonGroup>
      <SummaryCard gap="page">
        <Skeleton width="36%" height={26} />
        {SKELETON_LINE_WIDTHS.map((width) => (
          <Skeleton key={width} width={width} height={15} />
        ))}
      </SummaryCard>
      <Card gap="gap">
        <Skeleton width="24%" height={20} />
        <Skeleton width="60%" />
      </Card>
    </SkeletonGroup>
  );
}
