export const errors = {
  offline: 'You’re offline. Check your connection and try again.',
  timeout: 'That took too long. Check your connection and try again.',
  unknown: 'Something went wrong. Try again in a moment.',
  accountLoad: {
    title: 'Couldn’t open your account',
    signOut: 'Use another account',
  },
  crash: {
    title: 'Something went wrong',
    message: 'Your log is safe on this phone.',
    action: 'Try again',
  },
  storageFull: {
    title: 'Your phone’s storage is full',
    message: 'Keep Chalkline open until your changes sync, or free up some space.',
  },
};
