export const en = {
  base: 'Price',
  overtime: 'Overtime, {{time}}',
  includes: 'Includes: {{items}}',
  rate: 'Overtime and waiting: {{rate}} an hour',
  noRate: 'Overtime and waiting cost nothing extra',
  unconfirmed: 'Overtime on unconfirmed shifts is not counted yet.',
} as const
