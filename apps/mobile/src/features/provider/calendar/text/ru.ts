export const ru = {
  title: 'Календарь',
  hours: '{{from}} – {{to}}',
  until: 'До {{to}}',
  trip: 'Рейс',
  shift: 'Смена {{shift}} из {{shifts}}',
  busyDay_one: '{{date}}: {{count}} заказ',
  busyDay_few: '{{date}}: {{count}} заказа',
  busyDay_many: '{{date}}: {{count}} заказов',
  busyDay_other: '{{date}}: {{count}} заказа',
  onHire: '{{day}}: техника в аренде по адресу {{address}}. Конец аренды: {{end}}.',
  empty: { title: 'Все дни свободны', message: 'Когда заказчик примет ваше предложение, заказ появится здесь.' },
} as const
