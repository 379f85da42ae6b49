export const kk = {
  youAreHere: 'Сіз осындасыз',
  recentre: 'Картаны ортаға келтіру',
} as const
