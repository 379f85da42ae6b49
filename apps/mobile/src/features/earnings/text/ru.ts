export const ru = {
  title: 'Доход',
  note: 'Эти деньги вы получаете напрямую от заказчиков. Комиссии нет.',
  thisWeek: 'Эта неделя',
  lastWeek: 'Прошлая неделя',
  week: '{{from}} – {{to}}',
  jobs_one: '{{count}} заказ',
  jobs_few: '{{count}} заказа',
  jobs_many: '{{count}} заказов',
  jobs_other: '{{count}} заказа',
  empty: { title: 'Дохода пока нет', message: 'Здесь появится каждый выполненный заказ.', action: 'Найти заказ' },
} as const
