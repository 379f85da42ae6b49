export const en = {
  browser: {
    title: 'Alerts when the app is closed',
    state: {
      notAsked: 'Off. Tap to turn them on.',
      connecting: 'Turning on…',
      on: 'On in this browser',
      failed: 'They could not be turned on. Tap to try again.',
      denied: 'Blocked. Allow notifications for this site in the browser’s settings.',
      unsupported: 'This browser cannot show them. On an iPhone, add the app to the Home Screen first.',
    },
    offer: {
      orders: 'Hear of new orders while this page is closed.',
      offers: 'Hear of offers while this page is closed.',
    },
    turnOn: 'Turn on alerts',
  },
  channel: { orders: 'New orders', default: 'Offers, jobs and chat' },
} as const
