export const settings = {
  offline: {
    title: 'You’re offline',
    message: 'You can change these again once you’re connected.',
  },
  appearance: {
    title: 'Appearance',
    theme: 'Theme',
    themes: { system: 'System', light: 'Light', dark: 'Dark', ocean: 'Ocean', forest: 'Forest' },
  },
  coach: {
    title: 'Coach',
    proactive: 'Proactive coaching',
    notifications: 'Notifications',
    notificationStatuses: { granted: 'Allowed', denied: 'Off', undetermined: 'Turn on' },
    facts: 'What your coach remembers',
    llmConsent: 'Use an AI model',
    llmConsentMessage:
      'Photos, recordings and messages that your coach can’t work out alone go to this service’s AI provider, with your recent messages, goals, a logbook summary and what your coach remembers. Your name and email address don’t.',
  },
  profile: {
    title: 'About you',
    name: 'Name',
    noName: 'Not set',
    nameQuestion: 'What should we call you?',
    goal: 'Goal',
    goalQuestion: 'What are you working towards?',
  },
  plans: {
    title: 'Plans',
    compare: 'Plans and prices',
  },
  legal: { title: 'About Chalkline' },
  account: {
    title: 'Account',
    email: 'Signed in as',
  },
  signOut: {
    action: 'Sign out',
    inProgress: 'Signing out…',
    synced: {
      title: 'Sign out?',
      message: 'Your logbook is removed from this phone. It stays safe in your account.',
      confirm: 'Sign out',
    },
    unsynced: {
      title: { one: '1 item hasn’t synced yet', other: '%{count} items haven’t synced yet' },
      message:
        'Signing out clears this phone, so anything that hasn’t reached your account is lost.',
      confirm: 'Sign out anyway',
    },
    cancel: 'Stay signed in',
  },
  deletion: {
    title: 'Delete account',
    headline: 'This erases',
    headlineAccent: 'everything.',
    description: 'It can’t be undone. If you want a copy of your data, export it first.',
    dataTitle: 'Your data is erased',
    data: 'Entries, goals, messages and uploads, within 30 days.',
    devicesTitle: 'Every phone is signed out',
    devices: 'Straight away. We email you once the data is gone.',
    subscriptionTitle: 'Any subscription stops',
    subscription: 'It won’t renew, and time left on it is lost.',
    submit: 'Delete my account',
    confirmTitle: 'Delete this account?',
    confirmMessage: 'Everything logged under %{email} will be erased for good.',
    confirm: 'Delete for good',
    completed: 'Your account is deleted.',
  },
};
