export const sync = {
  title: 'Sync',
  syncNow: 'Sync now',
  review: 'Review',
  state: {
    offline: 'Offline – will sync later',
    storage:
      'This device has no room for new data. Free some space; syncing then resumes by itself.',
    upToDate: 'Everything is uploaded',
    lastSync: 'Last sync: {{when}}',
    restoring: 'Restoring your history…',
    restored: '{{done}} of {{all}} records'
  },
  unsent_one: '{{count}} change is saved on this device and not uploaded yet.',
  unsent_other:
    '{{count}} changes are saved on this device and not uploaded yet.',
  unsentTitle: 'Not uploaded yet',
  deleted: 'Deleted',
  conflict: {
    notice_one:
      'Another device changed a record first, so its version was kept.',
    notice_other:
      'Another device changed {{count}} records first, so its versions were kept.',
    title: 'Changed on another device',
    alike:
      'They differ in a detail that is not shown here. Open the record to see the kept version.',
    mine: 'Your version',
    theirs: 'Kept version',
    restore: 'Restore my version',
    keep: 'Keep this one'
  },
  refused: {
    notice_one:
      'The server refused {{count}} change. It is still on this device.',
    notice_other:
      'The server refused {{count}} changes. They are still on this device.',
    reason: {
      invalid_record:
        'The server does not accept a value in this record. Correct it, or discard the change.',
      record_too_large:
        'This record is over 256 KB. Shorten its text, or discard the change.',
      account_full:
        'Your account is full. Delete something for good, or ask whoever runs your server for more room, and try again.',
      other:
        'The server refused this change. Try again, correct the record or discard it.'
    },
    discard: 'Discard',
    discardTitle: 'Discard this change?',
    discardMessage: 'The server’s copy, if there is one, takes its place.'
  },
  kind: {
    settings: 'Setting',
    sessions: 'Session',
    disciplines: 'Discipline',
    dismissals: 'Declined offer',
    firearms: 'Firearm',
    ammo: 'Ammunition',
    purchases: 'Purchase',
    maintenance: 'Maintenance',
    goals: 'Goal',
    documents: 'Document',
    sights: 'Sight change',
    licences: 'Licence',
    recommendations: 'Recommendation'
  }
};
