export const legal = {
  titles: { privacy: 'Privacy', terms: 'Terms', credits: 'Data credits' },
  summaries: {
    privacy: 'Your log is used to coach you. There are no adverts and no trackers.',
    terms: 'Chalkline keeps your log and coaches you from it. It isn’t medical advice.',
    credits: 'Food and exercise details come from open data. Thank you to those who publish it.',
  },
  inShort: 'In short',
  sections: {
    storedData: {
      title: 'What we keep',
      body: 'Your email address, profile, entries, goals, workout plans, reminders, messages, uploads and what your coach remembers. They are on our server, with a copy of your logbook on your phone so that it works offline.',
    },
    llm: {
      title: 'AI models',
      body: 'Nothing goes to an AI model until you allow it. Then photos, recordings and messages that the coach can’t work out alone go to this service’s AI provider, with your recent messages, goals, a logbook summary and what the coach remembers. Your name and email address don’t. You can turn this off in Settings.',
    },
    media: {
      title: 'Camera and microphone',
      body: 'They are on only while you scan, film or record. Location and other hidden details are removed from photos and recordings before they are stored.',
    },
    otherServices: {
      title: 'Sign-in and payment',
      body: 'If you sign in with Apple or Google, we keep only your email address and their ID for you. Your IP address is kept briefly to limit sign-in codes. The payment provider gets your email address and takes your card details, which never reach us.',
    },
    crashReports: {
      title: 'Crash reports',
      body: 'When the app crashes or can’t sync, it may tell Sentry the kind of error, where it happened and what phone it was on. Reports hold no entries, messages or account details.',
    },
    control: {
      title: 'Your choices',
      body: 'In Settings you can export everything, edit what your coach remembers, or delete your account. An entry that you delete is hidden, so that it can be restored. Deleting your account erases every record and file within 30 days.',
    },
    health: {
      title: 'Your health comes first',
      body: 'The coach doesn’t diagnose or treat anything. See a professional about pain, fainting, injury or worries about eating, and before a big change to your training or diet.',
    },
    estimates: {
      title: 'Figures can be wrong',
      body: 'Calories from a photo or a description, one-rep maxes and trends are estimates, and food tables have mistakes. You can edit every entry. For allergens, read the packet.',
    },
    content: {
      title: 'Your log is yours',
      body: 'We store and process it only to run Chalkline for you. Upload only what you have the right to share, and don’t try to reach other people’s accounts or get round the limits.',
    },
    subscriptions: {
      title: 'Plans and payment',
      body: 'Every plan has daily limits, which reset at midnight. A paid plan renews each month until you cancel it in Settings, then runs to the end of the month you paid for. A promo code applies to the first month, once for each account.',
    },
    leaving: {
      title: 'Leaving',
      body: 'When a paid plan ends, you go back to Free and keep everything you logged. You can delete your account at any time.',
    },
    openFoodFacts: {
      title: 'Open Food Facts',
      body: 'Packaged products include information from Open Food Facts, made available under the Open Database Licence (ODbL) 1.0.',
    },
    usda: {
      title: 'US Department of Agriculture',
      body: 'Foods, portions and more products come from FNDDS 2021–2023, Standard Reference 28 and Branded Foods, all in the public domain.',
    },
    exercises: {
      title: 'free-exercise-db',
      body: 'The exercise list is based on free-exercise-db, released under the Unlicense.',
    },
    design: {
      title: 'Type and icons',
      body: 'Text is set in Inter, under the SIL Open Font Licence. Icons are Ionicons, under the MIT Licence.',
    },
  },
};
