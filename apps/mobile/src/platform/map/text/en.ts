export const en = {
  youAreHere: 'You are here',
  recentre: 'Centre the map',
} as const
