import { AccountStorage } from './AccountStorage';
import type { Migration } from './migrations';
import { createMemoryStorage } from '../../dev/fakes/memoryStorage';

const wrapInList: Migration = (_name, value) => [value];
const wrapInObject: Migration = (_name, value) => ({ items: value });

test('applies every migration to a first-version document, in order', async () => {
  const storage = createMemoryStorage();
  await new AccountStorage(storage, 'a', []).write('outbox', 'write');

  const value = await new AccountStorage(storage, 'a', [wrapInList, wrapInObject]).read('outbox');

  expect(value).toEqual({ items: ['write'] });
});

test('skips the migrations that a document already has', async () => {
  const storage = createMemoryStorage();
  await new AccountStorage(storage, 'a', [wrapInList]).write('outbox', ['write']);

  const value = await new AccountStorage(storage, 'a', [wrapInList, wrapInObject]).read('outbox');

  expect(value).toEqual({ items: ['write'] });
});

test('a document that one migration discards stays discarded', async () => {
  const storage = createMemoryStorage();
  await new AccountStorage(storage, 'a', []).write('profile', 'old');

  const value = await new AccountStorage(storage, 'a', [() => undefined, wrapInList]).read(
    'profile',
  );

  expect(value).toBeUndefined();
});

test('reads a corrupt document as missing', async () => {
  const storage = createMemoryStorage();
  await storage.setItem('chalkline/a/profile', '{"version":1,"val');

  expect(await new AccountStorage(storage, 'a').read('profile')).toBeUndefined();
});

test('closing removes only this account’s other documents', async () => {
  const storage = createMemoryStorage();
  const accountStorage = new AccountStorage(storage, 'a');
  await accountStorage.write('outbox', 1);
  await accountStorage.write('profile', 2);
  await new AccountStorage(storage, 'b').write('profile', 3);

  await accountStorage.close(['outbox']);

  expect(await storage.getAllKeys()).toEqual(['chalkline/a/outbox', 'chalkline/b/profile']);
});
