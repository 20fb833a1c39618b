import { useController } from 'react-hook-form';

import type { StepProps } from './onboardingSchema';
import { GOAL_TYPES } from './onboardingSchema';
import { Column, Field, OptionCard } from '../../components';
import { t } from '../../i18n';

export const GOAL_ICONS = {
  build_muscle: 'body-outline',
  lose_fat: 'flame-outline',
  strength: 'barbell',
  health: 'heart-outline',
} as const;

export function GoalStep({ control }: StepProps) {
  const { field, fieldState } = useController({ control, name: 'goalType' });
  return (
    <Field error={fieldState.error?.message}>
      <Column gap="gap" role="radiogroup">
        {GOAL_TYPES.map((goalType) => (
          <OptionCard
            key={goalType}
            icon={GOAL_ICONS[goalType]}
            title={t(`onboarding.goalTypes.${goalType}.title`)}
            description={t(`onboarding.goalTypes.${goalType}.description`)}
            isSelected={field.value === goalType}
            onPress={() => {
              field.onChange(goalType);
              field.onBlur();
            }}
          />
        ))}
      </Column>
    </Field>
  );
}
