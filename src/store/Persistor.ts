import { AccountStorage } from './AccountStorage';
import type { RootState } from './rootReducer';
import { PERSISTED_SLICES } from './slices';
import { selectAccountId } from '../api';
import { listEntryDocuments, outboxSlice } from '../entries';
import type { KeyValueStorage } from '../services/storage';

interface PersistorOptions {
  storage: KeyValueStorage;
  getState: () => RootState;
  onFlush: (result: { hasFailed: boolean }) => void;
}

/** Writes the signed-in account's state to storage, and restores it. */
export class Persistor {
  /** Null while signed out. */
  accountStorage: AccountStorage | null = null;
  private lastFlush = Promise.resolve();
  private isFlushQueued = false;

  constructor(private readonly options: PersistorOptions) {}

  /** Selects the account and returns its persisted slices. The entry cache loads separately. */
  async open(accountId: string): Promise<Record<string, unknown>> {
    const accountStorage = new AccountStorage(this.options.storage, accountId);
    const slices = await Promise.all(
      PERSISTED_SLICES.map(async ({ name }) => [name, await accountStorage.read(name)] as const),
    );
    this.accountStorage = accountStorage;
    return Object.fromEntries(slices);
  }

  /** Writes what changed. Never rejects: a failed write is repeated by the next flush. */
  flush(): Promise<void> {
    if (!this.isFlushQueued) {
      this.isFlushQueued = true;
      this.lastFlush = this.lastFlush.then(() => {
        this.isFlushQueued = false;
        return this.writeDocuments();
      });
    }
    return this.lastFlush;
  }

  async close({ keepOutbox }: { keepOutbox: boolean }): Promise<void> {
    await this.flush();
    const { accountStorage } = this;
    this.accountStorage = null;
    await accountStorage?.close(keepOutbox ? [outboxSlice.name] : []);
  }

  private async writeDocuments(): Promise<void> {
    const { accountStorage } = this;
    const state = this.options.getState();
    if (!accountStorage || !selectAccountId(state)) return;

    const sliceDocuments = PERSISTED_SLICES.map(({ name }) => [name, state[name]] as const);
    try {
      // Sequential and stopping at a failure, so the sync cursor is never ahead of its entries.
      for (const [name, value] of [...sliceDocuments, ...listEntryDocuments(state)]) {
        await accountStorage.write(name, value);
      }
      this.options.onFlush({ hasFailed: false });
    } catch {
      this.options.onFlush({ hasFailed: true });
    }
  }
}
