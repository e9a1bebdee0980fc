export const install = {
  heading: 'Ready for the range',
  intro: 'On your home screen the app opens with one tap, and with no signal.',
  offer: 'Put the app on your home screen. It opens with no signal.',
  install: 'Install',
  showSteps: 'Show me how',
  decline: 'Do not install',
  installed: 'The app is installed on this device.',
  steps: {
    'ios-steps': {
      title: 'On an iPhone or iPad',
      menu: 'In Safari, tap Share. It may be under the three dots.',
      add: 'Choose “Add to Home Screen”, then “Add”.',
      open: 'Open the new icon and sign in while you have a connection.'
    },
    'menu-steps': {
      title: 'In this browser',
      menu: 'Open the browser’s menu.',
      add: 'Choose “Install app” or “Add to Home screen”.',
      open: 'Open the new icon once while you have a connection.'
    }
  },
  iosUnsent:
    'Sync first. The installed app cannot see changes that are still waiting in this browser.',
  offlineTitle: 'With no signal',
  offline: {
    ready: 'The app is saved on this device and opens with no signal.',
    saving: 'Saving the app on this device. Stay connected for a moment.',
    failed:
      'The app could not be saved on this device. Check the connection and the free space.',
    unsupported:
      'This browser cannot save the app. It needs an address that begins with https://, outside private browsing.'
  },
  update: {
    ready: 'A new version of the app is ready.',
    apply: 'Update',
    busy: 'A form, a task or the timer is still in use, here or in another tab. Update when it has finished.'
  },
  storage: {
    title: 'This browser may erase unsent work',
    body: 'It has not granted persistent storage. Sync as soon as you have a connection.',
    advice: 'Installing the app usually protects it.'
  }
};
