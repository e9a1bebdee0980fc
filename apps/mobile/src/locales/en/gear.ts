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
    roundsCaption_other: 'rounds',
    serial: 'Serial number',
    guia: 'Guía number',
    addDocument: 'Add document',
    kind: 'Counts as',
    kindHint:
      'Decides which of the licence’s limits apply. Until you choose, all do.',
    kinds: {
      handgun: 'Handgun',
      rifle: 'Rifled long gun',
      shotgun: 'Shotgun'
    }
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
    priceHint: 'For rounds that come from no priced lot.',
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
    counted: 'Rounds left',
    wasCounted: 'Counted {{amount}}',
    countHint: 'The count holds even if you add or correct earlier sessions.',
    corrections: 'Stock counts',
    removeCorrection: 'Remove the correction of {{date}}',
    stockCaption: 'in stock',
    noCorrections: 'If the box and the app disagree, count what is left.',
    adjustment: 'Adjustment',
    future: 'Not yet in stock'
  },
  compare: {
    title: 'Groups by lot',
    empty:
      'Pick a lot in sessions with shot positions to see its mean radius here.',
    best: 'Tightest',
    tooFew: 'Too few shots to tell',
    leader:
      'On the dates when both were in use, the marked lot grouped tighter than {{lots}}, by more than chance explains.',
    noLeader:
      'Chance can explain the gap between the lots used on the same dates: {{lots}}.',
    noRivals:
      'No verdict: your own form is in these figures too. For a fair test, shoot 30 or more of each lot on the same days.',
    aroundChange: 'Compare before and after',
    meanRadius: 'mean radius'
  },
  purchase: {
    one: 'Purchase',
    add: 'Add purchase',
    edit: 'Edit purchase',
    emptyTitle: 'No purchases yet',
    emptyBody: 'Log what you buy to follow its stock and its cost.',
    quantity: 'Quantity',
    total: 'Total price',
    forFirearm: 'Bought for',
    noLicence: 'No licence',
    noLicenceHint: 'Counts toward no limit.',
    atRange: 'Used at the range',
    over: '{{amount}} over the limit',
    overBody:
      'This purchase went past a limit ({{limit}}). Purchases from your other devices count too.',
    saveAnyway: 'Save anyway',
    chooseLicence: 'Choose a licence, or No licence.',
    anyFirearm: 'No particular firearm',
    shop: 'Shop',
    chargedTo: 'Charged to',
    chooseFirearm: 'Choose the firearm whose quota this uses.'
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
  },
  reload: {
    one: 'Reload',
    add: 'Add reloads',
    edit: 'Edit reloads',
    origin: 'Bought or reloaded',
    bought: 'Bought',
    made: 'Reloaded',
    forFirearm: 'Loaded for',
    cost: 'Cost of the components',
    recipe: 'Recipe',
    recipeHint: 'Bullet, powder and charge, primer, case and overall length.'
  },
  moment: {
    label: 'When that day',
    before_one: 'Before the session',
    before_other: 'Before the first session',
    after_one: 'After the session',
    after_other: 'After the last session',
    afterTime: 'After the {{time}} session',
    needed: 'You shot that day. Was this before or after?'
  },
  counter: {
    title: 'Ammunition today',
    allowed: 'May buy',
    lasts: 'At your rate',
    'no-limit': 'No limit set',
    expired: 'Expired',
    days_one: '{{count}} day',
    days_other: '{{count}} days',
    weeks_one: '{{count}} week',
    weeks_other: '{{count}} weeks',
    months_one: '{{count}} month',
    months_other: '{{count}} months',
    years_one: '{{count}} year',
    years_other: '{{count}} years'
  },
  split: {
    add: 'Add another lot',
    one: 'Another lot',
    title: 'Other lots',
    hint: 'The ammunition above gave the other rounds, warm-up included.',
    by: 'Split by',
    bySeries: 'By series',
    byRounds: 'By rounds',
    series: 'Series fired with it',
    needsSeries: 'Choose at least one series.',
    rounds: 'Rounds fired with it',
    roundsHint: 'They count as fired after the lots listed before this one.',
    seriesList_one: 'Series {{list}}',
    seriesList_other: 'Series {{list}}'
  },
  price: {
    title_one: 'Correct {{amount}} past session too?',
    title_other: 'Correct {{amount}} past sessions too?',
    was: 'The price was {{old}} a round. Correct it to {{price}} if that was a mistake, or keep it if the price has only changed.',
    wasUnknown:
      'This ammunition had no price then. Rounds from no priced lot would cost {{price}} each.',
    correct: 'Correct',
    keep: 'Keep',
    done_one: 'Price corrected in {{amount}} session',
    done_other: 'Price corrected in {{amount}} sessions'
  }
};
