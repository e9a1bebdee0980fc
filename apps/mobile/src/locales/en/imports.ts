export const imports = {
  offer: 'Import past results',
  start: {
    title: 'What you can bring in',
    sheets: {
      title: 'Your own spreadsheet',
      detail: 'Results or ammunition purchases, as XLSX or CSV'
    },
    cards: {
      title: 'Score cards as PDF',
      detail: 'Megalink, SIUS and Meyton, with every hit'
    },
    rangeFiles: {
      title: 'Files from ranges and apps',
      detail: 'SIUS, Meyton, DISAG, ShotMarker and TargetScan'
    },
    exports: {
      title: 'An export from this app',
      detail: 'A whole account as JSON, or its CSV tables'
    },
    privacy:
      'Choose as many files as you like. They are read on this device, and only your own results are kept.',
    choose: 'Choose files',
    reading: 'Reading…'
  },
  pick: {
    title: 'Pick your cards',
    picked_one: '{{count, number}} of {{all, number}} picked',
    picked_other: '{{count, number}} of {{all, number}} picked',
    all: 'All',
    none: 'None',
    search: 'Name, start number or lane',
    noMatch: 'No card has that name or number',
    needsOne: 'Tick the cards that are yours.',
    change: 'Change'
  },
  card: {
    startNumber: 'Start number {{number}}',
    lane: 'Lane {{number}}',
    yourName: 'Your name',
    yourNumber: 'Your last number',
    final: 'Final',
    incomplete: 'Needs details',
    dateDoubt: {
      year: 'The file gives the day and month, but not the year.',
      printed: 'This is the day on which the card was printed.',
      none: 'The file has no date.'
    },
    needsDate: 'Choose the day on which you shot it.',
    noDiscipline: 'The file does not say which discipline this was.',
    unknownName: 'The file calls it “{{name}}”. Your answer is remembered.',
    newDiscipline: 'New discipline…',
    needsDiscipline: 'Choose the discipline that you shot.',
    hundredRings: 'The 100-ring scores on this card were converted to tenths.',
    rested:
      'This card was shot from a rest. Give it a discipline of your own to keep its records apart.',
    sightersOnly:
      'This card has only warm-up shots. You can count them as scored after importing.',
    join: 'Join with the other half',
    joinDetail: '{{total}} on {{day}}',
    isMatch: 'This was a match',
    known:
      'This card is already among your sessions. Importing adds only what is new.',
    wasDeleted: 'You deleted this session. Importing the card restores it.'
  },
  presence: {
    known: 'Imported',
    deleted: 'Deleted'
  },
  sheet: {
    toImport: 'To import',
    known: 'Already in',
    leftOut: 'Left out',
    preview: 'Preview',
    doubtful: 'Left out unless you tick them',
    sumOfRows: 'Sum of rows {{rows}}',
    problems_one: '{{count, number}} row cannot be read',
    problems_other: '{{count, number}} rows cannot be read',
    row: 'Row {{number}}',
    dates: 'Dates',
    order: {
      'day-first': 'Day first',
      'month-first': 'Month first'
    },
    dateExample: '“{{text}}” is read as {{day}}.',
    columns: 'Columns',
    column: 'Column {{number}}',
    holds: 'What the sheet holds',
    kind: {
      sessions: 'Sessions',
      purchases: 'Purchases'
    },
    whichDiscipline: 'Which discipline is this?',
    disciplines: 'Disciplines',
    quoted: '“{{name}}”',
    unnamed: 'Rows of {{name}} that name none',
    leaveOut: 'Leave these rows out',
    role: {
      none: 'Not used',
      date: 'Date',
      time: 'Time',
      discipline: 'Discipline',
      shots: 'Shots',
      total: 'Total',
      innerTens: 'Inner tens',
      series: 'Series total',
      stage: 'Stage total',
      maxTotal: 'Maximum',
      warmupShots: 'Warm-up shots',
      dryFire: 'Minutes of dry fire',
      match: 'Match',
      matchName: 'Match name',
      matchLevel: 'Match level',
      venue: 'Venue',
      rank: 'Rank',
      fieldSize: 'Field size',
      firearm: 'Firearm',
      ammunition: 'Ammunition',
      notes: 'Notes',
      sessionId: 'Session id',
      calibre: 'Calibre',
      quantity: 'Rounds bought',
      totalPrice: 'Total price',
      pricePerRound: 'Price per round',
      licence: 'Licence',
      lot: 'Lot number',
      otherLots: 'Other lots',
      shop: 'Shop',
      permit: 'Permit',
      atRange: 'Used at the range'
    }
  },
  correction: {
    title_one: 'Is this row a correction?',
    title_other: 'Are these {{count, number}} rows corrections?',
    explanation:
      'A ticked row updates what you imported before. Whatever the row leaves blank stays.',
    addQuestion_one: 'Add the changed row as new?',
    addQuestion_other: 'Add {{count, number}} changed rows as new?',
    addConsequence:
      'What you imported before stays too. To correct it instead, go back and tick the row.',
    add: 'Add as new',
    corrects: 'Corrects {{stored}}',
    adds: 'Added beside {{stored}}',
    keeps: 'Leaves {{stored}} as it is',
    fields: 'Differs in: {{names}}'
  },
  permit: {
    title: 'Which permit is this?',
    anywhere: 'Wherever there is room',
    needed: 'Choose what these purchases are charged to.'
  },
  licence: {
    title: 'Which licence do these count against?',
    none: 'No licence',
    needed: 'Choose a licence, or “No licence”.',
    missing:
      'Add your licence first, so that these purchases count against its quota.',
    add: 'Add a licence'
  },
  export: {
    title: 'Export of {{date}}',
    adds: 'All of it is added to this account.',
    known_one: '{{count, number}} record is here already, and stays as it is.',
    known_other:
      '{{count, number}} records are here already, and stay as they are.',
    restoreDeleted: 'Bring back what I deleted',
    deleted_one: '{{count, number}} record of the export',
    deleted_other: '{{count, number}} records of the export',
    invalid_one: '{{count, number}} record is damaged, and is left out.',
    invalid_other: '{{count, number}} records are damaged, and are left out.'
  },
  review: {
    confirm: 'Import',
    importing: 'Importing…'
  },
  outcome: {
    imported: 'Imported',
    nothingNew: 'Nothing new',
    nothingTicked: 'No row or card was ticked.',
    known_one: '{{count, number}} was here already.',
    known_other: '{{count, number}} were here already.',
    deleted_one: '{{count, number}} that you deleted stays deleted.',
    deleted_other: '{{count, number}} that you deleted stay deleted.',
    more: 'Import more',
    done: 'Done'
  },
  duplicates: {
    title_one: '{{count, number}} possible duplicate',
    title_other: '{{count, number}} possible duplicates',
    explanation:
      'You have these twice, with the same day, discipline and total. Merging keeps the fuller scores, with the notes and gear of both.',
    merge_one: 'Merge {{count, number}} session',
    merge_other: 'Merge {{count, number}} sessions',
    keepApart: 'Keep them apart',
    merged_one: '{{count, number}} session merged',
    merged_other: '{{count, number}} sessions merged'
  },
  undo: {
    earlier: 'Earlier imports',
    this: 'Undo this import',
    question: 'Undo this import?',
    consequence:
      '{{counts}}. What it added is removed, with any notes that you wrote on it since. You can import the same files again.',
    confirm: 'Undo import',
    done: 'Import undone'
  },
  count: {
    sessions_one: '{{count, number}}\u00A0session',
    sessions_other: '{{count, number}}\u00A0sessions',
    purchases_one: '{{count, number}}\u00A0purchase',
    purchases_other: '{{count, number}}\u00A0purchases',
    firearms_one: '{{count, number}}\u00A0firearm',
    firearms_other: '{{count, number}}\u00A0firearms',
    ammo_one: '{{count, number}}\u00A0kind of ammunition',
    ammo_other: '{{count, number}}\u00A0kinds of ammunition',
    others_one: '{{count, number}}\u00A0other record',
    others_other: '{{count, number}}\u00A0other records',
    updatedSessions_one: '{{count, number}}\u00A0session updated',
    updatedSessions_other: '{{count, number}}\u00A0sessions updated',
    updatedPurchases_one: '{{count, number}}\u00A0purchase updated',
    updatedPurchases_other: '{{count, number}}\u00A0purchases updated',
    cards_one: '{{count, number}} card',
    cards_other: '{{count, number}} cards',
    shots_one: '{{count, number}} shot',
    shots_other: '{{count, number}} shots',
    warmups_one: '{{count, number}} warm-up shot',
    warmups_other: '{{count, number}} warm-up shots'
  },
  refusal: {
    title: 'Not imported: {{name}}',
    many_one: '{{count, number}} not imported',
    many_other: '{{count, number}} not imported',
    unreadable:
      'The file could not be opened. Save it to this device and try again.',
    empty: 'The file is empty. Export it again.',
    'too-large':
      'The file is larger than 20 MB once unpacked, which is the limit.',
    'too-many-pages': 'The PDF has more than 200 pages, which is the limit.',
    'too-many-shots':
      'This card has more than 1,000 shots, the limit for a session.',
    'unknown-format':
      'This kind of file is not known. These are: SIUSDATA, a SIUS result report, Meyton XML, DISAG XML, ShotMarker CSV, TargetScan CSV, PDF score cards of Megalink, SIUS and Meyton, a sheet with a date and a total in each row (CSV in UTF-8, or XLSX), and this app’s own exports.',
    damaged: 'The file is damaged or cut off. Copy or export it again.',
    'not-utf8':
      'The file is not in UTF-8, so its accents cannot be read. In Excel, save it as a workbook (XLSX) or as “CSV UTF-8”.',
    locked: 'The PDF is locked with a password. Print it to a new PDF first.',
    'no-text':
      'This PDF has no readable text: it is a scan, or its letters were printed as shapes. Ask the range for another PDF or for its data file.',
    'no-shots': 'The file holds no shots.',
    'no-total': 'The card’s printed total is missing, so it cannot be checked.',
    'wrong-total':
      'The shots add up to {{counted, number}}, but the card’s printed total is {{printed, number}}.',
    'corrections-file':
      'This is a corrections file (_mod). Its rows are already in the main file; choose that one.',
    'start-list':
      'This is a start list (_stl), with names and no shots. Choose the main file.',
    'newer-export':
      'A newer version of the app wrote this export. Update the app first.',
    'cut-off':
      'The file is cut off in line {{line}}. Copy it from the range computer again.',
    'short-row': 'Line {{line}} has fewer values than a shot needs.',
    'open-quote': 'A quotation mark in line {{line}} is never closed.',
    'rounded-time':
      'A spreadsheet rounded the shot time in line {{line}}. Choose the original file.',
    'bad-value': 'In line {{line}}, “{{value}}” is not a valid {{field}}.',
    'bad-field': '“{{value}}” is not a valid {{field}}.'
  },
  field: {
    startNumber: 'start number',
    score: 'score',
    phase: 'phase',
    lane: 'lane',
    innerTen: 'inner-ten mark',
    position: 'position',
    programme: 'programme',
    mark: 'mark',
    series: 'series number',
    time: 'time',
    date: 'date',
    target: 'target code'
  },
  rowProblem: {
    'no-date': 'The row has no date.',
    'bad-date': '“{{value}}” is not a date.',
    'future-date': 'The date “{{value}}” is in the future.',
    'no-discipline': 'The row names no discipline.',
    'unknown-discipline': 'No discipline is chosen for “{{value}}”.',
    'no-total': 'The row has no total.',
    'bad-total': '“{{value}}” is not a total.',
    'impossible-total':
      'A total of {{value}} cannot be made with {{other, number}} shots.',
    'wrong-sum':
      'The series add up to {{other, number}}, but the total is {{value}}.',
    'bad-shots': '“{{value}}” is not a number of shots up to 1,000.',
    'bad-inner-tens': '“{{value}}” is not a possible number of inner tens.',
    'bad-number': '“{{value}}” is not a valid number.',
    'sum-row': 'This total is the sum of rows {{value}}.',
    'no-ammunition': 'The row names no ammunition or calibre.',
    'bad-quantity': '“{{value}}” is not a number of rounds.',
    'bad-price': '“{{value}}” is not a clear price. Write it as 1250 or 1.25.',
    'bad-lots': '“{{value}}” is not a list of lots. Write it as 20 × Name.',
    'long-text': 'A text is longer than 10,000 characters.'
  }
};
