import { screen, type userEvent, waitFor } from '@testing-library/react-native';

import { createFakeServices } from '../../../../dev/fakes/createFakeServices';
import { backend, renderApp } from '../../../../dev/testing';
import { chatBackend } from '../../../../dev/testing/handlers/chat';

async function pressButtons(user: ReturnType<typeof userEvent.setup>, ...names: string[]) {
  for (const name of names) await user.press(await screen.findByRole('button', { name }));
}

describe('photos', () => {
  test.each([
    ['Allow', true],
    ['Not now', false],
  ])(
    'sends a photo only after the consent question is answered with %s',
    async (answer, hasAgreed) => {
      chatBackend.capabilities.vision = true;
      const { user } = await renderApp();
      await pressButtons(user, 'Add a photo', 'Take a photo', 'Send');
      expect(chatBackend.requests).toEqual([]);

      await pressButtons(user, answer);

      await screen.findByText('Noted.');
      expect(chatBackend.requests[0]?.attachmentIds).toHaveLength(1);
      expect(backend.profile?.llmConsent).toBe(hasAgreed);
    },
  );

  test('cancels an upload in progress', async () => {
    const { services, user } = await renderApp();
    const upload = jest.spyOn(services.uploader, 'upload').mockReturnValue(new Promise(() => {}));
    await pressButtons(user, 'Add a photo', 'Choose a photo', 'Send');

    await pressButtons(user, 'Cancel');

    expect(upload.mock.lastCall?.[0].signal?.aborted).toBe(true);
    expect(screen.queryByLabelText('Uploading')).not.toBeOnTheScreen();
  });
});

describe('voice', () => {
  test('uploads the recording when the server can transcribe it', async () => {
    chatBackend.capabilities.transcription = true;
    const { user } = await renderApp({ profile: { llmConsent: true } });
    await screen.findByText('0/50 messages today');

    await pressButtons(user, 'Record a voice note', 'Send voice note');

    await screen.findByText('Noted.');
    expect(chatBackend.requests).toMatchObject([{ text: '', attachmentIds: [expect.any(String)] }]);
  });

  test('sends the on-device transcript otherwise', async () => {
    const { services, user } = await renderApp();
    jest.spyOn(services.speechRecognizer, 'transcribe').mockResolvedValue('Slept 8 hours');

    await pressButtons(user, 'Record a voice note', 'Send voice note');

    await screen.findByText('Noted.');
    expect(chatBackend.requests).toMatchObject([
      { text: 'Slept 8 hours', source: 'voice', attachmentIds: [] },
    ]);
  });

  test('asks the user to type when nothing can transcribe', async () => {
    const { user } = await renderApp();

    await pressButtons(user, 'Record a voice note', 'Send voice note');

    expect(await screen.findByText(/Please type it instead/)).toBeOnTheScreen();
  });

  test('transcribes nothing after a recording is cancelled', async () => {
    const { services, user } = await renderApp();
    const transcribe = jest.spyOn(services.speechRecognizer, 'transcribe');

    await pressButtons(user, 'Record a voice note', 'Cancel recording');

    expect(screen.getByLabelText('Message')).toBeOnTheScreen();
    expect(transcribe).not.toHaveBeenCalled();
  });

  test('answers a Premium voice note in the phone’s voice when the server has none', async () => {
    backend.usage.entitlements.voiceReplies = true;
    chatBackend.reply = { text: 'You slept **8 h**.' };
    const { services, user } = await renderApp();
    jest.spyOn(services.speechRecognizer, 'transcribe').mockResolvedValue('How did I sleep?');
    const speak = jest.spyOn(services.speechSynthesizer, 'speak');

    await pressButtons(user, 'Record a voice note', 'Send voice note');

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
  const { user } = await renderApp({ services });

  await pressButtons(user, 'Open Settings');

  expect(screen.queryByRole('button', { name })).not.toBeOnTheScreen();
  expect(openSystemSettings).toHaveBeenCalled();
});
