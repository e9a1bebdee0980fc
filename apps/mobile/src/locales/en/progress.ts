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
    former: 'earlier rules',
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
    average_one:
      'Your last session in this scoring makes {{average}} out of {{max}}.',
    average_other:
      'Your last {{count}} sessions average {{average}} out of {{max}}.',
    next: '{{level}} starts at {{needed}}.',
    top: 'You are at the top level.'
  },
  metric: {
    total: 'Total',
    matchTotal: 'Best in a match',
    seriesBest: 'Best series',
    meanRadius: 'Mean radius',
    perTen: 'Per 10 shots'
  },
  figure: {
    sessions: 'Sessions',
    shots: 'Shots',
    average: 'Average',
    best: 'Best',
    worst: 'Worst',
    innerTens: 'Inner tens',
    matchAverage: 'Match average'
  },
  period: {
    title: 'Period',
    all: 'All time',
    month: 'Past month',
    quarter: 'Past 3 months',
    year: 'Past year',
    season: 'Season {{year}}',
    dates: 'Choose dates',
    from: 'From',
    to: 'To'
  },
  filter: {
    course: 'Length or stage',
    allCourses: 'All lengths',
    usualCourse: 'Your usual length',
    kind: 'Match or training',
    allKinds: 'All types',
    match: 'Matches',
    training: 'Training',
    firearm: 'Firearm',
    allFirearms: 'All firearms',
    nothing: 'No session matches these filters',
    clear: 'Clear filters'
  },
  records: {
    title: 'Records',
    recent: 'Recent records',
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
  held: {
    record: 'Personal record',
    season: 'Season best',
    former: 'Former record'
  },
  celebration: {
    title: 'New personal record',
    beat: '{{margin}} on your previous best of {{previous}}',
    beatOnInnerTens: 'Equal to your best, with more inner tens',
    goalTitle: 'Goal reached',
    goal: 'You reached your goal of {{total}}',
    more_one: 'And {{count}} more record',
    more_other: 'And {{count}} more records',
    notification: '{{discipline}}, {{name}}: {{value}}. {{beat}}.'
  },
  trend: {
    title: 'Over time',
    score: 'Score',
    compareAround: 'Compare before and after',
    match: 'Match',
    noValue: 'No value',
    average: 'Rolling average {{value}}',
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
      goal: 'Goal',
      gear: 'Service or sights'
    },
    thinned:
      'Dots are the highs and lows of {{sessions}} sessions. The average counts them all.',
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
    target: 'Target',
    summary: 'Heat map of {{shots}} shots. The table below gives each zone.',
    drawn: '{{drawn}} of {{shots}} shots drawn',
    fewer: 'Fewer',
    more: 'More',
    noPositions: 'No shot positions yet',
    noPositionsHint:
      'A scoreboard, a scan or taps on the target give them. The table counts every ring that you entered.',
    noShots: 'No single shots yet',
    noShotsHint: 'Series totals cannot be split into zones.'
  },
  matches: {
    title: 'Matches',
    none: 'No matches to show',
    noneHint:
      'Turn on “This was a match” in a session’s details, or widen the filters.',
    againstTraining: 'Match against training',
    short: { training: 'Training', match: 'Matches' }
  },
  goals: {
    title: 'Goals',
    one: 'Goal',
    add: 'Set a goal',
    edit: 'Edit goal',
    none: 'No goal yet',
    noneHint:
      'Set a total to aim for. It shows on Home and as a line on your chart.',
    total: 'Total to reach',
    totalHint: 'Your own target, or a qualifying score from your federation.',
    byDate: 'By',
    fromDate: 'Count sessions from',
    isMatchOnly: 'Only matches count',
    totalBy: '{{total}} by {{day}}',
    reached: 'Reached',
    aboveBest: '{{points}} above your best',
    ended: 'Date passed',
    facts: {
      match:
        'Match average {{average}} · best {{best}} · reached in {{reached}} of {{sessions}}',
      any: 'Recent average {{average}} · best {{best}} · reached in {{reached}} of {{sessions}}'
    },
    waiting: {
      match: 'No match of this length counts yet.',
      any: 'No session of this length counts yet.'
    },
    basis: 'Each average is of the last ten sessions that count for the goal.'
  },
  seasons: {
    title: 'Seasons',
    one: 'Season',
    none: 'No season to show yet',
    start: 'Season starts in',
    matchAverage: 'Match average'
  },
  report: {
    title: 'Season report',
    hint: 'One page with figures, chart, matches, heat map, rounds and cost.',
    share: 'Share as PDF',
    file: 'season',
    scored: 'Sessions of this length',
    allSessions: 'All sessions',
    bestRank: 'Best rank',
    rounds: 'Rounds fired',
    cost: 'Cost',
    venue: 'Venue',
    rank: 'Rank',
    legend: 'Dots: training. Rings: matches. Line: rolling average.',
    thinnedLegend:
      'Highs and lows, in training (dots) and matches (rings). Line: rolling average of all.',
    noMatches: 'No match in this season.',
    latestMatches: 'The latest {{shown}} of {{all}} matches.'
  },
  compare: {
    title: 'Compare',
    by: {
      sessions: 'Sessions',
      periods: 'Periods',
      change: 'Change',
      firearms: 'Firearms',
      lots: 'Lots'
    },
    before: 'Before',
    after: 'After',
    overall: 'Overall',
    difference: 'Gap',
    overlay: 'The two groups on one target. The tables give their sizes.',
    averageGroup: 'Each ellipse is the group of an average session.',
    noPositions: '{{name}}: no positions',
    nothing: 'Nothing to compare yet',
    needs: {
      sessions: 'Log two scored sessions, or widen the filters.',
      firearms:
        'Shoot this discipline with two firearms, and name them in your sessions.',
      lots: 'Name the ammunition lot in your sessions. It takes two lots.',
      change:
        'Log a service or a sight change in Gear, and name that firearm in your sessions.'
    }
  },
  verdict: {
    clear: 'More than chance explains',
    chance: 'Chance can explain this',
    none: 'No verdict',
    lead: 'The gap is {{amount}} in favour of “{{name}}”.',
    leadBeyondTrend:
      'With your own trend taken out, the gap is {{amount}} in favour of “{{name}}”.',
    amount: {
      total: '{{size}} points',
      perTen: '{{size}} points per 10 shots',
      meanRadius: '{{size}} of mean radius'
    },
    'too-few':
      'It takes at least three sessions on each side, over several days.',
    'no-shared-dates':
      'These lots were not used in one firearm on the same dates, so your own form may explain the gap.',
    overlap: 'These periods overlap. Choose two that do not.',
    'no-detail': 'Both sessions need their shots, or three series totals.'
  }
};
