export interface Size {
  /** Ended, over the last two years. */
  pastOrders: number
  clients: number
  /** Approved and online. */
  providers: number
  cities: number
  openOrders: number
  runningJobs: number
  /** The length of the cast's feed, of their short lists and of each of the moderators' queues. */
  listed: number
  /** Of the past orders, those between the cast's client and provider. */
  ownJobs: number
  /** On each crowded order. */
  offers: number
  /** In the long chat. */
  messages: number
  /** Each round uses up crowded orders, applications, reports and running jobs. */
  rounds: number
}

/** Today's market is the same at every size. Its history, and the clients who made it, grow. */
export const countryOf = (pastOrders: number, cities: number, rounds: number): Size => ({
  pastOrders,
  clients: Math.max(360 * cities, pastOrders / 10),
  providers: 360 * cities,
  cities,
  openOrders: 72 * cities,
  runningJobs: 36 * cities,
  listed: 50,
  ownJobs: 5000,
  offers: 200,
  messages: 2000,
  rounds,
})

/** A round accepts an offer on one, cancels one and edits one. */
export const CROWDED_PER_ROUND = 3
