export const en = {
  title: 'Tracking link',
  make: 'Share a tracking link',
  hint: 'Anyone with it sees the vehicle, its arrival time and the status until the job ends. No prices or phone numbers.',
  send: 'Send link',
  copied: 'Link copied',
  failed: 'Select the link to copy it',
  revoke: 'Revoke',
  revoking: {
    title: 'Revoke this link?',
    message: 'It stops working for everyone who has it. You can make a new one.',
    confirm: 'Yes, revoke it',
  },
} as const
