import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  backend,
  buildErrorResponse,
  buildMealEntry,
  buildWeightEntry,
  buildWorkoutEntry,
  handleRoute,
  renderApp,
  server,
  storeEntries,
} from '../../../dev/testing';
import { buildMessage, chatBackend } from '../../../dev/testing/handlers/chat';
import { fillField, pressButton } from '../../../dev/testing/interactions';
import type { CardUpdate, Entry, MessageCard } from '../../api';

const LATER = '2100-01-01T00:00:00Z';

async function sendMessage(text: string) {
  await fillField('Message', text);
  await pressButton('Send');
}

function buildSavedCard(entry: Entry, isUndone = false): MessageCard {
  return { type: 'saved', entry, previousEntry: null, isUndone };
}

/** Shows `card` in the thread, and makes the server's `action` on it give `result` and `entries`. */
function arrangeCardAction(
  card: MessageCard,
  action: string,
  result: MessageCard,
  ...entries: Entry[]
) {
  const message = buildMessage({ cards: [card] });
  chatBackend.messages = [message];
  server.use(
    handleRoute<CardUpdate>('post', `/messages/${message.id}/cards/0/${action}`, () => {
      message.cards = [result];
      return { message, entries: storeEntries(entries) };
    }),
  );
}

test('capitalizes a proper noun in a reply’s exercise name', async () => {
  chatBackend.messages = [buildMessage({ text: 'Your romanian deadlift is rising.' })];

  await renderApp();

  expect(await screen.findByText('Your Romanian deadlift is rising.')).toBeOnTheScreen();
});

describe('sending', () => {
  test('shows the reply with its card and counts the message', async () => {
    const entry = buildWorkoutEntry();
    chatBackend.reply = { text: 'That is **your best** yet.', cards: [buildSavedCard(entry)] };
    chatBackend.replyEntries = [entry];
    await renderApp();

    await sendMessage('Bench 100 for 5');

    expect(await screen.findByText('That is your best yet.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Bench press, 100 kg/ })).toBeOnTheScreen();
    expect(await screen.findByText('1/50 messages today')).toBeOnTheScreen();
  });

  test('keeps an offline note and sends it on reconnection', async () => {
    const { services } = await renderApp({ isOnline: false });
    await sendMessage('Chicken wrap');
    expect(screen.getByText('Offline — saved as note, will process when online')).toBeOnTheScreen();

    act(() => services.network.setOnline(true));

    expect(await screen.findByText('Noted.')).toBeOnTheScreen();
  });

  test('retries a message that the server refused', async () => {
    server.use(
      handleRoute('post', '/chat', () => {
        server.resetHandlers();
        return buildErrorResponse(400, 'invalid_input', 'Check the date on your phone.');
      }),
    );
    await renderApp();
    await sendMessage('Slept 8h');
    await screen.findByText('Check the date on your phone.');

    await pressButton('Retry');

    expect(await screen.findByText('Noted.')).toBeOnTheScreen();
  });

  test('shows the coach typing until a pending reply is done', async () => {
    chatBackend.reply = { status: 'pending' };
    await renderApp();
    await sendMessage('Any advice?');
    await screen.findByText('1/50 messages today');
    expect(screen.getByLabelText('The coach is typing')).toBeOnTheScreen();

    chatBackend.reply = { text: 'Sleep more.' };

    expect(await screen.findByText('Sleep more.')).toBeOnTheScreen();
  });

  test('keeps a message over the length limit in the composer', async () => {
    await renderApp();

    await sendMessage('a'.repeat(4_001));

    expect(screen.getByText(/over 4,000 characters/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('a'.repeat(4_001));
  });

  test('restores the draft after a restart', async () => {
    const { services, unmount } = await renderApp();
    await pressButton('Oatmeal and a banana');
    unmount();

    await renderApp({ services });

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Oatmeal and a banana');
  });

  test('replaces the composer at the daily limit', async () => {
    backend.usage.flashMessages = 50;
    await renderApp();

    await screen.findByText('Daily limit reached — resets at midnight or upgrade');

    expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen();
  });
});

describe('cards', () => {
  test('shows the current state of an entry that was edited since', async () => {
    const entry = buildWeightEntry({ value: 80 });
    chatBackend.messages = [buildMessage({ cards: [buildSavedCard(entry)] })];

    await renderApp({ entries: [buildWeightEntry({ value: 82 }, { id: entry.id })] });

    expect(await screen.findByRole('button', { name: /^Body weight, 82 kg/ })).toBeOnTheScreen();
  });

  test('marks an entry as removed after Undo', async () => {
    const entry = buildWeightEntry();
    const tombstone = { ...entry, deleted: true, updatedAt: LATER };
    arrangeCardAction(buildSavedCard(entry), 'undo', buildSavedCard(entry, true), tombstone);
    await renderApp({ entries: [entry] });

    await pressButton('Undo Body weight');

    expect(await screen.findByText('Removed from your logbook')).toBeOnTheScreen();
  });

  test('saves the suggested fix of a value that is out of range', async () => {
    const draft = buildWeightEntry({ value: 814 });
    const entry = buildWeightEntry({ value: 81.4 }, { id: draft.id });
    const options = [{ label: 'Use 81.4 kg', entry }];
    arrangeCardAction(
      { type: 'needs_confirmation', draft, options, reason: 'Too heavy.', isDiscarded: false },
      'confirm',
      buildSavedCard(entry),
      entry,
    );
    await renderApp();

    await pressButton('Use 81.4 kg');

    expect(await screen.findByRole('button', { name: /^Body weight, 81.4 kg/ })).toBeOnTheScreen();
  });

  test('shows a draft as saved after it is corrected in the editor', async () => {
    const draft = buildWeightEntry({ value: 814 });
    const card = { type: 'needs_confirmation' as const, draft, options: [], reason: 'Too heavy.' };
    arrangeCardAction({ ...card, isDiscarded: false }, 'discard', { ...card, isDiscarded: true });
    await renderApp();
    await pressButton('Edit');

    fireEvent.changeText(await screen.findByDisplayValue('814'), '81');
    await pressButton(/^Save/);

    expect(await screen.findByRole('button', { name: /^Body weight, 81 kg/ })).toBeOnTheScreen();
  });
});

test('logs a usual meal into today’s total without using a message', async () => {
  const entries = [1, 2].map((daysAgo) =>
    buildMealEntry({ name: 'Porridge', kcal: 415 }, { daysAgo }),
  );
  await renderApp({ entries });

  await pressButton('Log Porridge again');

  await waitFor(() => expect(backend.entries).toHaveLength(3));
  expect(screen.getByText('415')).toBeOnTheScreen();
  expect(chatBackend.requests).toEqual([]);
});
