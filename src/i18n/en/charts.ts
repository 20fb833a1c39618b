export const charts = {
  weekOf: 'Week of %{date}',
  notLogged: 'Not logged',
  summary: {
    empty: '%{label}: nothing logged.',
    single: '%{label}: %{first} on %{firstDate}.',
    range:
      '%{label}: from %{first} on %{firstDate} to %{last} on %{lastDate}. Lowest %{lowest}, highest %{highest}.',
    goal: 'Goal %{goal}.',
    heatmap: '%{label}: logged on %{loggedCount} of %{dayCount} days.',
  },
};
