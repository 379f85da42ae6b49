export const ru = {
  base: 'Цена',
  overtime: 'Переработка, {{time}}',
  unconfirmed: 'Переработка за неподтверждённые смены пока не учтена.',
} as const
