export const en = {
  title: 'Update the app',
  message:
    'This version is too old to work. Install the new one from your app store. Your account and orders are safe.',
  version: 'Your version: {{version}}',
  open: 'Open the store',
} as const
