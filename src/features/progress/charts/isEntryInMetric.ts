import type { Exercise, Metric } from '../../../api';
import type { Entry, WorkoutEntry } from '../../../entries';
import { getExerciseName } from '../../../entries';

type ExercisesByName = ReadonlyMap<string, Exercise>;

function isWorkoutInMetric(
  entry: WorkoutEntry,
  metric: Metric,
  exercises: ExercisesByName,
): boolean {
  const name = getExerciseName(entry);
  const exercise = exercises.get(name);
  if (metric.group === 'exercise') return name === metric.subject;
  if (metric.group === 'muscle') return exercise?.muscles[0] === metric.subject;
  if (metric.key.startsWith('cardio_')) {
    return exercise?.loadType === 'cardio' || entry.sets.some((set) => set.distanceM !== null);
  }
  return true;
}

/** Tests whether `entry` is one of those from which the server computes `metric`. */
export function isEntryInMetric(entry: Entry, metric: Metric, exercises: ExercisesByName): boolean {
  if (entry.kind !== metric.entryKind) return false;
  switch (entry.kind) {
    case 'workout':
      return isWorkoutInMetric(entry, metric, exercises);
    case 'habit':
      return entry.habit.habitKey === metric.subject;
    case 'custom':
      return entry.measurement.metricKey === metric.subject;
    default:
      return true;
  }
}
