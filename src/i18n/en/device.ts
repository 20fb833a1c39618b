export const device = {
  notificationChannels: {
    coach: 'Messages from your coach',
    reminders: 'Reminders',
    restTimer: 'Rest timer',
    workout: 'Workout in progress',
  },
};
