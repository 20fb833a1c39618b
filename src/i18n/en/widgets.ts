export const widgets = {
  slotName: 'Chart %{number}',
  staleRange: '%{range} to %{date}',
  increase: '↑ %{amount}',
  decrease: '↓ %{amount}',
  noData: 'Nothing logged in this period yet.',
  signedOut: { title: 'Chalkline', message: 'Open the app to sign in.' },
  unassigned: {
    title: 'Choose a chart',
    message: 'Tap ••• on a dashboard chart, then Add to home screen.',
    action: 'Open dashboards',
  },
  add: 'Add to home screen',
  replace: {
    title: 'Replace a chart',
    subtitle: 'Your home screen holds up to %{slotCount} charts. Choose the one to replace.',
  },
  steps: {
    title: 'Add it to your home screen',
    subtitle: 'The widget called %{slotName} now shows this chart.',
    hold: 'Touch and hold your home screen',
    holdDetail: 'Use an empty area between the apps',
    find: 'Find Chalkline among the widgets',
    findDetail: 'Tap Edit, then Add Widget',
    findDetailAndroid: 'Tap Widgets, then search for Chalkline',
    choose: 'Add %{slotName}',
    chooseDetail: 'It comes in small and medium',
  },
};
