export const kk = {
  title: 'Күнтізбе',
  hours: '{{from}} – {{to}}',
  until: 'Аяқталуы: {{to}}',
  trip: 'Рейс',
  shift: 'Ауысым: {{shift}} / {{shifts}}',
  busyDay_one: '{{date}}: {{count}} жұмыс',
  busyDay_other: '{{date}}: {{count}} жұмыс',
  onHire: '{{day}}: техникаңыз жалда ({{address}}). Жалдың аяқталуы: {{end}}.',
  empty: { title: 'Барлық күн бос', message: 'Клиент ұсынысыңызды қабылдағанда, жұмыс осында көрінеді.' },
} as const
