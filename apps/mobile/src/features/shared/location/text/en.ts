export const en = {
  notice: {
    title: 'Sharing your position',
    body: 'It stops when you are offline and have no job.',
  },
  why: {
    client: 'Your position centres the map and fills in the pickup address. It is used only while the app is open.',
    provider:
      'Clients find you by your position. While you are online or on a job, the app sends it every 10 seconds, even with the screen locked or the app out of sight.',
    providerInBrowser:
      'Clients find you by your position. While you are online or on a job, this page sends it every 10 seconds, so keep it open.',
  },
  whoSees: 'The map shows it only to about 100 m. The client of your current job sees it exactly.',
  loss: {
    client: 'The map cannot show what is near you.',
    provider: 'Clients cannot see where you are.',
  },
  title: {
    notAsked: 'Share your location',
    denied: 'Location is not allowed',
    approximate: 'Precise location is off',
    switchedOff: 'Location is switched off',
    noFix: 'Your position was not found',
  },
  remedy: {
    denied: 'Open the settings and allow location for this app.',
    approximate: 'Open the settings and switch on precise location for this app.',
    switchedOff: 'Switch on location in your phone’s settings.',
    noFix: 'Move away from walls and roofs and try again, or choose the place yourself.',
    browser: 'Allow location for this site in your browser, from the icon beside the address.',
  },
  allow: 'Allow location',
  continue: 'Continue',
  notNow: 'Not now',
  openSettings: 'Open settings',
  checkAgain: 'Check again',
} as const
