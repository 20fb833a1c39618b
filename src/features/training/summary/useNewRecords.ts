import { type PersonalRecord, useListPersonalRecordsQuery } from '../../../api';
import type { WorkoutStep } from '../types';

const RECORD_TYPES_BY_PRIORITY: PersonalRecord['type'][] = ['1rm_est', 'max_load', 'max_reps'];

/** Returns the main record that each of `steps` holds. An exercise's first session counts as none. */
export function useNewRecords(steps: WorkoutStep[]): PersonalRecord[] {
  const records = useListPersonalRecordsQuery().data?.results ?? [];
  return steps
    .filter((step) => step.previousSets.length > 0)
    .flatMap((step) =>
      RECORD_TYPES_BY_PRIORITY.flatMap((type) =>
        records.filter((record) => record.entryId === step.id && record.type === type),
      ).slice(0, 1),
    );
}
