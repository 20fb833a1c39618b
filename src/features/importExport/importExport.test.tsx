import { act, screen, waitFor } from '@testing-library/react-native';

import {
  buildErrorResponse,
  buildWeightEntry,
  handleRoute,
  renderApp,
  server,
  storeEntries,
} from '../../../dev/testing';
import { importBackend, updateImportJob } from '../../../dev/testing/handlers/importExport';
import { failNextRequest, pressButton } from '../../../dev/testing/interactions';
import { type ImportJob, signOut } from '../../api';

function openImportJob(changes: Partial<ImportJob>) {
  const params = { importId: updateImportJob(changes).id };
  return renderApp({ initialRoute: 'ImportJob', params });
}

test('a file goes through preview and progress, and its entries reach the logbook', async () => {
  await renderApp({ initialRoute: 'Import' });
  await pressButton('Choose a file');
  expect(await screen.findByText('1,250')).toBeOnTheScreen();
  await pressButton('Add to my logbook');
  await screen.findByRole('heading', { name: 'Adding your history' });

  storeEntries([buildWeightEntry()]);
  updateImportJob({ status: 'done' });
  await pressButton('Open my logbook');

  expect(await screen.findByRole('button', { name: /^Body weight, / })).toBeOnTheScreen();
});

test('an open date order must be answered before the import starts', async () => {
  const { user } = await openImportJob({ questions: ['units', 'dateOrder'] });
  expect(await screen.findByRole('button', { name: 'Add to my logbook' })).toBeDisabled();

  await user.press(screen.getByRole('radio', { name: 'Pounds' }));
  await user.press(screen.getByRole('radio', { name: /^Month/ }));
  await pressButton('Add to my logbook');

  await screen.findByRole('heading', { name: 'Adding your history' });
  expect(importBackend.job).toMatchObject({ units: 'lb', dateOrder: 'mdy' });
});

test('a file with nothing new offers no import', async () => {
  await openImportJob({ counts: [], samples: [], duplicateCount: 300 });

  expect(await screen.findByText('Nothing new here')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add to my logbook' })).not.toBeOnTheScreen();
});

test('the summary gives the line and reason of a skipped row', async () => {
  const reason = 'The weight is missing.';
  importBackend.skippedRows = [
    { id: 1, fileName: 'workouts.csv', lineNumber: 14, text: '2025-03-07,', reason },
  ];

  await openImportJob({ status: 'done', skippedCount: 1 });

  expect(await screen.findByText(reason)).toBeOnTheScreen();
  expect(screen.getByText('Line 14')).toBeOnTheScreen();
});

test('a past import is undone after a confirmation', async () => {
  updateImportJob({ status: 'done' });
  await renderApp({ initialRoute: 'Import' });

  await pressButton(/300 entries/);
  await pressButton('Undo this import');
  await pressButton('Undo import');

  expect(await screen.findByRole('heading', { name: /Import undone/ })).toBeOnTheScreen();
});

test('a refused file shows its cause, and its local copy is deleted', async () => {
  const message = 'This file is empty.';
  server.use(handleRoute('post', '/imports', () => buildErrorResponse(400, 'empty_file', message)));
  const { services } = await renderApp({ initialRoute: 'Import' });
  const deleteFile = jest.spyOn(services.fileStore, 'deleteFile');

  await pressButton('Choose a file');

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(deleteFile).toHaveBeenCalledTimes(1);
});

test('an oversized file is refused without an upload', async () => {
  const { services } = await renderApp({ initialRoute: 'Import' });
  const file = { id: '1', uri: '', name: 'big.csv', mimeType: 'text/csv', sizeBytes: 60_000_000 };
  jest.spyOn(services.documentPicker, 'pickDocument').mockResolvedValue(file);
  const upload = jest.spyOn(services.uploader, 'upload');

  await pressButton('Choose a file');

  expect(await screen.findByText(/This file is over 50 MB/)).toBeOnTheScreen();
  expect(upload).not.toHaveBeenCalled();
});

test('a preview that fails to load can be retried', async () => {
  failNextRequest('get', '/imports/:id');
  await openImportJob({});

  await pressButton('Retry');

  expect(await screen.findByText('1,250')).toBeOnTheScreen();
});

test('the export is downloaded with the user’s token and media choice', async () => {
  const { services, user } = await renderApp({ initialRoute: 'Settings' });
  const downloadAndShare = jest.spyOn(services.fileSharing, 'downloadAndShare');

  await pressButton('Export my data');
  await user.press(await screen.findByRole('switch', { name: 'Photos, voice and video' }));
  await pressButton('Export and share');

  await waitFor(() => expect(downloadAndShare).toHaveBeenCalledTimes(1));
  expect(downloadAndShare.mock.lastCall?.[0]).toMatchObject({
    url: `${services.apiUrl}/export?includeMedia=false`,
    headers: { Authorization: expect.stringMatching(/^Bearer /) },
  });
});

test('an export while offline says why it failed', async () => {
  await renderApp({ initialRoute: 'Settings', isOnline: false });

  await pressButton('Export my data');
  await pressButton('Export and share');

  expect(await screen.findByText(/Chalkline can’t be reached/)).toBeOnTheScreen();
});

test('signing out deletes downloaded exports', async () => {
  const { services, store } = await renderApp({ initialRoute: 'Import' });
  const deleteDownloads = jest.spyOn(services.fileSharing, 'deleteDownloads');

  await act(() => store.dispatch(signOut()));

  expect(deleteDownloads).toHaveBeenCalledTimes(1);
});
