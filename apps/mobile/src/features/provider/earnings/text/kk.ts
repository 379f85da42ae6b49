export const kk = {
  title: 'Табыс',
  note: 'Бұл ақшаны клиенттерден тікелей аласыз. Комиссия жоқ.',
  thisWeek: 'Осы апта',
  lastWeek: 'Өткен апта',
  week: '{{from}} – {{to}}',
  jobs_one: '{{count}} жұмыс',
  jobs_other: '{{count}} жұмыс',
  export: 'Кестені жүктеу (CSV)',
  chart: {
    title_one: 'Соңғы {{count}} апта',
    title_other: 'Соңғы {{count}} апта',
    best: 'Үздік апта: {{amount}}',
    bar: '{{date}} басталған апта: {{amount}}',
  },
  overtime: 'Үстеме уақыт: {{amount}}',
  empty: { title: 'Әзірге табыс жоқ', message: 'Орындаған әр жұмысыңыз осында көрінеді.', action: 'Жұмыс табу' },
} as const
