export const kk = {
  base: 'Бағасы',
  overtime: 'Артық уақыт, {{time}}',
  unconfirmed: 'Расталмаған ауысымдардың артық уақыты әлі есептелген жоқ.',
} as const
