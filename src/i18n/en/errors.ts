export const errors = {
  offline: 'Chalkline can’t be reached. Check your connection and try again.',
  timeout: 'That took too long. Check your connection and try again.',
  unknown: 'Something went wrong. Try again in a moment.',
  accountLoad: 'Couldn’t open your account',
  signInAgain: 'Sign in again',
  crash: {
    title: 'Something went wrong',
    message: 'Your log is safe on this phone. If this keeps happening, sign in again.',
  },
  storageFull: {
    title: 'Your phone’s storage is full',
    message: 'Keep Chalkline open until your changes sync, or free up some space.',
  },
};
