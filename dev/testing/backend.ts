import { buildProfile, buildUsage } from './accountBuilders';
import type { CustomMetric, PersonalRecord, Profile, Usage } from '../../src/api';
import type { Entry } from '../../src/entries';

interface Backend {
  /** Null before onboarding. */
  profile: Profile | null;
  usage: Usage;
  /** The current version of each entry, oldest change first. */
  entries: Entry[];
  personalRecords: PersonalRecord[];
  customMetrics: CustomMetric[];
}

function buildBackend(): Backend {
  return {
    profile: buildProfile(),
    usage: buildUsage(),
    entries: [],
    personalRecords: [],
    customMetrics: [],
  };
}

/** The in-memory server's shared data. Tests may read and replace it. */
export const backend = buildBackend();

let changeCount = 0;

export function resetBackend(): void {
  Object.assign(backend, buildBackend());
}

/** Stores `entries` as another phone would. The newer `updatedAt` wins. */
export function storeEntries(entries: Entry[]): Entry[] {
  return entries.map((entry) => {
    const stored = backend.entries.find(({ id }) => id === entry.id);
    if (stored && Date.parse(stored.updatedAt) >= Date.parse(entry.updatedAt)) return stored;
    const changed = { ...entry, changedAt: new Date(++changeCount).toISOString() };
    backend.entries = [...backend.entries.filter((other) => other !== stored), changed];
    return changed;
  });
}
