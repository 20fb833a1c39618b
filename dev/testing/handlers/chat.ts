import type { HttpHandler } from 'msw';

import type {
  Attachment,
  Capabilities,
  ChatRequest,
  ChatTurn,
  Entry,
  Message,
  MessagePage,
  UserFact,
  UserFactPage,
  UserFactTextRequest,
} from '../../../src/api';
import { createId } from '../../../src/lib';
import { backend, storeEntries } from '../backend';
import { buildErrorResponse, buildPage, handleRoute } from '../http';

interface ChatBackend {
  /** Newest first. */
  messages: Message[];
  /** The reply to each message, and the entries that it saves. */
  reply: Partial<Message>;
  replyEntries: Entry[];
  requests: ChatRequest[];
  capabilities: Capabilities;
  facts: UserFact[];
}

function buildChatBackend(): ChatBackend {
  return {
    messages: [],
    reply: { text: 'Noted.' },
    replyEntries: [],
    requests: [],
    capabilities: { flash: false, pro: false, vision: false, transcription: false, speech: false },
    facts: [],
  };
}

/** The in-memory server's chat data. Tests may read and replace it. */
export const chatBackend = buildChatBackend();

let lastSequence = 0;

export function buildMessage(overrides: Partial<Message> = {}): Message {
  return {
    id: createId(),
    sequence: ++lastSequence,
    role: 'coach',
    text: '',
    createdAt: new Date().toISOString(),
    source: 'chat',
    attachments: [],
    inReplyTo: null,
    status: 'done',
    model: '',
    cards: [],
    closingText: '',
    followUps: [],
    entryIds: [],
    ...overrides,
  };
}

export function buildUserFact(text: string): UserFact {
  return { id: createId(), text, category: 'other', createdAt: new Date().toISOString() };
}

function storeTurn(message: Message): ChatTurn {
  const reply = buildMessage({ ...chatBackend.reply, inReplyTo: message.id });
  const others = chatBackend.messages.filter(
    ({ id, inReplyTo }) => (inReplyTo ?? id) !== message.id,
  );
  chatBackend.messages = [reply, message, ...others];
  return { status: reply.status, message, reply, entries: storeEntries(chatBackend.replyEntries) };
}

function createFactHandlers(): HttpHandler[] {
  return [
    handleRoute<UserFactPage>('get', '/facts', () => buildPage(chatBackend.facts)),
    handleRoute<UserFact, UserFactTextRequest>('post', '/facts', ({ body }) => {
      const fact = buildUserFact(body.text);
      chatBackend.facts.push(fact);
      return fact;
    }),
    handleRoute<UserFact, UserFactTextRequest>('put', '/facts/:id', ({ body, params }) => {
      const fact = chatBackend.facts.find(({ id }) => id === params.id);
      return fact ? Object.assign(fact, body) : buildErrorResponse(404, 'not_found');
    }),
    handleRoute('delete', '/facts/:id', ({ params }) => {
      chatBackend.facts = chatBackend.facts.filter(({ id }) => id !== params.id);
    }),
  ];
}

export function createChatHandlers(): HttpHandler[] {
  Object.assign(chatBackend, buildChatBackend());
  return [
    ...createFactHandlers(),
    handleRoute<Capabilities>('get', '/capabilities', () => chatBackend.capabilities),
    handleRoute<MessagePage>('get', '/messages', () => buildPage(chatBackend.messages)),
    handleRoute<ChatTurn, ChatRequest>('post', '/chat', ({ body }) => {
      const { id, text, createdAt, source = 'chat' } = body;
      chatBackend.requests.push(body);
      backend.usage.flashMessages++;
      return storeTurn(buildMessage({ id, text, createdAt, source, role: 'user' }));
    }),
    handleRoute<ChatTurn>('get', '/chat/:id', ({ params }) => {
      const message = chatBackend.messages.find(({ id }) => id === params.id);
      return message ? storeTurn(message) : buildErrorResponse(404, 'not_found');
    }),
    handleRoute('post', '/messages/:id/speech', () =>
      buildErrorResponse(409, 'speech_unavailable'),
    ),
    handleRoute<Attachment>('post', '/uploads', () => ({
      id: createId(),
      kind: 'image',
      bytes: 1_024,
      createdAt: new Date().toISOString(),
    })),
  ];
}
