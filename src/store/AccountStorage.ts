import { z } from 'zod';

import { type Migration, MIGRATIONS } from './migrations';
import { parseJson } from '../lib';
import type { KeyValueStorage } from '../services/storage';

const documentSchema = z.object({ version: z.int().positive(), value: z.unknown() });

/** The versioned JSON documents of one account. */
export class AccountStorage {
  private readonly keyPrefix: string;
  /** The last value read or written for each name, to skip writes that change nothing. */
  private readonly storedValues = new Map<string, unknown>();
  private isClosed = false;

  constructor(
    private readonly storage: KeyValueStorage,
    accountId: string,
    private readonly migrations: readonly Migration[] = MIGRATIONS,
  ) {
    this.keyPrefix = `chalkline/${accountId}/`;
  }

  /** Returns undefined for a document that is missing or corrupt. */
  async read<Value>(name: string): Promise<Value | undefined> {
    const json = await this.storage.getItem(this.keyPrefix + name);
    const document = json === null ? undefined : documentSchema.safeParse(parseJson(json)).data;
    if (!document) return undefined;

    const value = this.migrations
      .slice(document.version - 1)
      .reduce((old, migrate) => (old === undefined ? old : migrate(name, old)), document.value);
    this.storedValues.set(name, value);
    return value as Value | undefined;
  }

  async write(name: string, value: unknown): Promise<void> {
    if (this.isClosed || this.storedValues.get(name) === value) return;
    const document = { version: this.migrations.length + 1, value };
    await this.storage.setItem(this.keyPrefix + name, JSON.stringify(document));
    this.storedValues.set(name, value);
  }

  async listNames(namePrefix = ''): Promise<string[]> {
    const keys = await this.storage.getAllKeys();
    return keys
      .filter((key) => key.startsWith(this.keyPrefix + namePrefix))
      .map((key) => key.slice(this.keyPrefix.length));
  }

  /** Removes every document except `keptNames`, and ignores all later writes. */
  async close(keptNames: readonly string[]): Promise<void> {
    this.isClosed = true;
    const names = (await this.listNames()).filter((name) => !keptNames.includes(name));
    await this.storage.multiRemove(names.map((name) => this.keyPrefix + name));
  }
}
