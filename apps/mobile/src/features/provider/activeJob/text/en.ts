export const en = {
  navigate: 'Navigate',
  noNavigator: 'No app on this device can show the way',
  booked: 'Booked: {{time}}',
  next: {
    enRoute: 'Set off',
    loading: 'Start loading',
    working: 'Start working',
    inTransit: 'Start delivery',
    completed: 'Complete job',
  },
  stop: {
    name: 'Stop {{number}} of {{stops}}',
    here: 'At this stop',
    call: 'Call {{contact}}',
    done: 'Stop {{number}} done',
  },
  early: {
    title: 'Set off already?',
    message:
      'This job starts later: {{time}}. Once you set off, the client sees where you are, and you take no orders for now.',
    confirm: 'Yes, set off',
  },
  finish: {
    title: 'Is the job done?',
    message: 'The client is told at once. This cannot be undone.',
    confirm: 'Yes, it is done',
    dismiss: 'Not yet',
  },
  blocked: { title: 'Finish your current job first', action: 'Open that job' },
  onHire: {
    title: 'This job falls inside your hire',
    message: 'The hire ends: {{end}}. Propose a later time for this job, or cancel it.',
  },
  done: {
    collect: 'Collect from the client',
    note: 'All of it is yours. The client pays you directly, and we take no fee.',
    next: 'Back to work',
  },
} as const
