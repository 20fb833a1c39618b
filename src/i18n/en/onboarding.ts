export const onboarding = {
  stepCount: 'Step %{number} of %{total}',
  finish: 'Start logging',
  optional: 'Optional',
  numberRange: 'Enter a number from %{min} to %{max}.',
  integerRange: 'Enter a whole number from %{min} to %{max}.',
  signOut: {
    title: 'Use another account?',
    message: 'You can finish setting up this one the next time you sign in.',
    confirm: 'Sign out',
  },
  goal: {
    headline: 'What are you',
    headlineAccent: 'working towards?',
    description: 'Your coach shapes its advice around this. You can change it later.',
    required: 'Choose the one that matters most.',
  },
  goalTypes: {
    build_muscle: { title: 'Build muscle', description: 'Eat enough and add volume' },
    lose_fat: { title: 'Lose fat', description: 'Lose steadily, stay strong' },
    strength: { title: 'Get stronger', description: 'Put more weight on the bar' },
    health: { title: 'Stay healthy', description: 'Sleep, move and keep good habits' },
  },
  profile: {
    headline: 'Where are you',
    headlineAccent: 'starting from?',
    description: 'Choose your units. The rest can wait if you like.',
    displayName: 'Your name',
    units: 'Units',
    kg: 'Kilograms',
    lb: 'Pounds',
    currentWeight: 'Current weight',
    targetWeight: 'Target weight',
  },
  targets: {
    headline: 'Any numbers',
    headlineAccent: 'to aim for?',
    description:
      'Each one becomes a goal that your coach keeps an eye on. Skip any you’re unsure of.',
    kcal: 'Calories a day',
    proteinG: 'Protein a day',
    workoutsPerWeek: 'Workouts a week',
  },
};
