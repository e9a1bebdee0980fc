export const timer = {
  underWay: {
    finished: 'The timer’s scores are not saved yet',
    running: 'The timer is running',
    paused: 'The timer is paused'
  },
  preset: {
    free: { title: 'Free timing', detail: 'Each series counts up' },
    matchClock: {
      title: 'Match clock',
      detail: '15 minutes of sighters, then the match'
    },
    cardClock: {
      title: 'Match clock',
      detail: 'A time for each card, sighters included'
    },
    whole: 'Whole match',
    series_one: '{{count}} series',
    series_other: '{{count}} series'
  },
  presets: 'What to time',
  eachCard: '{{minutes}} min a card',
  enterScores: 'Enter scores',
  saveSession: 'Save session',
  firingTime: 'Firing time',
  electronic: 'Electronic, {{minutes}} min',
  paper: 'Paper, {{minutes}} min',
  precisionIn: 'Precision in {{seconds}} s',
  practiceOnly:
    'For practice only: phones are not allowed in ISSF matches. Turn the volume up and leave the phone on the bench.',
  start: 'Start',
  pause: 'Pause',
  resume: 'Resume',
  repeat: 'Repeat series',
  skip: 'Skip ahead',
  endSeries: 'End series',
  stop: 'Stop',
  stopped: 'Timer stopped',
  series: 'Series {{series}} of {{total}}',
  sightingSeries: 'Sighting series',
  seriesRange: 'Series {{first}} to {{last}}',
  shot: 'shot {{shot}}',
  outOf: 'of {{time}}',
  inAll: '{{time}} in all',
  next: 'Next: {{call}}, {{time}}',
  phase: {
    prepare: 'Prepare',
    fire: 'Fire',
    rest: 'Rest'
  },
  status: {
    paused: 'Paused',
    finished: 'Finished'
  },
  call: {
    sighting: 'Preparation and sighters',
    hold: 'Stop',
    preparation: 'Preparation time',
    load: 'Load',
    attention: 'Attention',
    fire: 'Firing time',
    unload: 'Unload'
  },
  background: {
    phasesOnly:
      'If you lock the phone or leave the app, only changes of phase are signalled: not “Attention”, time warnings or each 3/7 shot.',
    ios: 'Silent mode and Focus mute those signals.',
    android:
      'They use the alarm volume. Do Not Disturb can mute them, and battery saving can delay them.',
    web: 'Keep this page in view: a browser may give no signal once it is hidden or the phone is locked.',
    notifications: {
      message:
        'Notifications are off, so the timer signals only while the app is on screen.',
      action: 'Open settings'
    },
    exactAlarms: {
      message:
        'With the phone locked, signals can come late until you allow “Alarms & reminders”.',
      action: 'Allow alarms'
    }
  },
  channel: {
    load: 'Timer: load',
    attention: 'Timer: attention',
    start: 'Timer: start',
    warning: 'Timer: warning',
    stop: 'Timer: stop'
  },
  alert: {
    prepare: 'Rest is over: prepare',
    fire: 'Firing time has begun',
    rest: 'Time is up: stop',
    finished: 'Finished: unload'
  }
};
