export const en = {
  youAreHere: 'You are here',
  recentre: 'Centre the map',
  noStreets: 'No street map for this area. Go by the addresses.',
} as const
