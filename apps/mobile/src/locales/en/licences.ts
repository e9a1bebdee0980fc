export const licences = {
  name: 'Licence {{class}}',
  one: 'Licence',
  add: 'Add licence',
  edit: 'Edit licence',
  renew: 'Renew',
  renewed: 'Licence renewed',
  renewTitle: 'Renew licence',
  renewHint: 'Enter the new dates. Purchases and limits stay with the licence.',
  emptyTitle: 'No licences yet',
  emptyBody:
    'Add your F, E or D licence to be reminded before it expires and to see how much you may buy.',
  class: 'Class',
  number: 'Number',
  issueDate: 'Issue date',
  expiryDate: 'Expiry date',
  expiryBeforeIssue: 'The expiry date is before the issue date.',
  firearms: 'Firearms',
  expiry: {
    valid: 'Valid',
    expired: 'Expired',
    today: 'Expires today',
    in_one: 'Expires in {{count}} day',
    in_other: 'Expires in {{count}} days',
    until: 'Valid until {{date}}',
    since: 'Was valid until {{date}}',
    warning: 'Licence {{class}} was valid only until {{date}}.'
  },
  limit: {
    title: 'Purchase limits',
    none: 'No limit set',
    hint: 'Optional, and for the whole licence. Limits for each firearm, holding caps and permits are added on the licence’s own page.',
    purchaseLimit: 'Purchase limit',
    period: 'Period in days',
    add: 'Add limit',
    one: 'Limit',
    quantity: 'Rounds allowed',
    countedBy: 'Counted by',
    basis: {
      trailing: 'Trailing days',
      'calendar-year': 'Calendar year',
      stock: 'Stock held'
    },
    from: 'First day',
    to: 'Last day',
    endsBeforeStart: 'The last day is before the first.',
    calibre: 'Only for this calibre',
    except: 'Every calibre but this one',
    label: {
      trailing_one: '{{quantity}} per day',
      trailing_other: '{{quantity}} per {{count}} days',
      'calendar-year': '{{quantity}} per calendar year',
      permit: 'Permit for {{quantity}} from {{from}} to {{to}}',
      stock: '{{quantity}} held at once',
      except: 'all but {{calibre}}',
      term: '{{quantity}} from {{from}} to {{to}}',
      permitStock: '{{quantity}} held at once under the permit'
    },
    needsBoth: 'A limit needs both a quantity and a period.',
    noneInForce: 'No limit is in force today',
    empty:
      'No limit set. Add a quota for each firearm, or a cap on what you may hold. The app assumes no figure.',
    edit: 'Edit {{limit}}',
    appliesTo: 'Applies to',
    wholeLicence: 'Whole licence',
    each: {
      any: 'Each firearm',
      handgun: 'Each handgun',
      rifle: 'Each rifle',
      shotgun: 'Each shotgun'
    },
    all: {
      handgun: 'All handguns',
      rifle: 'All rifles',
      shotgun: 'All shotguns'
    },
    tooMany:
      'A licence holds {{limit}} limits and permits at most. Delete an old one first.'
  },
  allowance: {
    title: 'Allowed today',
    remain_one: '{{amount}} remains',
    remain_other: '{{amount}} remain',
    room: 'Room for {{amount}} more',
    bought: '{{amount}} bought',
    held: '{{amount}} held',
    over: '{{amount}} over the limit',
    overLimit: 'Over a purchase limit',
    notInForce: 'Not in force today',
    stillAllowed: '{{amount}} still allowed',
    after: '{{amount}} left after this purchase.',
    exceeds_one: 'Over the limit: {{amount}} remains',
    exceeds_other: 'Over the limit: {{amount}} remain',
    exceedsBy: 'This purchase is {{amount}} too many.',
    decidedBy: 'Limit: {{limit}}.',
    nextFrees: 'What remains rises to {{amount}} on {{date}}.',
    notCovered: "None of this licence's limits covers this purchase.",
    returns: 'Allowance returns',
    available: '{{amount}} allowed',
    counted: 'Purchases that count',
    afterSync: "After syncing, a purchase is over its licence's limit.",
    view: 'View',
    show: 'Show what counts',
    hide: 'Hide what counts',
    overCap: 'Holding more than allowed'
  },
  reminder: {
    title: 'Reminders',
    lead_one: '{{count}} day before',
    lead_other: '{{count}} days before',
    onTheDay: 'On the day',
    state: {
      scheduled: 'Scheduled',
      inApp: 'Scheduled in the app',
      sent: 'Sent',
      passed: 'Passed'
    },
    none: 'Reminders are off. Choose their lead days in Settings.',
    off: 'Notifications are off, so reminders show only in the app.',
    turnOn: 'Turn on notifications',
    failed:
      'Licence reminders could not be scheduled. The app tries again when you reopen it.',
    heading: {
      licence: 'Time to renew your licence',
      permit: 'Time to renew your permit',
      document: 'Time to renew a document',
      activity: 'Time to shoot a match'
    },
    body: {
      licence: 'Licence {{class}} expires on {{date}}.',
      permit: 'A permit of licence {{class}} expires on {{date}}.',
      document: '{{name}} expires on {{date}}.',
      activity: 'Licence {{class}} needs a match by {{date}}.'
    }
  },
  statement: {
    export: 'Export statement (CSV)',
    file: 'purchases-licence',
    licence: 'Licence',
    ammo: 'Ammunition',
    calibre: 'Calibre',
    lot: 'Lot number',
    firearm: 'Firearm',
    quantity: 'Quantity',
    total: 'Total price',
    currency: 'Currency',
    atRange: 'Used at the range',
    excess: 'Over the limit by',
    yes: 'Yes',
    no: 'No',
    chargedTo: 'Charged to',
    shop: 'Shop'
  },
  none: 'No licence',
  issued: 'Issued {{date}}',
  addPurchase: 'Add purchase',
  renewalNotLater: 'A renewal must end after {{date}}.',
  grade: {
    label: 'F class',
    class1: '1st class',
    class2: '2nd class',
    class3: '3rd class'
  },
  maxFirearms: 'Firearms allowed',
  firearmsHeld_one: '{{held}} of {{count}} firearm',
  firearmsHeld_other: '{{held}} of {{count}} firearms',
  tooManyFirearms: 'Too many firearms',
  charge: {
    label: 'Charged to',
    quota: 'Ordinary quota',
    range: 'Used at the range',
    reload: 'Reloads',
    rangeHint: 'Never left the premises. Counts toward no limit.'
  },
  permit: {
    title: 'Permits',
    one: 'Permit',
    full: 'Ammunition permit',
    add: 'Add permit',
    renew: 'Renew permit',
    letLapse: 'Don’t renew',
    numbered: 'Permit {{number}}',
    until: 'Permit to {{date}}',
    empty: 'A permit is extra allowance, on top of the ordinary limits.',
    quantity: 'Rounds granted',
    oneYear: 'For one year',
    holdingCap: 'Rounds that you may hold',
    holdingCapHint: 'If the permit states one, it replaces the ordinary cap.'
  },
  activity: {
    months: 'Months allowed between matches',
    monthsHint: 'You are reminded before they run out.',
    none: 'No match logged',
    lastToday: 'Last match today',
    last_one: 'Last match {{amount}} day ago',
    last_other: 'Last match {{amount}} days ago',
    unset: 'Set a period to be reminded',
    valid: 'Up to date',
    expired: 'Match overdue',
    today: 'Match due today',
    in_one: 'Match due in {{count}} day',
    in_other: 'Match due in {{count}} days',
    until: 'Next one by {{date}}',
    since: 'One was due by {{date}}'
  },
  document: {
    title: 'Documents',
    add: 'Add document',
    edit: 'Edit document',
    name: 'Name',
    empty:
      'Add your federation card, or any paper that expires, to be reminded in time.',
    expiryHint: 'You are reminded before it.',
    renewHint: 'Once it is renewed, enter its new expiry date.',
    archiveHint: 'Ends its reminders.',
    usual: {
      'federation-card': 'Federation card',
      'air-gun-card': 'Air-gun card',
      inspection: 'Inspection',
      renewal: 'Medical endorsement'
    }
  },
  calendarFile: {
    action: 'Add reminders to a calendar',
    hint: 'One .ics file with every date and its alarms',
    name: 'shooting-reminders'
  },
  rule: {
    'licence-f': 'Rules: licence F',
    'licence-d': 'Rules: licence D',
    'licence-e': 'Rules: licence E',
    renewal: 'Rules: renewal and endorsement',
    guia: 'Rules: the guía',
    inspection: 'Rules: inspection',
    'air-gun-card': 'Rules: air-gun cards',
    quota: 'Rules: how much you may buy',
    holding: 'Rules: how much you may hold',
    'at-range': 'Rules: buying at the range',
    permit: 'Rules: the special permit',
    reloading: 'Rules: reloading',
    'yearly-activity': 'Rules: yearly activity',
    'federation-card': 'Rules: federation card'
  }
};
