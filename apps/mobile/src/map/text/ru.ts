export const ru = {
  youAreHere: 'Вы здесь',
  recentre: 'Вернуть карту к центру',
  noStreets: 'Для этого района нет карты улиц. Ориентируйтесь по адресам.',
} as const
