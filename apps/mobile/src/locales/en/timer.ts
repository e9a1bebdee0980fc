export const timer = {
  underWay: {
    running: 'The timer is running',
    paused: 'The timer is paused'
  },
  preset: {
    'air-free': {
      title: 'Free timing',
      detail: 'Six series, counting up'
    },
    'air-match': {
      title: 'Match clock',
      detail: '15 minutes of sighters, then the match'
    },
    'standard-match': {
      title: 'Whole match',
      detail: '12 series of 150, 20 and 10 seconds'
    },
    'standard-150s': {
      title: '150 seconds',
      detail: '4 series'
    },
    'standard-20s': {
      title: '20 seconds',
      detail: '4 series'
    },
    'standard-10s': {
      title: '10 seconds',
      detail: '4 series'
    },
    'pistol-match': {
      title: 'Both stages',
      detail: '6 precision series and 6 of 3/7'
    },
    'pistol-precision': {
      title: 'Precision stage',
      detail: '6 series'
    },
    'pistol-rapid': {
      title: '3/7 stage',
      detail: '6 series: 3 seconds a shot, 7 between'
    }
  },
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
  wholeMatch: 'Series 1 to 6',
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
