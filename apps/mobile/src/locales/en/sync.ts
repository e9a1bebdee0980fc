export const sync = {
  title: 'Sync',
  syncNow: 'Sync now',
  review: 'Review',
  state: {
    offline: 'Offline – will sync later',
    storage:
      'This device has no room for new data. Free some space; syncing then resumes by itself.',
    app_outdated:
      'Update the app to go on syncing. Your changes are kept on this device.',
    server_outdated:
      'The server must be updated before this app can sync. Your changes are kept on this device.',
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
    own: 'These changes of yours were not applied. Restoring them leaves everything else as it is.',
    all: 'It is not known which device made each of these differences. Restoring takes your value for all of them.',
    alike: 'The record now has all your changes.',
    restore: 'Restore my version',
    restored: 'Your changes are restored',
    keep: 'Leave it as it is',
    dropped: 'Your version was discarded'
  },
  bin: {
    emptyTitle: 'No deleted sessions',
    message:
      'A deleted session stays here for {{days}} days. An imported one stays until you delete it for good.',
    daysLeft_one: '{{count}} day left',
    daysLeft_other: '{{count}} days left',
    imported: 'Imported',
    restore: 'Restore',
    restored: 'Session restored',
    forGood: 'Delete for good',
    allForGood: 'Delete all for good',
    forGoodTitle_one: 'Delete this session for good?',
    forGoodTitle_other: 'Delete {{count}} sessions for good?',
    forGoodMessage: 'This cannot be undone, on any of your devices.',
    forGoodImported:
      'This cannot be undone, on any of your devices. A scoreboard sync does not bring it back.',
    gone_one: 'Session deleted for good',
    gone_other: '{{count}} sessions deleted for good'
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
    imports: 'Import',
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
