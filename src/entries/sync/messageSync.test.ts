import {
  cancelMessage,
  messageRetried,
  queueMessage,
  saveEntries,
  selectQueuedMessages,
  selectUnsyncedCount,
} from '..';
import {
  backend,
  buildErrorResponse,
  buildWeightEntry,
  handleRoute,
  launchSyncedStore,
  server,
  waitForState,
} from '../../../dev/testing';

const PHOTO = {
  kind: 'image',
  file: {
    id: 'photo-id',
    uri: 'file:///a.jpg',
    name: 'a.jpg',
    mimeType: 'image/jpeg',
    sizeBytes: 9,
  },
} as const;

const isOutboxEmpty = (state) => selectUnsyncedCount(state) === 0;
const hasStatus = (status) => (state) => selectQueuedMessages(state)[0]?.status === status;

/** Returns the accepted requests, each with the number of entries that the server had by then. */
function handleChat(getFailure = (_request) => undefined) {
  const acceptedRequests = [];
  server.use(
    handleRoute('post', '/chat', ({ body }) => {
      const failure = getFailure(body);
      if (failure) return failure;
      acceptedRequests.push({ ...body, entryCount: backend.entries.length });
      const message = { ...body, status: 'done', attachments: [], cards: [], followUps: [] };
      return {
        status: 'done',
        message,
        reply: { ...message, id: `reply-${body.id}` },
        entries: [],
      };
    }),
  );
  return acceptedRequests;
}

test('messages queued offline are sent in order, after earlier entry writes', async () => {
  const requests = handleChat();
  const { services, store } = await launchSyncedStore();
  services.network.setOnline(false);
  await store.dispatch(saveEntries([buildWeightEntry()]));
  await store.dispatch(queueMessage({ text: 'first' }));
  await store.dispatch(queueMessage({ text: 'second' }));

  services.network.setOnline(true);
  await waitForState(store, isOutboxEmpty);

  expect(requests).toMatchObject([{ text: 'first', entryCount: 1 }, { text: 'second' }]);
});

test('the daily limit pauses messages but not entry writes', async () => {
  handleChat(() => buildErrorResponse(429, 'daily_limit_reached'));
  const { store } = await launchSyncedStore();
  await store.dispatch(queueMessage({ text: 'over the limit' }));
  await waitForState(store, hasStatus('limited'));

  await store.dispatch(saveEntries([buildWeightEntry()]));
  await waitForState(store, (state) => selectUnsyncedCount(state) === 1);

  expect(backend.entries).toHaveLength(1);
});

test('a per-minute rate limit is not shown as the daily limit', async () => {
  handleChat(() => buildErrorResponse(429, 'rate_limited'));
  const { store } = await launchSyncedStore();

  await store.dispatch(queueMessage({ text: 'too fast' }));
  await waitForState(store, (state) => !hasStatus('sending')(state));

  expect(selectQueuedMessages(store.getState())).toMatchObject([{ status: 'offline' }]);
});

test('a refused message blocks no later one', async () => {
  const requests = handleChat(({ text }) => text === 'invalid' && buildErrorResponse(400));
  const { store } = await launchSyncedStore();

  await store.dispatch(queueMessage({ text: 'invalid' }));
  await store.dispatch(queueMessage({ text: 'valid' }));
  await waitForState(store, (state) => selectUnsyncedCount(state) === 1);

  expect(requests).toMatchObject([{ text: 'valid' }]);
  expect(selectQueuedMessages(store.getState())).toMatchObject([
    { text: 'invalid', status: 'failed' },
  ]);
});

test('a retried message does not upload its attachment again', async () => {
  const requests = handleChat(jest.fn().mockReturnValueOnce(buildErrorResponse(400)));
  const { services, store } = await launchSyncedStore();
  const upload = jest
    .spyOn(services.uploader, 'upload')
    .mockResolvedValue({ status: 201, body: '{}' });
  await store.dispatch(queueMessage({ text: '', attachments: [PHOTO] }));
  await waitForState(store, hasStatus('failed'));

  store.dispatch(messageRetried(selectQueuedMessages(store.getState())[0].id));
  await waitForState(store, isOutboxEmpty);

  expect(upload).toHaveBeenCalledTimes(1);
  expect(requests).toMatchObject([{ attachmentIds: ['photo-id'] }]);
});

test('canceling a message aborts its upload and deletes its file', async () => {
  const requests = handleChat();
  const { services, store } = await launchSyncedStore();
  const deleteFile = jest.spyOn(services.fileStore, 'deleteFile');
  jest.spyOn(services.uploader, 'upload').mockImplementation(({ onProgress, signal }) => {
    onProgress(0.5);
    return new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
  });
  await store.dispatch(queueMessage({ text: 'photo', attachments: [PHOTO] }));
  await store.dispatch(queueMessage({ text: 'next' }));
  await waitForState(store, (state) => selectQueuedMessages(state)[0].uploadProgress === 0.5);

  await store.dispatch(cancelMessage(selectQueuedMessages(store.getState())[0].id));
  await waitForState(store, isOutboxEmpty);

  expect(requests).toMatchObject([{ text: 'next' }]);
  expect(deleteFile).toHaveBeenCalledWith(PHOTO.file);
});
