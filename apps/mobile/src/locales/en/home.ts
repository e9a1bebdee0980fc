export const home = {
  sync: 'Sync',
  synced: 'Everything is uploaded',
  lastSession: 'Last session',
  empty: {
    title: 'Log or sync your first session',
    message:
      'Tap in your shots, scan a paper target, or let the range’s scoreboard send them.',
    link: 'Link a scoreboard'
  }
};
