export const scan = {
  access: {
    needed: 'Scan a paper target',
    denied: 'The camera is not allowed',
    reason:
      'The camera is needed to find the hits on your target. The photo is read on this device, and is neither stored nor sent.',
    reasonInBrowser:
      'The camera is needed to find the hits on your target; the photo is neither stored nor sent. Allow it in your browser’s settings for this site.',
    allow: 'Allow the camera',
    settings: 'Open settings'
  },
  capture: {
    stage: 'Stage',
    hint: 'Keep the card’s top up and fill the circle with its rings. A light sheet behind it shows the holes in the black.',
    hintBull:
      'Keep the card’s top up and fill the circle with one bull. Each bull is a photo of its own.',
    take: 'Take photo',
    pick: 'Library',
    working: 'Finding the hits…',
    failed: 'The photo could not be taken. Try again.',
    noCamera: 'The camera did not start',
    noCameraAdvice:
      'Close any other app that uses it, or pick a photo from the library.',
    byHand: 'Mark the hits myself',
    back: 'Back to the hits'
  },
  top: 'Top',
  unsaved_one: 'A scan of {{count}} card is not saved yet.',
  unsaved_other: 'A scan of {{count}} cards is not saved yet.',
  count: {
    label: 'Shots on this card',
    fewer: 'One shot fewer',
    more: 'One shot more',
    differs_one: '{{count}} hit for {{shots}}',
    differs_other: '{{count}} hits for {{shots}}',
    addMissing: 'Some may overlap or be too faint. Add the missing ones.',
    removeExtra: 'Remove the marks that are not your shots.',
    accept_one: 'I fired {{count}}',
    accept_other: 'I fired {{count}}',
    missed_one: '{{count}} missed the card',
    missed_other: '{{count}} missed the card',
    unsure: 'This score is unsure',
    unsureAdvice:
      'Hits were guessed or left out to match your number of shots. Compare them with the card.',
    checked: 'They are right'
  },
  otherFace: {
    title: 'Is this a {{face}}?',
    reason:
      'Against its rings, the holes are the wrong size for {{discipline}}.',
    reasonMidSession:
      'Against its rings, the holes are the wrong size for {{discipline}}. Save this session before you scan another discipline.',
    switch: 'Score as {{discipline}}',
    keep: 'Keep {{discipline}}'
  },
  unknownFace: {
    title: 'This target’s rings are unknown',
    advice:
      'Enter their sizes in a discipline of your own, or type the scores as a new session.'
  },
  refusal: {
    'no-hits': {
      title: 'No hits found, retake',
      advice: 'Put a light sheet behind the card and avoid glare.'
    },
    'no-target': {
      title: 'No target found',
      advice:
        'Check the discipline, lay the card flat and take the photo square on.'
    },
    'too-far': {
      title: 'The target must fill the guide',
      advice: 'Move closer, until the outer ring meets the circle.'
    },
    'cut-off': {
      title: 'Part of the target is cut off',
      advice: 'Move back and centre it, so that every ring is in the circle.'
    },
    'too-large': {
      title: 'The photo is too large',
      advice: 'A photo is limited to {{limit}} megapixels.'
    },
    unreadable: {
      title: 'The photo could not be read',
      advice: 'Choose a JPEG, PNG or WebP picture.'
    }
  },
  hits: {
    board_one: 'The target, with {{count}} hit',
    board_other: 'The target, with {{count}} hits',
    one: 'Hit {{number}}: {{value}}',
    doubtfulOne: 'Hit {{number}}: {{value}}, to be checked',
    hint: 'Tap a hit to move or remove it, or tap a hole to add one.',
    hintDoubtful:
      'Check the dashed hits. Tap one to move or remove it, or tap a hole to add one.',
    add: 'Add a hit',
    remove: 'Remove the hit',
    move: {
      left: 'Move left',
      right: 'Move right',
      up: 'Move up',
      down: 'Move down'
    },
    turn: 'Turn the card',
    closeUp: 'Zoom in',
    whole: 'Show the whole target'
  },
  score: {
    estimate: 'Estimated score',

    shots_one: '{{count}} shot',
    shots_other: '{{count}} shots',
    tooMany: 'A session is limited to {{limit}} shots. Remove some hits.'
  },
  sights: {
    needsFirearm: 'Choose a firearm below to see this in clicks.',
    loggedBefore:
      'An earlier correction from this card is already in the sight log. To use this one instead, undo those clicks first and delete that entry.',
    logged:
      'Written to the sight log. The next correction starts from the next card.'
  },
  card: {
    all: 'Cards',
    numbered: 'Card {{number}}',
    scored: 'Card {{number}} · {{score}}',
    next: 'Next card',
    retake: 'Retake this card',
    discard: 'Discard the scan',
    save: 'Save session'
  }
};
