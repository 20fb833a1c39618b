import { act, screen, waitFor } from '@testing-library/react-native';

import { createFakeServices } from '../../../../dev/fakes/createFakeServices';
import { backend, renderApp } from '../../../../dev/testing';
import { chatBackend } from '../../../../dev/testing/handlers/chat';
import { pressButton, pressButtons } from '../../../../dev/testing/interactions';
import { signOut } from '../../../api';

describe('photos', () => {
  test.each([
    ['Allow', true],
    ['Not now', false],
  ])(
    'sends a photo only after the consent question is answered with %s',
    async (answer, hasAgreed) => {
      chatBackend.capabilities.vision = true;
      await renderApp();
      await pressButtons('Add a photo', 'Take a photo', 'Send');
      expect(chatBackend.requests).toEqual([]);

      await pressButton(answer);

      await screen.findByText('Noted.');
      expect(chatBackend.requests[0]?.attachmentIds).toHaveLength(1);
      expect(backend.profile?.llmConsent).toBe(hasAgreed);
    },
  );

  test('deletes an unsent photo at sign-out', async () => {
    const { services, store } = await renderApp();
    const deleteFile = jest.spyOn(services.fileStore, 'deleteFile');
    await pressButtons('Add a photo', 'Choose a photo');
    await screen.findByRole('button', { name: 'Send' });

    await act(() => store.dispatch(signOut()));

    expect(deleteFile).toHaveBeenCalledTimes(1);
  });

  test('cancels an upload in progress', async () => {
    const { services } = await renderApp();
    const upload = jest.spyOn(services.uploader, 'upload').mockReturnValue(new Promise(() => {}));
    await pressButtons('Add a photo', 'Choose a photo', 'Send');

    await pressButton('Cancel');

    expect(upload.mock.lastCall?.[0].signal?.aborted).toBe(true);
    expect(screen.queryByLabelText('Uploading')).not.toBeOnTheScreen();
  });
});

describe('voice', () => {
  test('uploads the recording when the server can transcribe it', async () => {
    chatBackend.capabilities.transcription = true;
    await renderApp({ profile: { llmConsent: true } });
    await screen.findByText('0/50 messages today');

    await pressButtons('Record a voice note', 'Send voice note');

    await screen.findByText('Noted.');
    expect(chatBackend.requests).toMatchObject([{ text: '', attachmentIds: [expect.any(String)] }]);
  });

  test('sends the on-device transcript otherwise', async () => {
    const { services } = await renderApp();
    jest.spyOn(services.speechRecognizer, 'transcribe').mockResolvedValue('Slept 8 hours');

    await pressButtons('Record a voice note', 'Send voice note');

    await screen.findByText('Noted.');
    expect(chatBackend.requests).toMatchObject([
      { text: 'Slept 8 hours', source: 'voice', attachmentIds: [] },
    ]);
  });

  test('asks the user to type when nothing can transcribe', async () => {
    await renderApp();

    await pressButtons('Record a voice note', 'Send voice note');

    expect(await screen.findByText(/Please type it instead/)).toBeOnTheScreen();
  });

  test('transcribes nothing after a recording is cancelled', async () => {
    const { services } = await renderApp();
    const transcribe = jest.spyOn(services.speechRecognizer, 'transcribe');

    await pressButtons('Record a voice note', 'Cancel recording');

    expect(screen.getByLabelText('Message')).toBeOnTheScreen();
    expect(transcribe).not.toHaveBeenCalled();
  });

  test('answers a Premium voice note in the phone’s voice when the server has none', async () => {
    backend.usage.entitlements.voiceReplies = true;
    chatBackend.reply = { text: 'You slept **8 h**.' };
    const { services } = await renderApp();
    jest.spyOn(services.speechRecognizer, 'transcribe').mockResolvedValue('How did I sleep?');
    const speak = jest.spyOn(services.speechSynthesizer, 'speak');

    await pressButtons('Record a voice note', 'Send voice note');

    await waitFor(() => expect(speak).toHaveBeenCalledWith('You slept 8 h.', expect.anything()));
  });
});

test.each([
  ['camera', /Add a photo|Add a video|Scan a barcode/],
  ['microphone', /Record a voice note/],
] as const)('hides the buttons of a denied %s and links to settings', async (permission, name) => {
  const services = createFakeServices();
  services.permissions.setStatus(permission, 'denied');
  const openSystemSettings = jest.spyOn(services, 'openSystemSettings');
  await renderApp({ services });

  await pressButton('Open Settings');

  expect(screen.queryByRole('button', { name })).not.toBeOnTheScreen();
  expect(openSystemSettings).toHaveBeenCalled();
});
