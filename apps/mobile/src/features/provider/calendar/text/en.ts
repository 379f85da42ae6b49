export const en = {
  title: 'Calendar',
  hours: '{{from}} – {{to}}',
  until: 'Until {{to}}',
  trip: 'Trip',
  shift: 'Shift {{shift}} of {{shifts}}',
  busyDay_one: '{{date}}: {{count}} job',
  busyDay_other: '{{date}}: {{count}} jobs',
  onHire: '{{day}}: your vehicle is on hire at {{address}}. The hire ends: {{end}}.',
  empty: { title: 'Nothing booked', message: 'When a client accepts your offer, the job takes its place here.' },
} as const
