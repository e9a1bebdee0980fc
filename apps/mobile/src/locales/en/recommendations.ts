export const recommendations = {
  top: 'Top recommendation',
  closed: 'Done and dismissed',
  markDone: 'Mark done',
  dismiss: 'Dismiss',
  reopen: 'Reopen',
  toCheck: 'Things to check',
  pickSession: 'In which session?',
  link: 'Link to recommendation',
  linkedSession: 'Linked session',
  sessionGone: 'The linked session was deleted.',
  status: {
    done: 'Done',
    dismissed: 'Dismissed'
  },
  changed: {
    open: 'Recommendation reopened',
    done: 'Marked done',
    dismissed: 'Recommendation dismissed'
  },
  empty: {
    title: 'No recommendations yet',
    message:
      'They come from your own results. Log or sync a session to get the first.'
  },
  allClosed: 'Nothing is open. New ones come with your next sessions.',
  category: {
    training: 'Suggested training',
    sights: 'Sights',
    technique: 'Technique',
    endurance: 'Endurance',
    rhythm: 'Rhythm',
    routine: 'Routine'
  },
  sessions_one: '{{count}} session',
  sessions_other: '{{count}} sessions',
  title: {
    'off-centre': 'Your group sits {{direction}}',
    'tall-group': 'Your group is tall',
    'wide-group': 'Your group is wide',
    'weak-first-series': 'Your first series lags',
    'weak-last-series': 'Your last series drops',
    'weak-stage': 'Your weakest stage: {{stage}}',
    'uneven-rhythm': 'Your rhythm is uneven',
    'long-break': 'Time to get back on the line'
  },
  evidence: {
    'off-centre':
      'It is {{distance}} from the middle of the target, going by {{sessions}}.',
    'costly-offset':
      'It is {{distance}} from the middle of the target, going by {{sessions}}. That costs you about {{points}} points a session.',
    'tall-group':
      'It is {{ratio}} times as tall as it is wide over {{sessions}}.',
    'wide-group':
      'It is {{ratio}} times as wide as it is tall over {{sessions}}.',
    'weak-first-series':
      'It averages {{points}} points below the others over {{sessions}}.',
    'weak-last-series':
      'It averages {{points}} points below the others over {{sessions}}.',
    'weak-stage':
      'Its series average {{points}} points below those of the other stages over {{sessions}}.',
    'uneven-rhythm':
      'You take {{mean}} s between shots, give or take {{deviation}} s, over {{sessions}}.',
    'long-break': 'Your last session was on {{day}}.',
    training:
      'You scored {{percent}} of the possible points over {{sessions}}.',
    unscored: 'A place to start until you have scored sessions.'
  },
  direction: {
    high: 'high',
    'high-right': 'high right',
    right: 'right',
    'low-right': 'low right',
    low: 'low',
    'low-left': 'low left',
    left: 'left',
    'high-left': 'high left'
  },
  move: {
    high: 'up',
    'high-right': 'up and right',
    right: 'right',
    'low-right': 'down and right',
    low: 'down',
    'low-left': 'down and left',
    left: 'left',
    'high-left': 'up and left'
  },
  correction:
    'The sights first: if the shots felt good, click to move the hits {{move}}.',
  check: {
    'wrist-up': 'Whether your wrist gives upward as the shot breaks.',
    heeling: 'Whether the heel of your hand pushes to meet the recoil.',
    thumb: 'Whether your thumb presses on the pistol.',
    tightening:
      'Whether your whole hand tightens along with the trigger finger.',
    'wrist-down': 'Whether your wrist drops just before the shot.',
    jerking:
      'Whether you jerk the trigger instead of letting the pressure build.',
    'trigger-finger': 'Whether your finger moves the trigger straight back.',
    anticipation: 'Whether you give up the aim before the shot has left.',
    'natural-aim': 'Whether your position points at the centre when you relax.',
    breathing:
      'Whether you pause your breath at the same point for every shot.',
    'sight-height':
      'Whether the sight picture has the same height each time, and whether the light changes.',
    stance: 'Whether your position lets you sway, and outdoors, the wind.',
    'warm-up': 'Whether you warm up and dry fire before the first shot.',
    sighters: 'Whether you treat your last sighters as match shots.',
    'long-holds': 'Whether you stay on aim too long instead of starting again.',
    'short-breaks': 'Whether a short break before the last series helps.',
    'stage-share': 'Whether this stage gets its share of your practice.',
    'stage-change':
      'Whether your grip or position changes when the stage does.',
    'same-routine': 'Whether you go through the same steps before every shot.',
    'ease-back':
      'Start with dry fire and a short session, and pay no attention to the score.',
    'gear-check':
      'Look over the gun, its zero and your licence dates before you go.'
  },
  drill: {
    'dry-fire': {
      title: 'Dry fire at a plain wall',
      steps:
        'Check that the gun is empty and points somewhere safe. For 10 minutes, release the trigger while you watch that the sights stay still.'
    },
    'blank-card': {
      title: 'Groups on a blank card',
      steps:
        'Turn a target round and fire 20 shots at its middle, looking only at the sights. Judge the size of the group, not where it is.'
    },
    holding: {
      title: 'Holds',
      steps:
        'With the gun checked empty, dry fire and then stay on aim for 30 seconds without changing your grip. Rest a minute, and do it 8 times.'
    },
    'follow-through': {
      title: 'Follow through',
      steps:
        'Fire 20 shots, breathing the same way for each. Keep aiming for a full second after every one before you look at it.'
    },
    'call-the-shot': {
      title: 'Call your shots',
      steps:
        'For 20 shots, note where each one went before you look. Count how many you called correctly.'
    },
    'natural-aim': {
      title: 'Find your natural aim',
      steps:
        'With the gun checked empty, come on aim with your eyes shut, then open them. Shift your whole position until the sights arrive on the target 5 times running.'
    },
    'put-it-down': {
      title: 'Abandon slow shots',
      steps:
        'Fire 30 shots with one routine. Whenever a hold runs longer than usual, come off aim, take two breaths and start again.'
    },
    'zero-check': {
      title: 'Check your zero',
      steps:
        'Fire 10 careful shots, click the sights to bring their centre to the middle, and confirm with 10 more. Note the clicks in the sight log.'
    },
    'match-start': {
      title: 'Rehearse the start',
      steps:
        'Warm up, fire your sighters and shoot one series for score. Step off the line for 5 minutes, and do it 3 times in all.'
    },
    'match-rehearsal': {
      title: 'Match rehearsal',
      steps:
        'Shoot the whole course with the real times and no restarts. Afterwards, note the one thing that cost you most.'
    },
    'first-shot': {
      title: 'The first shot on the signal',
      steps:
        'Set the timer to 10 seconds. From the ready position, fire only the first shot, 10 times. Then build up to two, three and five.'
    },
    'one-rhythm': {
      title: 'One rhythm for both speeds',
      steps:
        'Shoot four 20-second series with the lift and trigger work of your 10-second ones. Spend the spare time on the sights.'
    },
    'duel-lifts': {
      title: '3/7 lifts',
      steps:
        'With the gun checked empty, run the 3/7 timer. Lift and dry fire inside the 3 seconds for three series, then shoot three live.'
    },
    'rebuild-position': {
      title: 'Rebuild your position',
      steps:
        'Fire 30 shots in fives. After each five, unload, leave the position and build it again. See whether the group stays in the same place.'
    },
    'wind-card': {
      title: 'One wind condition',
      steps:
        'Watch the flags for 2 minutes and choose the commonest condition. Fire a whole card only in that one, and try the others on sighters.'
    }
  }
};
