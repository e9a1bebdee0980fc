import type { BuiltInCode } from '@shooting/domain/disciplines/built-in';
import type { StageCode } from '@shooting/domain/disciplines/disciplines';
import type { PrintedFaceCode } from '@shooting/domain/disciplines/faces';

/** Every namespace falls back to these keys. */
export const common = {
  appName: 'Shooting Sport Training',
  action: {
    add: 'Add',
    back: 'Back',
    cancel: 'Cancel',
    clear: 'Clear',
    close: 'Close',
    continue: 'Continue',
    delete: 'Delete',
    dismiss: 'Dismiss',
    done: 'Done',
    edit: 'Edit',
    hideTyping: 'Hide characters',
    showTyping: 'Show characters',
    moreActions: 'More actions',
    retry: 'Try again',
    save: 'Save',
    search: 'Search',
    seeAll: 'See all',
    share: 'Share',
    showMore: 'Show more',
    undo: 'Undo'
  },
  word: {
    all: 'All',
    choose: 'Choose',
    date: 'Date',
    discipline: 'Discipline',
    loading: 'Loading…',
    none: 'None',
    notes: 'Notes',
    optional: 'optional',
    suggestions: 'Suggestions: {{field}}',
    today: 'Today',
    unknown: 'Unknown',
    unknownDiscipline: 'Unknown discipline',
    measuredFace: 'Measured target'
  },
  route: {
    deleted: 'Recently deleted',
    disciplines: 'Disciplines',
    home: 'Home',
    sessions: 'Sessions',
    progress: 'Progress',
    gear: 'Gear',
    more: 'More',
    session: 'Session',
    newSession: 'New session',
    licences: 'Licences',
    costs: 'Costs',
    install: 'Install the app',
    timer: 'Timer',
    scan: 'Scan',
    recommendations: 'Recommendations',
    rules: 'Rules',
    scoreboard: 'Scoreboard link',
    sync: 'Sync',
    settings: 'Settings'
  },
  record: {
    archive: 'Archive',
    unarchive: 'Restore from archive',
    archiveHint: 'Leaves the pickers. History keeps it.',
    deletedUseHint:
      'A session in Recently deleted names it, so it cannot be deleted yet.',
    inUseHint: 'Other records name it, so it is archived instead of deleted.',
    archived: 'Archived',
    unarchived: 'Restored',
    deleted: 'Deleted',
    saved: 'Changes saved',
    missingTitle: 'This record is not here',
    missingBody: 'It was deleted, or has not synced to this device yet.'
  },
  failure: {
    action: 'That did not work. Try again.',
    save: 'Could not save. What you entered is still here; try again.',
    storage:
      'Could not save on this device. Free some space and try again; what you entered is still here.',
    unreachable:
      'The server cannot be reached. Check your connection and try again.',
    tooOften: 'Too many attempts. Wait a few minutes and try again.',
    download:
      'Part of the app could not be downloaded. Check the connection and try again.',
    screenTitle: 'This screen could not be shown',
    screenBody: 'Your data is safe. Try again, or go back.'
  },
  invalid: {
    required: 'Fill this in.',
    value: 'Check this value.',
    tooLong: 'Use at most {{limit}} characters.',
    tooShort: 'Use at least {{limit}} characters.',
    atLeast: 'Enter {{limit}} or more.',
    above: 'Enter more than {{limit}}.',
    atMost: 'Enter {{limit}} or less.'
  },
  invalidNumber: {
    'not-a-number': 'Enter a number.',
    'not-whole': 'Enter a whole number.',
    ambiguous:
      'This could mean thousands or decimals. Write it as {{whole}} or {{decimal}}.',
    'too-many-decimals': 'Use at most two decimals.'
  },
  discard: {
    title: 'Discard your changes?',
    message: 'What you entered has not been saved.',
    confirm: 'Discard',
    cancel: 'Keep editing'
  },
  calendar: {
    type: 'Type it, or pick a day below',
    use: 'Use this day',
    'day-first': 'DD/MM/YYYY',
    'month-first': 'MM/DD/YYYY',
    notADate: 'Enter a real day, as {{example}}.',
    tooLate: 'Enter {{day}} or earlier.',
    tooEarly: 'Enter {{day}} or later.',
    previousYear: 'Previous year',
    previousMonth: 'Previous month',
    nextMonth: 'Next month',
    nextYear: 'Next year'
  },
  discipline: {
    '10m-air-pistol': '10m Air Pistol',
    '10m-air-rifle': '10m Air Rifle',
    '25m-pistol': '25m Pistol',
    '25m-standard-pistol': '25m Standard Pistol',
    '25m-centre-fire': '25m Centre Fire Pistol',
    '25m-rapid-fire': '25m Rapid Fire Pistol',
    '50m-pistol': '50m Pistol',
    '50m-rifle-prone': '50m Rifle Prone',
    '50m-rifle-3p': '50m Rifle 3 Positions',
    'bench-rest-50m': 'Bench Rest 50m',
    'bench-rest-25m': 'Bench Rest 25m',
    'f-class-50m': 'F-Class 50m',
    'f-class-100m': 'F-Class 100m',
    '25m-9mm-pistol': '25m 9mm Pistol',
    '10m-air-pistol-final': '10m Air Pistol Final',
    '10m-air-rifle-final': '10m Air Rifle Final',
    '300m-rifle-prone': '300m Rifle Prone',
    '300m-rifle-3p': '300m Rifle 3 Positions'
  } satisfies Record<BuiltInCode, string>,
  stage: {
    match: 'Match',
    precision: 'Precision',
    rapid: 'Rapid fire',
    '150s': '150 seconds',
    '20s': '20 seconds',
    '10s': '10 seconds',
    'first-half': 'First half',
    'second-half': 'Second half',
    kneeling: 'Kneeling',
    prone: 'Prone',
    standing: 'Standing',
    'first-card': 'First card',
    'second-card': 'Second card',
    'opening-series': 'Opening series',
    'single-shots': 'Single shots'
  } satisfies Record<StageCode, string>,
  face: {
    '10m-air-pistol': '10m air pistol target',
    '10m-air-rifle': '10m air rifle target',
    '25m-precision': '25/50m precision target',
    '25m-rapid': '25m rapid fire target',
    '50m-rifle': '50m rifle target',
    '300m-rifle': '300m rifle target',
    'bench-rest-50m': '50m bench rest target',
    'bench-rest-25m': '25m bench rest target'
  } satisfies Record<PrintedFaceCode, string>
};
