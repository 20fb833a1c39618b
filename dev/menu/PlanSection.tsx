import { getErrorMessage, useGetUsageQuery } from '../../src/api';
import { Field, SectionHeader, SegmentedControl } from '../../src/components';
import { devApi } from '../devApi';

const PLAN_OPTIONS = [
  { value: 'free', label: 'Free' },
  { value: 'basic', label: 'Basic' },
  { value: 'premium', label: 'Premium' },
] as const;

export function PlanSection() {
  const { data: usage } = useGetUsageQuery();
  const [setPlan, { error }] = devApi.useSetSubscriptionPlanMutation();

  return (
    <>
      <SectionHeader title="Plan" />
      <Field error={error && getErrorMessage(error)}>
        <SegmentedControl
          accessibilityLabel="Plan"
          options={PLAN_OPTIONS}
          value={usage?.plan ?? 'free'}
          onChange={setPlan}
        />
      </Field>
    </>
  );
}
