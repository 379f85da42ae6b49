import { ActiveJobScreen } from '../features/activeJob/ActiveJobScreen'
import { JobDoneScreen } from '../features/activeJob/JobDoneScreen'
import { ActiveOrderScreen } from '../features/activeOrder/ActiveOrderScreen'
import { ChatScreen } from '../features/chat/ChatScreen'
import { EarningsScreen } from '../features/earnings/EarningsScreen'
import { FeedScreen } from '../features/feed/FeedScreen'
import { HistoryScreen, PastOrderScreen } from '../features/history'
import { HomeScreen } from '../features/home/HomeScreen'
import { ApplicationScreen } from '../features/moderation/ApplicationScreen'
import { JobScreen } from '../features/moderation/JobScreen'
import { JobsScreen } from '../features/moderation/JobsScreen'
import { QueueScreen } from '../features/moderation/QueueScreen'
import { ReportScreen } from '../features/moderation/reports/ReportScreen'
import { ReportsScreen } from '../features/moderation/reports/ReportsScreen'
import { NewOrderScreen } from '../features/newOrder/NewOrderScreen'
import { OffersScreen } from '../features/offers/OffersScreen'
import { OrderDetailScreen } from '../features/orderDetail/OrderDetailScreen'
import { ProfileScreen } from '../features/profile/ProfileScreen'
import { ReviewScreen } from '../features/review/ReviewScreen'
import { BlockedScreen } from '../features/safety/BlockedScreen'
import { VerificationScreen } from '../features/verification/VerificationScreen'

export const tabScreens = {
  Home: HomeScreen,
  Orders: HistoryScreen,
  Work: FeedScreen,
  Earnings: EarningsScreen,
  Queue: QueueScreen,
  Jobs: JobsScreen,
  Reports: ReportsScreen,
  Profile: ProfileScreen,
}

export const stackScreens = {
  Chat: ChatScreen,
  History: HistoryScreen,
  Review: ReviewScreen,
  NewOrder: NewOrderScreen,
  Verification: VerificationScreen,
  Application: ApplicationScreen,
  Report: ReportScreen,
  Blocked: BlockedScreen,
}

/** What the Order route can show. */
export const orderScreens = {
  offers: OffersScreen,
  activeOrder: ActiveOrderScreen,
  orderDetail: OrderDetailScreen,
  activeJob: ActiveJobScreen,
  jobDone: JobDoneScreen,
  moderatedJob: JobScreen,
  pastOrder: PastOrderScreen,
}
