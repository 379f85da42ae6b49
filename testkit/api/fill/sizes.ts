export interface Size {
  /** Orders that ended during the last two years. */
  pastOrders: number
  clients: number
  /** Providers who are approved and online. */
  providers: number
  cities: number
  openOrders: number
  runningJobs: number
  /** The length of the cast's feed, of their short lists and of each of the moderators' queues. */
  listed: number
  /** Of the past orders, those between the cast's client and provider. */
  ownJobs: number
  /** The offers on each crowded order. */
  offers: number
  /** The messages in the long chat. */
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

/** A round uses three crowded orders: it accepts an offer on one, cancels another and edits the third. */
export const CROWDED_PER_ROUND = 3
