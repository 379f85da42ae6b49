export const ru = {
  youAreHere: 'Вы здесь',
  recentre: 'Вернуть карту к центру',
} as const
