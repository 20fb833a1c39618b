import {
  inferTrackingMode,
  type SetValues,
  TRACKED_FIELDS,
  type TrackingMode,
  type WorkoutValues,
} from './workoutForm';
import { getSetLoad, type WorkoutEntry, type WorkoutSet } from '../../../../entries';
import {
  convertFromMeters,
  convertToMeters,
  type DistanceUnit,
  formatDecimalInput,
  formatDuration,
  getDistanceUnit,
  parseDecimal,
  parseDuration,
  type WeightUnit,
} from '../../../../lib';
import { getLoadFractionDigits } from '../../summary/describeSets';

type TableFormat = Pick<WorkoutValues, 'trackingMode' | 'unit'>;

const BLANK_SET: SetValues = {
  setType: 'working',
  load: '',
  reps: '',
  rpe: '',
  duration: '',
  distance: '',
  sourceSet: null,
};

export function getTableDistanceUnit({ trackingMode, unit }: TableFormat): DistanceUnit {
  return trackingMode === 'carry' ? 'm' : getDistanceUnit(unit);
}

function buildSetValues(set: WorkoutSet, format: TableFormat): SetValues {
  const { unit } = format;
  const distance = set.distanceM && convertFromMeters(set.distanceM, getTableDistanceUnit(format));
  return {
    setType: set.setType,
    load: formatDecimalInput(
      getSetLoad(set, unit) || null,
      getLoadFractionDigits(set.loadUnit, unit),
    ),
    reps: formatDecimalInput(set.reps),
    rpe: formatDecimalInput(set.rpe),
    duration: set.durationSec === null ? '' : formatDuration(set.durationSec),
    distance: formatDecimalInput(distance),
    sourceSet: set,
  };
}

export function buildWorkoutValues(
  exercise: string,
  sets: readonly WorkoutSet[],
  unit: WeightUnit,
): WorkoutValues {
  const format = { trackingMode: inferTrackingMode(sets), unit };
  const setValues = sets.map((set) => buildSetValues(set, format));
  return { exercise, ...format, sets: setValues.length > 0 ? setValues : [BLANK_SET] };
}

/** Returns the row that "Add set" appends: the last one's load and amount, as a working set. */
export function buildNextSet(sets: readonly SetValues[]): SetValues {
  return { ...(sets.at(-1) ?? BLANK_SET), setType: 'working', rpe: '' };
}

/** Clears what `trackingMode` does not show. Distance is cleared too, as its unit changes. */
export function changeTrackingMode(
  values: WorkoutValues,
  trackingMode: TrackingMode,
): WorkoutValues {
  if (trackingMode === values.trackingMode) return values;
  const sets = values.sets.map((set) => {
    const trackedValues = TRACKED_FIELDS[trackingMode].map((field) => [field, set[field]]);
    return {
      ...BLANK_SET,
      ...Object.fromEntries(trackedValues),
      setType: set.setType,
      distance: '',
    };
  });
  return { ...values, trackingMode, sets };
}

/** Converts the table to sets. Text that is not a number counts as empty. */
export function parseSets({ exercise, sets, ...format }: WorkoutValues): WorkoutSet[] {
  return sets.map((values, setIndex) => {
    const distance = parseDecimal(values.distance);
    const set: WorkoutSet = {
      exercise,
      setIndex,
      setType: values.setType,
      reps: parseDecimal(values.reps),
      load: parseDecimal(values.load) ?? 0,
      loadUnit: format.unit,
      rpe: parseDecimal(values.rpe),
      durationSec: parseDuration(values.duration),
      distanceM: distance && convertToMeters(distance, getTableDistanceUnit(format)),
    };
    if (!values.sourceSet) return set;

    // An unedited field shows a rounded conversion, which must not replace the stored value.
    const { load, loadUnit, distanceM } = values.sourceSet;
    const initialValues = buildSetValues(values.sourceSet, format);
    return {
      ...set,
      ...(values.load === initialValues.load && { load, loadUnit }),
      ...(values.distance === initialValues.distance && { distanceM }),
    };
  });
}

export function applyWorkoutValues(entry: WorkoutEntry, values: WorkoutValues): WorkoutEntry {
  return { ...entry, sets: parseSets(values) };
}
