export const auth = {
  email: 'E-mail',
  password: 'Password',
  currentPassword: 'Current password',
  newPassword: 'New password',
  passwordHint: 'At least {{least}} characters.',
  recoveryCode: 'Recovery code',
  signIn: {
    tagline: 'Your sessions, records and gear, even offline.',
    submit: 'Sign in',
    forgotten: 'Forgot your password?',
    expired:
      'You were signed out. Your data is still on this device; enter your password to go on.',
    uploaded: 'You are signed out, and your data is gone from this device.',
    kept: 'You are signed out. Your data stays on this device until you sign in again.',
    deleted: 'The account was deleted, and its data is gone from this device.'
  },
  signUp: {
    title: 'Create an account',
    intro:
      'An account keeps your results safe and brings them to your next phone.',
    submit: 'Sign up'
  },
  reset: {
    title: 'Reset password',
    intro:
      'Enter the recovery code that you made in Settings. If you have none, ask whoever runs your server for a one-time code.',
    codeHint: 'A code works once.',
    submit: 'Set new password'
  },
  onboarding: {
    title: 'What do you shoot most?',
    subtitle:
      'Home shows your level in this discipline. You can log any other, and change it later.',
    pistol: 'Pistol',
    rifle: 'Rifle',
    link: 'Link a scoreboard account',
    otherAccount: 'Use another account'
  },
  change: {
    intro:
      'Your other devices will ask for the new password, and your recovery code will stop working.',
    done: 'Password changed'
  },
  recovery: {
    offer: 'If you forget your password, a recovery code gets you back in.',
    used: 'Your recovery code has been used',
    decline: 'No, thanks',
    intro:
      'We send no e-mail, so a recovery code is how you reset a forgotten password yourself.',
    replaces: 'A new code replaces any earlier one.',
    make: 'Make a recovery code',
    shownOnce:
      'The code is shown only now. Keep it away from this phone, for example with your licence.',
    saveCopy: 'Save a copy',
    file: 'recovery-code'
  },
  devices: {
    intro:
      'Sign out any device that you no longer use. If you do not know one, change your password too.',
    onlyThis: 'Your account is open on no other device.',
    current: 'This device',
    unnamed: 'Unnamed device',
    since: 'Signed in {{when}}',
    lastActive: 'Last active {{when}}',
    signOut: 'Sign out',
    signOutNamed: 'Sign out {{name}}',
    confirmTitle: 'Sign out {{name}}?',
    confirmMessage:
      'It stops syncing now, and asks for your password when it next connects.',
    done: '{{name}} is signed out',
    failed: 'Your devices could not be loaded'
  },
  earlier: {
    title: 'Earlier data on this device',
    message:
      'This device holds the records of an earlier account with your e-mail, which the server no longer has.',
    password: 'Password of that account',
    wrongPassword: 'That is not the password last used on this device.',
    add: 'Add to this account',
    adding: 'Adding…',
    added: 'The earlier records were added',
    discardTitle: 'Delete the earlier records?',
    discardMessage: 'This device may hold the only copy.'
  },
  problem: {
    wrongPassword: 'That is not your current password.',
    email: 'Enter an address like shooter@example.com.',
    emailTaken: 'This e-mail already has an account. Go back to sign in.',
    wrongCredentials: 'Wrong e-mail or password.',
    wrongRecoveryCode:
      'This code does not match that e-mail, or is no longer valid.'
  },
  displaced: {
    title: 'Open in another tab',
    message: 'To keep your data safe, the app works in one tab at a time.',
    useHere: 'Use it here'
  },
  server: {
    title: 'Your server',
    intro: 'Your account lives on the server of your club, or on your own.',
    address: 'Server address',
    hint: 'Ask your club, or scan its QR code with this phone’s camera.',
    submit: 'Continue',
    change: 'Change server',
    confirm: {
      title: 'Use {{host}}?',
      message:
        'Your password, results and licence details will go to this server. Go on only if you know who runs it.',
      action: 'Use this server'
    },
    problem: {
      invalid:
        'Enter an address like club.example.com, with no spaces or accents.',
      insecure:
        'The address must use https://. The app never sends your password unencrypted.',
      noAnswer:
        'No Shooting Sport Training server answers there. Check the address and your connection.'
    }
  },
  connect: {
    title: 'Connect a phone',
    intro:
      'Scan the code with the phone’s camera, or type the address in the phone app.',
    code: 'QR code for {{host}}',
    openApp: 'Open in the phone app',
    stay: 'Continue in the browser',
    insecure:
      'Phones connect only over HTTPS, and this page does not use it. Open it at the server’s https:// address, or ask whoever runs the server for one.',
    otherServer:
      'That link is for {{otherHost}}, and you are signed in at {{host}}. To change, sign out and open the link again.'
  },
  failed: {
    title: 'Your data could not be opened',
    message:
      'Nothing was deleted. Check that this device has free space and that the app is up to date.'
  }
};
