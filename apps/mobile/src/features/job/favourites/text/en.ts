export const en = {
  title: 'Favourite providers',
  mark: 'Favourite',
  add: 'Add to favourites',
  remove: 'Remove from favourites',
  removeNamed: 'Remove from favourites: {{name}}',
  added: 'Their offers will be marked for you',
  empty: {
    title: 'No favourites yet',
    message: 'Add a provider from your review, a past order or their offer. Their offers are then marked.',
  },
} as const
