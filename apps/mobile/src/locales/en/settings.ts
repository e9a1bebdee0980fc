export const settings = {
  more: {
    deleted: 'Bring back a session',
    disciplines: 'Add one of your own',
    group: { training: 'Training', paperwork: 'Paperwork', account: 'Account' },
    recommendations: 'What to work on next',
    rules: 'ISSF and Spanish firearms rules',
    licences: 'Expiry dates and purchase limits',
    costs: 'Per shot, session, week and month',
    scoreboard: 'Bring in sessions from the range',
    sync: 'What is not uploaded yet',
    settings: 'Units, language, export, password',
    install: 'Home screen and use with no signal',
    waiting_one: '{{count}} waiting',
    waiting_other: '{{count}} waiting'
  },
  shooting: 'Shooting',
  mainDiscipline: 'Main discipline',
  hand: { label: 'Shooting hand', right: 'Right', left: 'Left' },
  display: 'Display',
  units: {
    label: 'Units',
    metric: 'Metric (mm, m/s)',
    imperial: 'Imperial (in, fps)'
  },
  currency: 'Currency',
  language: 'Language',
  theme: { label: 'Theme', light: 'Light', dark: 'Dark' },
  followDevice: 'Same as the device',
  reminders: {
    title: 'Licence reminders',
    intro: 'How long before a licence expires. Choose up to six.',
    off: 'Reminders are off. Choose how long before a licence expires you want one.',
    days_one: '{{count}} day',
    days_other: '{{count}} days'
  },
  account: 'Account',
  changePassword: 'Change password',
  recoveryCode: 'Recovery code',
  devices: 'Signed-in devices',
  signOut: {
    action: 'Sign out',
    checking: 'Checking what is uploaded…',
    title: 'Sign out?',
    message:
      'Everything is uploaded, so your data will be removed from this device. You will need a connection to sign in again.',
    unsent_one: '{{count}} change is not uploaded yet.',
    unsent_other: '{{count}} changes are not uploaded yet.',
    conflicts_one: '{{count}} conflict with another device is still open.',
    conflicts_other: '{{count}} conflicts with another device are still open.',
    drafts_one: '{{count}} draft is not saved.',
    drafts_other: '{{count}} drafts are not saved.',
    unconfirmed: 'The server could not confirm that it has all your records.',
    stays:
      'Your data therefore stays on this device, and opens again with your password.'
  },
  erase: {
    action: 'Delete my account and data',
    title: 'Delete your account?',
    message:
      'Every session, record, firearm and licence of {{email}} is removed from the server and from your devices. This cannot be undone, so export your data first if you want a copy.',
    confirm: 'Delete for good'
  },
  export: {
    title: 'Export my data',
    incomplete:
      'This device has not finished downloading your history, so an export may lack older records. Sync first.',
    partial: {
      question: 'Export only what is here?',
      confirm: 'Export this part',
      file: 'incomplete'
    },
    writing: 'Writing the file…',
    copyTitle: 'Full copy',
    copyIntro:
      'Sessions with their shots, gear, licences and settings, in one file.',
    tablesTitle: 'For a spreadsheet',
    numbers: 'Your spreadsheet writes numbers as',
    comma: '10,9 (Spanish)',
    point: '10.9 (English)',
    everything: { button: 'Everything (JSON)', file: 'shooting-data' },
    sessions: { button: 'Sessions (CSV)', file: 'sessions' },
    shots: { button: 'Shots (CSV)', file: 'shots' },
    source: { scoreboard: 'Scoreboard', manual: 'Manual', scan: 'Scan' },
    role: { scored: 'Scored', warmup: 'Warm-up', setAside: 'Set aside' },
    column: {
      day: 'Date',
      time: 'Time',
      discipline: 'Discipline',
      source: 'Source',
      shots: 'Shots',
      warmupShots: 'Warm-up shots',
      total: 'Total',
      maxTotal: 'Maximum',
      innerTens: 'Inner tens',
      seriesTotals: 'Series',
      potential: 'Potential',
      meanRadius: 'Mean radius (mm)',
      rhythm: 'Rhythm (s)',
      firearm: 'Firearm',
      ammunition: 'Ammunition',
      notes: 'Notes',
      sessionId: 'Session id',
      isMatch: 'Match',
      matchName: 'Match name',
      venue: 'Venue',
      matchLevel: 'Level',
      rank: 'Rank',
      fieldSize: 'Field size',
      dryFireMin: 'Dry fire (min)',
      otherLots: 'Other lots',
      role: 'Kind',
      series: 'Series',
      shot: 'Shot',
      value: 'Value',
      innerTen: 'Inner ten',
      x: 'X (mm)',
      y: 'Y (mm)'
    }
  }
};
