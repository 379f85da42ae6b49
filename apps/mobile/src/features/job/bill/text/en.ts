export const en = {
  base: 'Price',
  overtime: 'Overtime, {{time}}',
  unconfirmed: 'Overtime on unconfirmed shifts is not counted yet.',
} as const
