const Missing = (): null => null

export const tabScreens = {
  Home: Missing,
  Orders: Missing,
  Work: Missing,
  Earnings: Missing,
  Queue: Missing,
  Jobs: Missing,
  Profile: Missing,
}

export const stackScreens = {
  Chat: Missing,
  History: Missing,
  Review: Missing,
  NewOrder: Missing,
  Verification: Missing,
  Application: Missing,
}

/** What the Order route can show. */
export const orderScreens = {
  offers: Missing,
  activeOrder: Missing,
  orderDetail: Missing,
  activeJob: Missing,
  moderatedJob: Missing,
  pastOrder: Missing,
}
