/** What a price can include. `travel` is bringing the machine to the site, and `waiting` is the first half hour. */
export const INCLUSIONS = ['fuel', 'travel', 'loaders', 'packing', 'rigger', 'waiting'] as const
export type Inclusion = (typeof INCLUSIONS)[number]
