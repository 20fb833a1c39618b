import { describeLimits, listBenefits } from './benefits';
import { formatPrice } from './formatting';
import type { SubscriptionPlan } from '../../api';
import { Badge, Card, Icon, Row, Spacer, SummaryCard, Text, Touchable } from '../../components';
import { t } from '../../i18n';

interface PlanOptionProps {
  plan: SubscriptionPlan;
  isCurrent: boolean;
  isSelected: boolean;
  onPress: () => void;
}

function PlanHeader({ plan, isCurrent, isSelected }: Omit<PlanOptionProps, 'onPress'>) {
  return (
    <Row>
      <Row fill wrap gap="sm">
        <Text variant={isSelected ? 'heading' : 'subheading'}>
          {t(`billing.plans.${plan.key}`)}
        </Text>
        <Spacer />
        {isCurrent && <Badge label={t('billing.upgrade.currentPlan')} />}
        {!isCurrent && plan.monthlyPrice && (
          <Text variant="caption" color="textSecondary">
            <Text variant="subheading">{formatPrice(plan.monthlyPrice)}</Text>{' '}
            {t('billing.upgrade.perMonth')}
          </Text>
        )}
      </Row>
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={isSelected ? 'brandText' : 'textSecondary'}
      />
    </Row>
  );
}

/** A radio button that expands to the plan's benefits while it is selected. */
export function PlanOption({ onPress, ...headerProps }: PlanOptionProps) {
  const { plan, isSelected } = headerProps;
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress}>
      {isSelected ? (
        <SummaryCard gap="card">
          <PlanHeader {...headerProps} />
          {listBenefits(plan).map(({ icon, text }) => (
            <Row key={icon} gap="md">
              <Icon name={icon} />
              <Text variant="bodyMedium">{text}</Text>
            </Row>
          ))}
        </SummaryCard>
      ) : (
        <Card gap="xxs">
          <PlanHeader {...headerProps} />
          <Text variant="caption" color="textSecondary">
            {describeLimits(plan)}
          </Text>
        </Card>
      )}
    </Touchable>
  );
}
