export const kk = {
  base: 'Бағасы',
  overtime: 'Артық уақыт, {{time}}',
} as const
