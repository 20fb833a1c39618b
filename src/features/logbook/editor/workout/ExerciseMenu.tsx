import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { TRACKING_MODES, type WorkoutForm } from './workoutForm';
import { changeTrackingMode } from './workoutValues';
import { IconButton, OptionSheet, type SheetOption } from '../../../../components';
import { selectExerciseHistory } from '../../../../entries';
import { t } from '../../../../i18n';
import { capitalizeFirst, getDistanceUnit } from '../../../../lib';
import { useAppSelector } from '../../../../store/hooks';
import { ExercisePicker } from '../../exercises/ExercisePicker';
import { useRenameExercise } from '../../exercises/useRenameExercise';

interface ExerciseMenuProps {
  form: WorkoutForm;
  onChangeExercise: () => void;
}

export function ExerciseMenu({ form, onChangeExercise }: ExerciseMenuProps) {
  const renameExercise = useRenameExercise();
  const [exercise, trackingMode, unit] = useWatch({
    control: form.control,
    name: ['exercise', 'trackingMode', 'unit'],
  });
  const hasHistory = useAppSelector((state) => selectExerciseHistory(state, exercise).length > 0);
  const [openSheet, setOpenSheet] = useState<'menu' | 'tracking' | 'rename' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const name = capitalizeFirst(exercise);
  const otherUnit = unit === 'kg' ? 'lb' : 'kg';

  async function handleRename(newName: string) {
    const renamedExercise = await renameExercise(exercise, newName);
    if (renamedExercise) form.resetField('exercise', { defaultValue: renamedExercise });
  }

  const entryOptions: SheetOption[] = [
    {
      label: t('logbook.workout.changeExercise'),
      icon: 'swap-horizontal',
      onPress: onChangeExercise,
    },
    {
      label: t('logbook.workout.changeTracking'),
      icon: 'options-outline',
      onPress: () => setOpenSheet('tracking'),
    },
    {
      label: t('logbook.workout.useUnit', {
        unit: trackingMode === 'distance' ? getDistanceUnit(otherUnit) : otherUnit,
      }),
      icon: 'calculator-outline',
      onPress: () => form.setValue('unit', otherUnit, { shouldDirty: true }),
    },
  ];
  const renameOption: SheetOption = {
    label: t('logbook.exercises.rename'),
    icon: 'create-outline',
    onPress: () => setOpenSheet('rename'),
  };
  const trackingOptions = TRACKING_MODES.map((mode) => ({
    label: t(`logbook.workout.tracking.${mode}`),
    isSelected: mode === trackingMode,
    onPress: () =>
      form.reset(changeTrackingMode(form.getValues(), mode), { keepDefaultValues: true }),
  }));

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        variant="plain"
        accessibilityLabel={t('logbook.workout.options')}
        onPress={() => setOpenSheet('menu')}
      />
      <OptionSheet
        isVisible={openSheet === 'menu'}
        onClose={closeSheet}
        title={name}
        options={hasHistory ? [...entryOptions, renameOption] : entryOptions}
      />
      <OptionSheet
        isVisible={openSheet === 'tracking'}
        onClose={closeSheet}
        title={t('logbook.workout.changeTracking')}
        options={trackingOptions}
      />
      <ExercisePicker
        isVisible={openSheet === 'rename'}
        onClose={closeSheet}
        title={t('logbook.exercises.renameTo', { name })}
        onSelect={handleRename}
      />
    </>
  );
}
