export const ru = {
  base: 'Цена',
  overtime: 'Переработка, {{time}}',
  includes: 'В цену входит: {{items}}',
  rate: 'Переработка и простой: {{rate}} в час',
  noRate: 'Переработка и простой без доплаты',
  unconfirmed: 'Переработка за неподтверждённые смены пока не учтена.',
} as const
