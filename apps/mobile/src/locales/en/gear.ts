import { USUAL_SERVICE_KINDS } from '@shooting/domain/gear/service-kinds';

export const gear = {
  tab: {
    firearms: 'Firearms',
    ammo: 'Ammo',
    purchases: 'Purchases',
    maintenance: 'Maintenance'
  },
  rounds_one: '{{amount}} round',
  rounds_other: '{{amount}} rounds',
  shots_one: '{{amount}} shot',
  shots_other: '{{amount}} shots',
  days_one: '{{amount}} day',
  days_other: '{{amount}} days',
  name: 'Name',
  calibre: 'Calibre',
  licence: 'Licence',
  note: 'Note',
  perRound: '{{price}} a round',
  firearm: {
    one: 'Firearm',
    add: 'Add firearm',
    edit: 'Edit firearm',
    unknown: 'Unknown firearm',
    emptyTitle: 'No firearms yet',
    emptyBody: 'Add one, and every session counts its rounds for you.',
    type: 'Type',
    types: {
      airPistol: 'Air pistol',
      airRifle: 'Air rifle',
      pistol: 'Pistol',
      revolver: 'Revolver',
      rifle: 'Rifle'
    },
    purchaseDate: 'Purchase date',
    roundCount: 'Round count',
    sessions: 'Sessions',
    upkeep: 'Upkeep paid',
    opening: 'Opening round count',
    openingHint: 'Rounds fired before the sessions logged here.',
    openingDate: 'Counted on',
    openingDateHint: 'Sessions before this day are then left out of the count.',
    roundsCaption_one: 'round',
    roundsCaption_other: 'rounds'
  },
  click: {
    title: 'Click value',
    hint: 'How far one click moves the group. A scan uses it to give corrections in clicks.',
    horizontal: 'Horizontal click',
    vertical: 'Vertical click',
    same: 'Same',
    distance: 'At a distance of',
    at: '{{size}} at {{distance}} m',
    unset: 'Not set'
  },
  service: {
    add: 'Log service',
    edit: 'Edit service',
    addShort: 'Log service',
    log: 'Maintenance log',
    emptyTitle: 'No maintenance logged',
    emptyBody:
      'Log a cleaning or a repair. What you pay is spread over the rounds that follow.',
    kind: 'Work done',
    kinds: USUAL_SERVICE_KINDS.en,
    atRoundCount: 'At round count',
    atRounds: 'at {{amount}}',
    cost: 'Cost',
    costHint:
      'Spread over the rounds fired after it, up to the next paid service.',
    pending: 'Service due',
    state: {
      due: 'Due',
      soon: 'Due soon'
    }
  },
  interval: {
    title: 'Service intervals',
    one: 'Service interval',
    add: 'Add interval',
    empty: 'Set one by rounds or days, and Home tells you when it is due.',
    everyRounds: 'Every (rounds)',
    everyDays: 'Every (days)',
    hint: 'It falls due at whichever comes first, counted from the last service of this kind.',
    needsOne: 'Enter rounds, days or both.',
    rounds: '{{done}} of {{every}} rounds',
    days: '{{done}} of {{every}} days'
  },
  sight: {
    log: 'Sight log',
    add: 'Log sight change',
    edit: 'Edit sight change',
    empty:
      'Log each adjustment, and you can always find your way back to zero.',
    net: 'Net clicks from zero',
    atZero: 'At zero',
    newZero: 'New zero',
    makeZero: 'Make this the new zero',
    makeZeroHint: 'Net clicks count from here.',
    then: 'Net: {{clicks}}',
    horizontal: 'Horizontal clicks',
    vertical: 'Vertical clicks',
    hint: 'Give the way that the group moves, not the way that the screw turns.',
    needsClicks: 'Enter the clicks for at least one direction.',
    way: {
      left: 'Left',
      right: 'Right',
      down: 'Down',
      up: 'Up'
    },
    clicks: {
      left: '{{count}} left',
      right: '{{count}} right',
      down: '{{count}} down',
      up: '{{count}} up'
    },
    noClicks: 'No clicks',
    direction: 'Direction: {{field}}'
  },
  ammo: {
    one: 'Ammunition',
    add: 'Add ammunition',
    edit: 'Edit ammunition',
    unknown: 'Unknown ammunition',
    emptyTitle: 'No ammunition yet',
    emptyBody:
      'Add what you shoot to follow its stock, its cost and how it groups.',
    velocity: 'Velocity',
    band: {
      subsonic: 'Subsonic',
      transonic: 'Transonic',
      supersonic: 'Supersonic'
    },
    ofSound: '{{percent}} of the speed of sound',
    price: 'Price per round',
    priceHint:
      'For sessions with no priced lot. A new price leaves earlier sessions alone.',
    lots: 'Lots',
    noLots: 'Each purchase becomes a lot, with its own stock and price.',
    each: 'Per round'
  },
  lot: {
    number: 'Lot number',
    named: '{{name}} · lot {{number}}',
    none: 'No particular lot',
    oldest: 'From the oldest lot in stock',
    stock: 'In stock',
    left: '{{amount}} left',
    fired: 'Fired',
    overdrawn: 'Stock is {{amount}}',
    overdrawnBody:
      'More rounds are logged from this lot than it held. Add a missing purchase on its date, count the stock, or move sessions to another lot.',
    empty: 'This lot has no rounds left. You can still save.',
    count: 'Count stock',
    counted: 'Rounds left now',
    wasCounted: 'counted {{amount}}',
    countHint:
      'The difference is kept as a correction. Costs and limits on purchases do not change.',
    corrections: 'Stock corrections',
    removeCorrection: 'Remove the correction of {{date}}',
    stockCaption: 'in stock',
    noCorrections: 'If the box and the app disagree, count what is left.'
  },
  compare: {
    title: 'Groups by lot',
    empty:
      'Pick a lot in sessions with shot positions to see its mean radius here.',
    best: 'Tightest',
    tooFew: 'Too few shots to tell',
    noLeader:
      'Too few shots to tell these apart: the gap at the top could be chance.',
    caveat:
      'Your own form is in these figures too. For a fair test, shoot the lots in the same weeks.',
    meanRadius: 'mean radius'
  },
  purchase: {
    one: 'Purchase',
    add: 'Add purchase',
    edit: 'Edit purchase',
    emptyTitle: 'No purchases yet',
    emptyBody: 'Log what you buy, and see how many more your licence allows.',
    quantity: 'Quantity',
    total: 'Total price',
    forFirearm: 'Bought for',
    noLicence: 'No licence',
    noLicenceHint: 'Pellets, for example. Counts toward no limit.',
    atRange: 'Used at the range',
    atRangeHint: 'Never left the premises. Counts toward no limit.',
    over: '{{amount}} over the limit',
    overBody:
      'With this purchase the licence went past its limit of {{limit}}. Purchases from your other devices count too.',
    saveAnyway: 'Save anyway',
    chooseLicence: 'Choose a licence, or No licence.',
    anyFirearm: 'No particular firearm'
  },
  assign: {
    title: 'Assign gear',
    needed_one: '{{amount}} session has no firearm or no ammunition.',
    needed_other: '{{amount}} sessions have no firearm or no ammunition.',
    noFirearm_one: '{{amount}} session has no firearm.',
    noFirearm_other: '{{amount}} sessions have no firearm.',
    toSessions: 'Assign to sessions',
    hint: 'Choose a firearm, ammunition or both. What you leave at None stays as it is.',
    onlyNeeded: 'Only sessions that need gear',
    from: 'From',
    to: 'To',
    selectAll: 'Select all',
    selectNone: 'Select none',
    needsGear: 'Needs gear',
    needsChoice: 'Choose a firearm or ammunition first.',
    emptyTitle: 'No sessions to show',
    emptyBody: 'Change the filters above to see others.',
    submit_one: 'Assign to {{amount}} session',
    submit_other: 'Assign to {{amount}} sessions',
    done_one: 'Gear assigned to {{amount}} session',
    done_other: 'Gear assigned to {{amount}} sessions'
  }
};
