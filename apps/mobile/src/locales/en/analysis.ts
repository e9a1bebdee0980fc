export const analysis = {
  target: {
    grid: 'Millimetre grid',
    gridStep: 'Ring sizes unknown. Each square is {{step}}.',
    picture_one: '{{face}} with {{count}} hit',
    picture_other: '{{face}} with {{count}} hits',
    wholeFace: 'Show the whole target',
    zoomToGroup: 'Zoom to the group',
    faces: 'Target',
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
