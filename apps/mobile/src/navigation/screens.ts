import { ActiveOrderScreen } from '../features/activeOrder/ActiveOrderScreen'
import { ChatScreen } from '../features/chat/ChatScreen'
import { HistoryScreen, PastOrderScreen } from '../features/history'
import { HomeScreen } from '../features/home/HomeScreen'
import { NewOrderScreen } from '../features/newOrder/NewOrderScreen'
import { OffersScreen } from '../features/offers/OffersScreen'
import { ProfileScreen } from '../features/profile/ProfileScreen'
import { ReviewScreen } from '../features/review/ReviewScreen'

const Missing = (): null => null

export const tabScreens = {
  Home: HomeScreen,
  Orders: HistoryScreen,
  Work: Missing,
  Earnings: Missing,
  Queue: Missing,
  Jobs: Missing,
  Profile: ProfileScreen,
}

export const stackScreens = {
  Chat: ChatScreen,
  History: HistoryScreen,
  Review: ReviewScreen,
  NewOrder: NewOrderScreen,
  Verification: Missing,
  Application: Missing,
}

/** What the Order route can show. */
export const orderScreens = {
  offers: OffersScreen,
  activeOrder: ActiveOrderScreen,
  orderDetail: Missing,
  activeJob: Missing,
  moderatedJob: Missing,
  pastOrder: PastOrderScreen,
}
