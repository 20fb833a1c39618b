import { selectLastTrainingDay } from './selectors';
import { ListGroup, ListRow, SectionHeader } from '../../../components';
import { t } from '../../../i18n';
import { formatPastDate } from '../../../lib';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { useExerciseCatalog } from '../../logbook';
import { formatExerciseList } from '../format';
import { startUnplannedWorkout } from '../workout/workoutThunks';

export function QuickStartList() {
  const dispatch = useAppDispatch();
  const lastDay = useAppSelector(selectLastTrainingDay);
  // An exercise outside a plan takes its equipment from the catalog.
  useExerciseCatalog();

  return (
    <>
      <SectionHeader title={t('training.quickStart.title')} />
      <ListGroup>
        {lastDay && (
          <ListRow
            icon="repeat"
            title={t('training.quickStart.repeat')}
            subtitle={`${formatPastDate(lastDay.localDate)} · ${formatExerciseList(lastDay.exercises)}`}
            hasChevron
            onPress={() => dispatch(startUnplannedWorkout(lastDay.exercises))}
          />
        )}
        <ListRow
          icon="flash-outline"
          title={t('training.quickStart.empty')}
          subtitle={t('training.quickStart.emptyDescription')}
          hasChevron
          onPress={() => dispatch(startUnplannedWorkout([]))}
        />
      </ListGroup>
    </>
  );
}
