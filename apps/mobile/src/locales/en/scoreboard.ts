export const scoreboard = {
  lastSync: 'Last sync',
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
    error: 'Error'
  },
  intro: {
    title: 'Link your {{provider}} account',
    message:
      'Link it once. Your history comes in, and each new training arrives by itself.'
  },
  off: {
    title: 'Scoreboard sync is off',
    message:
      'This server is not set up for a scoreboard service. You can still import the file that your range saves.'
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
    captcha:
      'The app cannot answer one. Try again later, or import a range file.',
    second_factor:
      'Accounts with two-step sign-in cannot be linked. You can import a range file instead.',
    unreachable:
      'Your connection works, but the scoreboard is not answering. Try again in a few minutes.',
    unreadable:
      'Its sign-in may have changed. Check that you can sign in on its website, then tell whoever runs this server.'
  },
  problem: {
    refused: {
      title: 'Scoreboard link expired',
      message:
        'Enter your password again to keep syncing. Your sessions are safe.'
    },
    captcha: {
      title: 'The scoreboard asks for a CAPTCHA',
      message: 'Syncing has stopped. Link the account again later.'
    },
    second_factor: {
      title: 'The scoreboard asks for a second factor',
      message: 'Syncing has stopped. Import range files instead.'
    },
    unreachable: {
      title: 'Scoreboard unreachable',
      message:
        'Your link is fine. Syncing is retried by itself, and nothing is lost.'
    },
    unreadable: {
      title: 'Unexpected answer from the scoreboard',
      message:
        'Syncing is retried by itself. If this lasts, tell whoever runs this server.'
    }
  },
  callFailure: {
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
    title: 'Import a range file',
    detail: 'The CSV that a SIUS range saves'
  },
  unlink: {
    action: 'Unlink',
    title: 'Unlink the scoreboard?',
    message: 'New trainings stop arriving. The sessions you already have stay.'
  },
  deleted: {
    title: 'Deleted sessions',
    detail: 'Restore a synced or imported session',
    emptyTitle: 'No deleted sessions',
    message:
      'A scoreboard session that you delete stays out of every sync until you restore it here.',
    restore: 'Restore',
    restored: 'Session restored'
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
