export const analysis = {
  target: {
    grid: 'Millimetre grid',
    gridStep: 'Ring sizes unknown. Each square is {{step}}.',
    picture_one: '{{face}} with {{count}} hit',
    picture_other: '{{face}} with {{count}} hits',
    wholeFace: 'Show the whole target',
    zoomToGroup: 'Zoom to the group',
    stage: 'Stage',
    series: 'Series',
    allSeries: 'All',
    seriesNumber: 'Series {{number}}',
    noPositions:
      'These shots have no positions, so there is no group to draw. Place shots on the target as you enter them, scan the card, or use a scoreboard.',
    noPositionsOrFace:
      'These shots have no positions. For this discipline only a scoreboard can give them.',
    unplaced_one: '{{count}} shot has no position and is not drawn.',
    unplaced_other: '{{count}} shots have no position and are not drawn.'
  },
  figure: {
    group: 'Group',
    potential: 'Potential',
    meanRadius: 'Mean radius',
    rhythm: 'Rhythm',
    centre: 'Group centre',
    ellipse: 'Ellipse (2σ)',
    extremeSpread: 'Extreme spread',
    alreadyCentred: 'Group already centred',
    noGain: 'The same if centred',
    ifCentred: '{{gain}} if centred',
    unknownFace: 'Ring sizes unknown',
    needsPositions: 'Needs positions',
    needsTimes: 'Needs shot times',
    seconds: '{{seconds}} s',
    deviation: '± {{seconds}} s'
  },
  shot: {
    start: 'Shot by shot',
    numberOf: 'Shot {{number}} of {{total}}',
    label: 'Shot {{number}}: {{value}}',
    sighter: 'Sighter',
    sinceLast: '{{seconds}} s after the last',
    previous: 'Previous shot',
    next: 'Next shot'
  },
  sights: {
    title: 'Sight correction',
    titleInClicks: 'Sight correction in clicks',
    left: '{{amount}} left',
    right: '{{amount}} right',
    up: '{{amount}} up',
    down: '{{amount}} down',
    centred: 'No correction needed',
    basis_one: 'The way to move the group, from {{count}} shot.',
    basis_other: 'The way to move the group, from {{count}} shots.',
    fewShots: 'Fire at least five before you trust it.',
    movedSince:
      'The sight log has a change on or after this day, so this may be out of date.',
    needsFirearm:
      'Edit the session and choose its firearm to see this in clicks.',
    needsClickValue: 'Enter this firearm’s click value to see this in clicks.',
    setClickValue: 'Enter the click value',
    log: 'Write to the sight log',
    logged: 'This correction is in the sight log.',
    openEntry: 'See the entry'
  },
  offset: {
    none: 'Centred',
    left: '{{length}} left',
    right: '{{length}} right',
    up: '{{length}} high',
    down: '{{length}} low'
  },
  series: {
    title: 'Series',
    shots_one: '{{count}} shot',
    shots_other: '{{count}} shots',
    total: 'Total'
  },
  zones: {
    title: 'Rings',
    ring: 'Ring',
    shots: 'Shots',
    share: 'Share',
    cumulative: 'Cumul.',
    row: 'Ring {{ring}}. Shots: {{shots}}, {{share}}. Cumulative: {{cumulative}}.'
  }
};
