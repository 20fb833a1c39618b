import type { HttpHandler } from 'msw';

import type { Notifications, Reminder, ReminderInputRequest, ReminderPage } from '../../../src/api';
import { createId } from '../../../src/lib';
import { buildErrorResponse, buildPage, handleRoute } from '../http';

interface ReminderBackend extends Notifications {
  reminders: Reminder[];
}

function buildReminderBackend(): ReminderBackend {
  return { reminders: [], occurrences: [], nudges: [] };
}

/** The in-memory server's reminders and notifications. Tests may read and replace them. */
export const reminderBackend = buildReminderBackend();

export function buildReminder(overrides: Partial<Reminder> = {}): Reminder {
  return {
    id: createId(),
    userId: createId(),
    text: 'Do cardio',
    rrule: 'FREQ=WEEKLY;BYDAY=MO,WE,FR;BYHOUR=7;BYMINUTE=0',
    nextFireAt: '2027-01-11T07:00:00Z',
    adaptive: false,
    active: true,
    condition: null,
    schedule: {
      frequency: 'weekly',
      interval: 1,
      hours: [7],
      minute: 0,
      weekdays: [0, 2, 4],
      monthDays: [],
      weekOfMonth: null,
      startDate: '2027-01-04',
      endDate: null,
    },
    ...overrides,
  };
}

export function createReminderHandlers(): HttpHandler[] {
  Object.assign(reminderBackend, buildReminderBackend());
  return [
    handleRoute<Notifications>('get', '/notifications', () => reminderBackend),
    handleRoute<ReminderPage>('get', '/reminders', () => buildPage(reminderBackend.reminders)),
    handleRoute<Reminder, ReminderInputRequest>('post', '/reminders', ({ body }) => {
      const reminder = buildReminder(body);
      reminderBackend.reminders.push(reminder);
      return reminder;
    }),
    handleRoute<Reminder, ReminderInputRequest>('patch', '/reminders/:id', ({ body, params }) => {
      const reminder = reminderBackend.reminders.find(({ id }) => id === params.id);
      return reminder ? Object.assign(reminder, body) : buildErrorResponse(404, 'not_found');
    }),
    handleRoute('delete', '/reminders/:id', ({ params }) => {
      reminderBackend.reminders = reminderBackend.reminders.filter(({ id }) => id !== params.id);
    }),
  ];
}
