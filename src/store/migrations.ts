/** Upgrades the stored document `name` by one version. Returning undefined discards it. */
export type Migration = (name: string, value: unknown) => unknown;

/**
 * The migration at index `i` upgrades version `i + 1`, so the current version is `length + 1`.
 * Append one whenever the shape of a stored document changes.
 */
export const MIGRATIONS: readonly Migration[] = [];
