export const progress = {
  empty: {
    title: 'Your progress starts with one session',
    message:
      'Log or sync a scored session to see your records, charts and heat map.'
  },
  course: {
    fullMatch: 'Full match',
    shots_one: '{{count}} shot',
    shots_other: '{{count}} shots',
    whole: 'whole rings',
    decimal: 'decimal'
  },
  level: {
    title: 'Level',
    unknown: 'Not enough data',
    beginner: 'Beginner',
    development: 'Development',
    competition: 'Competition',
    elite: 'Elite',
    missing_one: '{{count}} more scored session gives you a level.',
    missing_other: '{{count}} more scored sessions give you a level.',
    next: 'Your last {{sessions}} sessions average {{average}} out of {{max}}. {{level}} starts at {{needed}}.',
    top: 'Your last {{sessions}} sessions average {{average}} out of {{max}}, at the top level.'
  },
  metric: {
    total: 'Total',
    seriesBest: 'Best series',
    meanRadius: 'Mean radius',
    perTen: 'Per 10 shots'
  },
  records: {
    title: 'Records',
    recent: 'Recent records',
    period: 'Period of the records',
    allTime: 'All-time',
    season: 'Season {{year}}',
    noneThisSeason: 'No result this season',
    noneThisSeasonHint: 'Your first scored session of the year sets the mark.',
    noRadius: 'Needs ten shots with positions',
    others: 'Other lengths and stages',
    first: 'First mark',
    moreInnerTens: 'More inner tens',
    edited: 'Edited',
    record: 'Record',
    openSession: 'Open the session',
    runnersUp: 'Runners-up',
    history: 'How it rose',
    gone: 'No result holds this record',
    goneHint: 'It returns with your next session of this kind.'
  },
  honour: {
    record: 'Personal record',
    season: 'Season best',
    former: 'Former record'
  },
  celebration: {
    title: 'New personal record',
    beat: '{{margin}} on your previous best of {{previous}}',
    beatOnInnerTens: 'Equal to your best, with more inner tens',
    more_one: 'And {{count}} more record',
    more_other: 'And {{count}} more records',
    notification: '{{discipline}}, {{name}}: {{value}}. {{beat}}.'
  },
  trend: {
    title: 'Over time',
    score: 'Score',
    period: 'Period of the charts',
    periods: {
      month: '1 month',
      quarter: '3 months',
      year: '1 year',
      all: 'All'
    },
    length: 'Length',
    anyLength: 'All lengths',
    kind: 'Match or training',
    kinds: { all: 'All sessions', match: 'Matches', training: 'Training' },
    match: 'Match',
    noValue: 'No value',
    average: 'Rolling average {{value}}',
    figures: {
      sessions: 'Sessions',
      mean: 'Average',
      best: 'Best',
      worst: 'Worst'
    },
    tooFew: 'Not enough sessions for a chart',
    tooFewHint:
      'A chart needs two sessions. Log another, or widen the period and filters.',
    noRadius: 'No group sizes to chart',
    noRadiusHint:
      'It needs two sessions with shot positions, from a scoreboard, a scan or taps on the target.',
    legend: {
      session: 'Session',
      average: 'Rolling average',
      record: 'Record',
      gear: 'Service or sights'
    },
    thinned:
      'Dots are a sample of {{sessions}} sessions. The average counts them all.',
    summary:
      '{{metric}} in {{sessions}} sessions, from {{from}} to {{to}}. Lowest {{lowest}}, highest {{highest}}, average {{mean}}, latest {{latest}}.'
  },
  lost: {
    title: 'Where points go',
    basis: '{{course}}, last {{sessions}} sessions',
    tooFew: 'Too few sessions to tell',
    tooFewHint:
      'This needs three sessions of the same length. You have {{sessions}}.',
    bySeries: 'By series',
    byStage: 'By stage',
    series: 'Series {{number}}',
    average: 'Average',
    lost: 'Lost',
    weak: '{{part}} costs you the most.',
    noWeakPart: 'No weak spot is certain yet.',
    potential: 'Total against potential',
    potentialGap:
      'Centring your group would add {{points}} points to a session.',
    centred: 'Group already centred.',
    noPotential: 'Needs three sessions with shot positions on a known target.',
    form: 'Last ten against the ten before',
    up: 'Improving: from {{earlier}} to {{recent}}.',
    down: 'Slipping: from {{earlier}} to {{recent}}.',
    steady:
      'Steady: from {{earlier}} to {{recent}}, within your usual variation.',
    noForm: 'A trend needs 20 sessions of this length. You have {{sessions}}.'
  },
  heat: {
    title: 'Heat map',
    discipline: 'Discipline of the heat map',
    period: 'Period of the heat map',
    periods: {
      month: 'Past month',
      quarter: 'Past 3 months',
      year: 'Past year',
      all: 'All time'
    },
    target: 'Target',
    summary: 'Heat map of {{shots}} shots. The table below gives each zone.',
    drawn: '{{drawn}} of {{shots}} shots drawn',
    fewer: 'Fewer',
    more: 'More',
    noPositions: 'No shot positions yet',
    noPositionsHint:
      'A scoreboard, a scan or taps on the target give them. The table counts every ring that you entered.',
    noSessions: 'No sessions in this period',
    noSessionsHint: 'Choose a longer period.',
    noShots: 'No single shots yet',
    noShotsHint: 'Series totals cannot be split into zones.'
  }
};
