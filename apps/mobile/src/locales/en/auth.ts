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
      'Enter the recovery code that you made in Settings. If you have none but are still signed in on another device, export your data there.',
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
    intro: 'Your other devices will ask for the new password.',
    done: 'Password changed'
  },
  recovery: {
    offer:
      'If you forget your password, only a recovery code gets you back in.',
    used: 'Your recovery code has been used',
    decline: 'No, thanks',
    intro:
      'We send no e-mail, so a recovery code is the only way to reset a forgotten password.',
    replaces: 'A new code replaces any earlier one.',
    make: 'Make a recovery code',
    shownOnce:
      'The code is shown only now. Keep it away from this phone, for example with your licence.',
    saveCopy: 'Save a copy',
    file: 'recovery-code'
  },
  problem: {
    wrongPassword: 'That is not your current password.',
    email: 'Enter an address like shooter@example.com.',
    emailTaken: 'This e-mail already has an account. Go back to sign in.',
    wrongCredentials: 'Wrong e-mail or password.',
    wrongRecoveryCode:
      'This code does not match that e-mail, or was already used.'
  },
  displaced: {
    title: 'Open in another tab',
    message: 'To keep your data safe, the app works in one tab at a time.',
    useHere: 'Use it here'
  },
  noServer: {
    title: 'This build has no secure server',
    message:
      'A release never sends your data over plain HTTP. Build it again with an https:// address in EXPO_PUBLIC_SERVER_URL.'
  },
  failed: {
    title: 'Your data could not be opened',
    message:
      'Nothing was deleted. Check that this device has free space and that the app is up to date.'
  }
};
