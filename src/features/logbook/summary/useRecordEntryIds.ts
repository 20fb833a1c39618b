import { useListPersonalRecordsQuery } from '../../../api';

/** Returns the IDs of the entries that hold a current personal record. */
export function useRecordEntryIds(): Set<string> {
  const { data } = useListPersonalRecordsQuery();
  return new Set(data?.results.map((record) => record.entryId));
}
