export const en = {
  stillRunning: 'Shift {{day}} is still running',
  running: 'It ends now, after {{time}} of work.',
  forgotten: 'It started over a day ago, so it is recorded as {{time}}.',
  unworked: 'Shifts with no hours: {{number}} of {{shifts}}',
  priceStays: 'The price still counts them.',
  toConfirm: 'Shifts to be confirmed: {{number}}',
  disputed: 'Shifts in dispute: {{number}}',
  stops: 'Stops not done: {{number}}',
  change: {
    title: 'A change waits for an answer',
    price: 'A change to {{total}} waits for an answer',
    message: 'Completing the job drops it.',
  },
} as const
