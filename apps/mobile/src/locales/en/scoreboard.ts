export const scoreboard = {
  lastSync: 'Last sync',
  lastGoodSync: 'Last complete sync',
  details: 'Details',
  later: 'Not now',
  yourTargets: 'Your range’s targets',
  whichTargets: 'Which targets does your range have?',
  whichTargetsHint: 'The maker’s name is on the monitor at your lane.',
  notYet: 'Not yet',
  syncNow: 'Sync now',
  linkAgain: 'Link again',
  unnamed: 'Unnamed exercise',
  totalOfShots_one: '{{total}} in {{count}} shot',
  totalOfShots_other: '{{total}} in {{count}} shots',
  status: {
    unlinked: 'Not linked',
    linked: 'Linked',
    expired: 'Expired',
    error: 'Error',
    ended: 'Ended',
    off: 'Off'
  },
  road: {
    account: 'Link your account',
    range: 'Follow your lane live',
    file: 'Import the range’s file',
    paper: 'Keypad or camera',
    other: 'A file or the keypad'
  },
  maker: {
    sius: {
      name: 'SIUS',
      file: 'Ask at the range for your score card as a PDF, or for the day’s CSV from SIUSDATA, which also has the shot times.'
    },
    disag: {
      name: 'DISAG',
      link: 'A result reaches your account once you scan the lane’s QR code in DISAG’s ShotsApp.',
      file: 'Ask at the range for your result as an XML export from OpticScore.'
    },
    megalink: {
      name: 'Megalink',
      file: 'Ask at the range for your score card as a PDF from MLRes. This also brings in earlier sessions.'
    },
    meyton: {
      name: 'Meyton',
      file: 'Scan the QR code on your lane’s screen and save the PDF, or ask at the range for your XML file from the xml_result folder.'
    },
    paper: { name: 'Paper targets' },
    other: {
      name: 'Another, or not sure',
      file: 'Try whatever file you can get. The app also reads ShotMarker and TargetScan exports, and your own spreadsheet.'
    }
  },
  keypad: {
    title: 'Tap in your shots',
    detail: 'Shot by shot, or only the totals'
  },
  camera: { title: 'Scan the target', detail: 'The camera finds the holes' },
  intro: {
    account: {
      title: 'Link your {{provider}} account',
      message:
        'Your history comes in, and each new training arrives by itself. If the link expires, Home tells you.'
    },
    range: {
      title: 'Follow your lane live',
      message:
        'Each shot arrives as you fire it, even with the app closed. You need no account.'
    }
  },
  off: {
    title: 'The {{provider}} link is off',
    message:
      'Results can also arrive by themselves. Whoever runs this server turns that on with {{setup}}.',
    needsKey:
      'Results can also arrive by themselves. Whoever runs this server needs a client id from SIUS, and sets {{setup}}.'
  },
  live: { now: 'Live now', badge: 'Live' },
  follow: {
    whichRange: 'Your range',
    search: 'Search clubs',
    noRanges: 'No range found',
    rangesHint:
      'Only ranges that are sending now are listed. If yours is missing, try again at the range, or ask its staff to turn on live results.',
    whereAreYou: 'Your lane',
    otherRange: 'Other range',
    noLanes: 'This range shows no lanes now. Try again once it is switched on.',
    lane: 'Lane {{lane}}',
    noName: 'No name',
    total: 'Total {{total}}',
    fired_one: '{{count}} shot fired',
    fired_other: '{{count}} shots fired',
    byName: 'I am {{name}}',
    byNameDetail: 'From now on, on any lane of this range',
    byLane: 'I am on lane {{lane}}',
    byLaneDetail: 'Until you stop or its name changes, for up to three hours',
    withCardDetail: 'From the card that it shows now, for up to three hours',
    next: 'I am next on this lane',
    nextDetail: 'The card that it shows now is somebody else’s',
    range: 'Range',
    sending: 'Sending now',
    idle: 'Not sending',
    until: 'Following until',
    stop: 'Stop following',
    again: 'Pick a lane',
    change: 'Change lane, name or range',
    endedBy: {
      time: 'Following ended after three hours.',
      name: 'Following ended when the name on the lane changed.',
      account_full: 'Following ended because there was no room for the shots.',
      user: 'You stopped following.'
    },
    gapTitle: 'A card may be missing',
    gapsTitle: 'Outages',
    gap: 'Your range could not be seen from {{from}} to {{to}}.',
    gapAdvice:
      'If you shot then, check your sessions, and import the range’s PDF for any that is missing.',
    gapSeen: 'Got it'
  },
  matches: {
    title: 'Mark matches',
    detail: 'Several sessions at once',
    hint: 'Tick the sessions that were matches. They have a record of their own.',
    emptyTitle: 'No scored sessions yet',
    emptyMessage:
      'Link a scoreboard or import a file, then tick your matches here.',
    mark: 'Mark as a match',
    unmark: 'Mark as training',
    marked: 'Marked as a match',
    unmarked: 'Marked as training'
  },
  offline: {
    title: 'Offline – will sync later',
    message:
      'The link cannot be checked from here. A linked scoreboard keeps syncing on the server.'
  },
  form: {
    email: '{{provider}} e-mail',
    password: '{{provider}} password',
    submit: 'Link account',
    privacy:
      'Your password is used once to sign in to {{provider}} and is never stored. The app only reads your results.',
    refused: 'The scoreboard refused this e-mail and password.',
    unreachable:
      'Your connection works, but the scoreboard is not answering. Try again in a few minutes.',
    unreadable:
      'Its sign-in may have changed. Check that you can sign in on its website, then tell whoever runs this server.'
  },
  problem: {
    waiting: {
      title: '{{count}} waiting at {{provider}}',
      message:
        '{{provider}} has listed results, but their shots have not come through. This is retried by itself.'
    },
    refused: {
      title: '{{provider}} link expired',
      message:
        'Enter your password again to keep syncing. Your sessions are safe.'
    },
    captcha: {
      title: '{{provider}} asks for a CAPTCHA',
      message:
        'The app cannot answer one. Try again later, or import a range file.'
    },
    second_factor: {
      title: '{{provider}} asks for a second factor',
      message:
        'Accounts with two-step sign-in cannot be linked. You can import a range file instead.'
    },
    consent: {
      title: '{{provider}} asks for your consent',
      message:
        'The app cannot give it for you. Sign in on the {{provider}} website, then try again. If it still asks, tell whoever runs this server.'
    },
    locked: {
      title: 'Your {{provider}} account is locked',
      message: 'Wait a while, or ask {{provider}} to unlock it. Then try again.'
    },
    password_expired: {
      title: 'Your {{provider}} password has expired',
      message:
        'Choose a new one on the {{provider}} website, then link with that.'
    },
    account_full: {
      title: 'Your account is full',
      message:
        'Nothing more can come in from {{provider}}. Delete something for good, or ask whoever runs your server for more room.'
    },
    client_refused: {
      title: '{{provider}} refuses this server',
      message:
        'Your account is fine. Whoever runs this server has to check its client id and set the client secret (SIUS_CLIENT_SECRET).'
    },
    unreachable: {
      title: '{{provider}} unreachable',
      message: 'Your link is fine. Syncing is retried by itself.'
    },
    unreadable: {
      title: 'Unexpected answer from {{provider}}',
      message:
        'Syncing is retried by itself. If this lasts, tell whoever runs this server.'
    }
  },
  callFailure: {
    scoreboard_unreachable:
      'The scoreboard’s service is not answering. Try again in a few minutes.',
    offline: 'Offline. Connect to the internet and try again.',
    rate_limited: 'Too many attempts. Try again later.',
    scoreboard_off: 'Scoreboard sync is off on this server.'
  },
  result: {
    changes: 'Scoreboard: {{changes}}',
    nothing: 'Nothing new on the scoreboard',
    more: 'The import continues in the background'
  },
  changes: {
    added_one: '{{count}} session added',
    added_other: '{{count}} sessions added',
    updated_one: '{{count}} session updated',
    updated_other: '{{count}} sessions updated',
    removed_one: '{{count}} no longer listed',
    removed_other: '{{count}} no longer listed',
    toReview_one: '{{count}} to review',
    toReview_other: '{{count}} to review'
  },
  progress: {
    label: 'Scoreboard import',
    listing: 'Reading your scoreboard history…',
    count: 'Importing sessions: {{done}} of {{total}}',
    hint: 'You can close the app. The import carries on.'
  },
  history: {
    known_one: 'Nothing new: its {{count}} session is already in the app.',
    known_other: 'Nothing new: its {{count}} sessions are already in the app.',
    title: 'Recent activity',
    empty: 'Nothing has been imported yet.'
  },
  skipped: {
    title: 'Not imported ({{total}})',
    unreachable: 'The scoreboard did not send its shots',
    unreadable: 'Its shots could not be read',
    empty: 'It has no shots',
    hint: 'These are tried again by themselves, and on a full re-check.'
  },
  recheck: {
    title: 'Full re-check',
    detail: 'Read every session again, for corrections'
  },
  file: {
    heading: 'With a file',
    orHeading: 'Or with a file',
    title: 'Import a range file',
    detail: 'A PDF, CSV or XML from your range'
  },
  unlink: {
    action: 'Unlink',
    title: 'Unlink {{provider}}?',
    withQuestions:
      'The cards that wait for your answer are dropped. The sessions you already have stay.',
    message: 'New trainings stop arriving. The sessions you already have stay.'
  },
  deleted: {
    title: 'Recently deleted',
    detail: 'Restore a synced or imported session'
  },
  review: {
    title: 'To review ({{total}})',
    sessions_one: '{{count}} session',
    sessions_other: '{{count}} sessions',
    which: 'Which discipline was this?',
    whichNamed: 'Which discipline is “{{name}}”?',
    askedOnce:
      'Choose once, and every session with this name counts for your records.',
    needsDiscipline: 'It counts for your records once it has a discipline.',
    choose: 'Choose discipline',
    disciplineSet: 'Counted as {{discipline}}',
    isYours: 'Is this yours?',
    unnamedLane:
      'The lane shows no name, so this card counts for nothing until you say.',
    unsureName:
      'It may be somebody else’s, or part of a card that you already have. It counts for nothing until you say.',
    mine: 'It’s mine',
    notMine: 'Not mine',
    removedTitle: 'Removed at the scoreboard',
    removedMessage:
      'The scoreboard no longer lists this session as yours. It stays here unless you delete it.',
    keep: 'Keep it',
    keptRemoved: 'Session kept',
    deletedRemoved: 'Session deleted',
    sightersTitle: 'Sighters only',
    sightersMessage:
      'All {{shots}} shots were fired as sighters, so they count only for cost and wear.',
    score: 'Count as scored',
    leave: 'Leave as is',
    scored: 'Counted as scored',
    keptSighters: 'Left as sighters',
    duplicateTitle: 'The same session twice?',
    duplicateOfEntry:
      'You also logged this result yourself. Merging keeps the scoreboard’s shots with your gear and notes.',
    duplicateOfFile:
      'You also imported this result from a file. Merging keeps the synced shots with your gear and notes.',
    open: {
      kept: 'See the scoreboard’s',
      entry: 'See the one you logged',
      file: 'See the one from the file'
    },
    merge: 'Merge',
    keepBoth: 'Keep both',
    merged: 'Sessions merged',
    keptBoth: 'Both sessions kept'
  },
  session: {
    fromCloud: 'From the scoreboard',
    fromFile: 'From a range file',
    edited: 'Edited by you',
    published: 'The range’s total is {{total}}',
    notAddingUp:
      'The shots here do not add up to it. Some were never shown, or there was a penalty.',
    cutOff:
      'This card left the range’s display during an outage, so its last shots may be missing.',
    unmerge: 'Undo the merge',
    unmergeDetail: 'Make it two sessions again',
    unmerged: 'They are two sessions again',
    tooShort:
      'With less than one scored series, this session counts only for cost and wear.'
  },
  edit: {
    title: 'Adjust shots',
    remember: 'Use it for new “{{name}}” sessions too',
    count: 'Shot count',
    countHint:
      'Without warm-up. Fewer sets the last shots aside; more adds unscored rounds.',
    countInvalid: 'Enter a whole number from 0 to {{limit}}.',
    extraWarmups: 'Extra warm-up rounds',
    extraWarmupsHint:
      'Fired without the scoreboard. They count for cost and wear.',
    warmupTitle: 'Warm-up shots',
    warmupHint:
      'Tap a shot to switch it between scored and warm-up. Its value stays as the scoreboard measured it.',
    scoreAll: 'Count all sighters as scored',
    sighters: 'Sighters',
    series: 'Series {{number}}',
    shotLabel: 'Shot {{number}}, {{value}}: warm-up',
    state: { warmup: 'warm-up', aside: 'set aside' },
    nothingScored: 'Nothing scored',
    warmups_one: '{{count}} warm-up',
    warmups_other: '{{count}} warm-up',
    reset: 'Reset to the scoreboard’s original',
    missingTitle: 'Session not found',
    missingMessage: 'It was deleted, or it did not come from a scoreboard.'
  }
};
