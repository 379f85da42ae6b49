export const ru = {
  base: 'Цена',
  overtime: 'Переработка, {{time}}',
} as const
