import type { StepProps } from './onboardingSchema';
import { Column, FormNumberField } from '../../components';
import { t } from '../../i18n';

const TARGET_FIELDS = [
  { name: 'kcal', icon: 'flame-outline', unit: 'kcal' },
  { name: 'proteinG', icon: 'restaurant-outline', unit: 'g' },
  { name: 'workoutsPerWeek', icon: 'barbell-outline', inputMode: 'numeric' },
] as const;

export function TargetsStep({ control }: StepProps) {
  return (
    <Column gap="page">
      {TARGET_FIELDS.map((field) => (
        <FormNumberField
          key={field.name}
          {...field}
          control={control}
          label={t(`onboarding.targets.${field.name}`)}
          placeholder={t('onboarding.optional')}
        />
      ))}
    </Column>
  );
}
