import { api } from '../../api';

/** Moves a reminder's switch at once, and moves it back if the request fails. */
export const { useUpdateReminderMutation } = api.enhanceEndpoints({
  endpoints: {
    updateReminder: {
      async onQueryStarted({ id, patchedReminderInputRequest }, { dispatch, queryFulfilled }) {
        const patch = dispatch(
          api.util.updateQueryData('listReminders', undefined, ({ results }) => {
            const reminder = results.find((candidate) => candidate.id === id);
            if (reminder) reminder.active = patchedReminderInputRequest.active ?? reminder.active;
          }),
        );
        await queryFulfilled.catch(patch.undo);
      },
    },
  },
});
