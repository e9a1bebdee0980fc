export const sessions = {
  shots_one: '{{count}} shot',
  shots_other: '{{count}} shots',
  warmups_one: '{{count}} warm-up shot',
  warmups_other: '{{count}} warm-up shots',
  source: {
    manual: 'Manual',
    scoreboard: 'Scoreboard',
    scan: 'Scan',
    rangeFile: 'Range file'
  },
  badge: {
    match: 'Match',
    edited: 'Edited',
    future: 'Future date',
    needsDiscipline: 'Needs a discipline',
    unsent: 'Not synced yet'
  },
  match: {
    matchName: 'Match name',
    venue: 'Venue',
    matchLevel: 'Level',
    rank: 'Rank',
    fieldSize: 'Field size',
    levels: {
      club: 'Club',
      regional: 'Regional',
      national: 'National',
      international: 'International'
    },
    ranked: 'Rank {{rank}}',
    rankedOf: 'Rank {{rank}} of {{fieldSize}}',
    field_one: '{{count}} competitor',
    field_other: '{{count}} competitors'
  },
  list: {
    type: 'Type',
    types: {
      training: 'Training',
      match: 'Matches',
      podium: 'Top three',
      club: 'Club matches',
      regional: 'Regional matches',
      national: 'National matches',
      international: 'International matches'
    },
    count_one: '{{number}} session',
    count_other: '{{number}} sessions',
    source: 'Source',
    withRangeFiles: 'Synced, or imported from a range file',
    emptyTitle: 'No sessions yet',
    emptyMessage: 'Tap in a score, or import the file from your range.',
    noMatch: 'No session matches these filters',
    clearFilters: 'Clear filters'
  },
  picker: {
    title: 'Pick a session',
    empty: 'Log or sync a session first.'
  },
  detail: {
    missingTitle: 'Session not found',
    missingMessage: 'It was deleted, or has not reached this device yet.',
    toList: 'See all sessions',
    outOf: 'of {{max}}',
    noScore: 'No score',
    inDecimals: '{{total}} in decimals',
    inRings: '{{total}} in whole rings',
    unscored_one: '{{count}} unscored',
    unscored_other: '{{count}} unscored',
    compare: 'Compare with another',
    share: 'Share the target',
    shareFailed: 'The picture could not be shared. Try again.',
    deleted: 'Session deleted'
  },
  dryFire: 'Dry fire, {{minutes}} min',
  form: {
    editTitle: 'Edit session',
    parts: 'Part of the form',
    scores: 'Scores',
    details: 'Gear and details',
    method: 'How to enter the score',
    methods: {
      shots: 'Each shot',
      series: 'Series totals',
      card: 'Card totals',
      session: 'One total',
      stage: 'Stage totals',
      unscored: 'No score',
      'dry-fire': 'Dry fire'
    },
    card: 'Card {{number}}',
    addCard: 'Add a card',
    cardCount: 'Cards',
    shotsPerCard: 'Shots per card',
    total: 'Total',
    shots: 'Shots',
    innerTensOf: 'X or V count, row {{number}}',
    allInnerTens: 'X or V count of the whole session',
    shotsOf: 'Shots, row {{number}}',
    minutes: 'Minutes',
    dryFireHint: 'Dry fire touches no stock, record or level.',
    unverifiedFaces:
      'The targets and gauge of this discipline are unverified: precision first, then rapid fire. If yours differ, duplicate it under More → Disciplines.',
    unfinished: 'Your session of {{day}} is not saved yet.',
    restored: 'Your unsaved entry for {{day}} is back.',
    draftKept: 'Not saved yet. Your entry is kept as a draft.',
    startOver: 'Start over',
    draftFailed:
      'This device could not store the draft. Keep this screen open until you have saved.',
    needsUpdate:
      'This discipline is from a newer version. Update the app to change the scores.',
    locked:
      'These scores come from a scoreboard and cannot be retyped. You can change which shots count.',
    series: 'Series {{number}}',
    addSeries: 'Add a series',
    toDetails: 'Warm-up shots and gear',
    course: 'Course',
    stage: 'Stage',
    allStages: 'Whole match',
    seriesCount: 'Series',
    shotsPerSeries: 'Shots per series',
    fewer: 'Fewer: {{label}}',
    more: 'More: {{label}}',
    decimals: 'Decimal scores',
    warmupShots: 'Warm-up shots',
    countsHint: 'These count for cost and wear, not for the score.',
    unscoredRounds: 'Unscored rounds',
    roundsFired: 'Rounds fired',
    isMatch: 'This was a match'
  },
  question: {
    'other-scores': {
      title: 'Save without the other scores?',
      message:
        'You also entered scores in another way. Only “{{method}}” is saved.'
    },
    positions: {
      title: 'Save without their positions?',
      message_one:
        '{{count}} shot was placed on another target. It keeps its score and loses its position.',
      message_other:
        '{{count}} shots were placed on another target. They keep their scores and lose their positions.'
    },
    'set-aside': {
      title: 'Save without the shots set aside?',
      message_one:
        '{{count}} shot is set aside. Saving these scores removes it.',
      message_other:
        '{{count}} shots are set aside. Saving these scores removes them.'
    },
    'warmup-values': {
      title: 'Save without their values?',
      message_one:
        '{{count}} warm-up shot is above this discipline’s top ring. It will count only as a round fired.',
      message_other:
        '{{count}} warm-up shots are above this discipline’s top ring. They will count only as rounds fired.'
    },
    gap: {
      title: 'Save with a gap?',
      message_one:
        'Shot {{shot}} of series {{series}} is empty. For a miss, enter 0.',
      message_other:
        '{{count}} shots are empty, from shot {{shot}} of series {{series}}. For a miss, enter 0.'
    }
  },
  keypad: {
    cell: 'Series {{series}}, shot {{shot}}: {{value}}',
    emptyCell: 'empty',
    progress: '{{entered}} of {{planned}} shots',
    complete: 'Tap a shot to correct it',
    undo: 'Undo the last shot',
    erase: 'Erase this shot',
    otherRing: 'Choose another ring',
    useTarget: 'Place shots on the target',
    useKeys: 'Use the keypad',
    target: 'Tap where the shot landed'
  },
  problem: {
    'text-too-long': 'Text is limited to 10,000 characters.',
    'not-a-rank': 'Enter a whole number from 1 to 100,000.',
    'rank-beyond-field': 'The rank cannot be above the field size.',
    'not-minutes': 'Enter whole minutes from 1 to 1,440.',
    'bad-shots': '1 to 1,000.',
    'bad-inner-tens': '0 to {{best}}.',
    'no-shots': 'Enter at least one shot, series total or round.',
    'not-a-count': 'Enter a whole number from 0 to 1,000.',
    'too-many-shots': 'A session is limited to 1,000 shots.',
    'notes-too-long': 'Notes are limited to 10,000 characters.',
    'above-top-ring':
      'Shot {{shot}} of series {{series}} is above {{best}}, the best ring of this discipline.',
    'needs-decimal':
      'Shot {{shot}} of series {{series}} has no decimal. Enter it again, or turn off decimal scores.',
    'bad-total': 'Enter a total from 0 to {{best}}.',
    'needs-whole-total':
      'Enter whole rings, or turn on decimal scores under “Gear and details”.',
    'needs-tenths': 'Use one decimal at most.'
  },
  import: { short: 'Import', title: 'Import results' }
};
