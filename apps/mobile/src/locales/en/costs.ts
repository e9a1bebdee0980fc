export const costs = {
  session: 'Cost',
  total: 'Total',
  ammo: 'Ammunition',
  upkeep: 'Upkeep',
  atLeast: 'At least {{amount}}',
  orMore: 'or more',
  rounds: '{{rounds}}, warm-up included',
  perShotNote: '{{amount}} a shot',
  noPrice:
    'Choose a lot, or ammunition with a price, to see what the rounds cost.',
  perShot: 'Per shot',
  perSession: 'Per session',
  thisWeek: 'This week',
  thisMonth: 'This month',
  allTime: 'All time',
  allFirearms: 'All firearms',
  firearm: 'Firearm',
  period: 'Period',
  unit: {
    week: 'Weeks',
    month: 'Months'
  },
  chart: {
    week: 'Cost per week',
    month: 'Cost per month'
  },
  earlier: 'Earlier',
  later: 'Later',
  sessions_one: '{{count}} session',
  sessions_other: '{{count}} sessions',
  upkeepShare: '{{amount}} upkeep',
  unspread: 'Upkeep not yet spread',
  unspreadHint: 'Paid, with no rounds fired since',
  unpriced_one:
    '{{count}} session has no ammunition price, so the totals leave its rounds out.',
  unpriced_other:
    '{{count}} sessions have no ammunition price, so the totals leave their rounds out.',
  emptyTitle: 'No costs yet',
  emptyBody:
    'Log a session with a firearm and a lot, and its cost appears here.',
  nothingToChart: 'No known costs in these dates.',
  drawn: 'In place of {{lot}}, which had run out'
};
