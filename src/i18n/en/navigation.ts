export const navigation = {
  tabs: { Coach: 'Coach', Logbook: 'Logbook', Train: 'Train', Progress: 'Progress' },
};
