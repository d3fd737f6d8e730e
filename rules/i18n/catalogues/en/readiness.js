export default {
  introduction: 'Offers reach you when you’re online and all of these work.',
  appVersion: 'App version',
  account: 'Account',
  documents: {
    title: 'Documents',
    valid: 'Approved and valid',
    open: 'Open',
  },
  location: {
    title: 'Location',
    always: 'Allowed all the time',
    whileOpen: 'Offers stop when the app is closed',
  },
  alerts: {
    title: 'Offer alerts',
    notAllowed: 'Not allowed',
    on: 'On',
    off: 'Turned off',
    turnOn: 'Turn on',
  },
  gps: {
    noPosition: 'No position yet',
    lastPosition: 'Last position {{age}} ago',
    inaccurate: 'Your position is too rough for offers',
    locate: 'Locate me',
  },
  connection: {
    title: 'Connection',
    connected: 'Connected to dispatch',
    reconnect: 'Reconnect',
  },
  testAlert: {
    play: 'Play a test alert',
    title: 'Test alert',
    body: 'Flagfall can reach you.',
  },
};
