export const en = {
  youAreHere: 'You are here',
  recentre: 'Centre the map',
  noStreets: 'This service has no street map of this area. Pins and distances still work: go by the addresses.',
} as const
