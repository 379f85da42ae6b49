export const kk = {
  youAreHere: 'Сіз осындасыз',
  recentre: 'Картаны ортаға келтіру',
  noStreets: 'Бұл аймақтың көше картасы жоқ. Мекенжайға қараңыз.',
} as const
