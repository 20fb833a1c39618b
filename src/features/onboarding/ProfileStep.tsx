import { useController } from 'react-hook-form';

import type { StepProps } from './onboardingSchema';
import { MAX_NAME_LENGTH } from './onboardingSchema';
import {
  Column,
  Field,
  FormNumberField,
  FormTextField,
  Row,
  SegmentedControl,
  useIsVeryNarrowWindow,
} from '../../components';
import { t } from '../../i18n';

const UNIT_OPTIONS = [
  { value: 'kg', label: t('onboarding.profile.kg') },
  { value: 'lb', label: t('onboarding.profile.lb') },
] as const;

export function ProfileStep({ control }: StepProps) {
  const { value: units, onChange: onUnitsChange } = useController({ control, name: 'units' }).field;
  const isStacked = useIsVeryNarrowWindow();
  const WeightFields = isStacked ? Column : Row;
  return (
    <Column gap="page">
      <FormTextField
        control={control}
        name="displayName"
        label={t('onboarding.profile.displayName')}
        placeholder={t('onboarding.optional')}
        icon="person-outline"
        autoComplete="given-name"
        autoCapitalize="words"
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="done"
      />
      <Field label={t('onboarding.profile.units')}>
        <SegmentedControl
          accessibilityLabel={t('onboarding.profile.units')}
          options={UNIT_OPTIONS}
          value={units}
          onChange={onUnitsChange}
        />
      </Field>
      <WeightFields gap="gap" align="stretch">
        {(['currentWeight', 'targetWeight'] as const).map((name) => (
          <FormNumberField
            key={name}
            control={control}
            name={name}
            label={t(`onboarding.profile.${name}`)}
            placeholder={t('onboarding.optional')}
            unit={units}
            fill={!isStacked}
          />
        ))}
      </WeightFields>
    </Column>
  );
}
