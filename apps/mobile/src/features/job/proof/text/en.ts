export const en = {
  title: 'Proof',
  arrive: 'I have arrived',
  toldClient: 'Arrived at {{time}}. The client can see it.',
  arrived: 'Arrived: {{time}}',
  distance: 'Within {{distance}} of the address',
  noPosition: 'The phone gave no position',
  photos: {
    cargo: {
      loading: 'Photos at loading',
      handover: 'Photos at hand-over',
    },
    work: {
      loading: 'Photos before the work',
      handover: 'Photos after the work',
    },
  },
  photosAt: '{{label}}: {{time}}',
  photosHint: 'Photos are optional. The client sees them, and they cannot be removed.',
  codeGiven: 'Handed over with the code: {{time}}',
  code: {
    title: 'Hand-over code',
    ask: 'Ask for a hand-over code',
    hint: 'The provider needs it to complete the job. Give it only when all is done, or pass it to whoever receives the load.',
    triesLeft_one: '{{count}} try left',
    triesLeft_other: '{{count}} tries left',
    spent: 'Too many wrong codes were entered, so this one no longer works.',
    replace: 'Make a new code',
    drop: 'Do without a code',
    dropping: {
      title: 'Do without a code?',
      message: 'The provider can then complete the job without asking you.',
      confirm: 'Yes, no code',
    },
  },
  entry: {
    intro: 'Ask the client, or whoever receives the load, for the four digits. The right code completes the job.',
    field: 'Code',
    send: 'Check and complete',
  },
} as const
