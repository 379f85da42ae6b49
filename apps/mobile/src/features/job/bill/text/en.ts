export const en = {
  base: 'Price',
  overtime: 'Overtime, {{time}}',
} as const
