import { ActiveJobScreen } from '../features/activeJob/ActiveJobScreen'
import { JobDoneScreen } from '../features/activeJob/JobDoneScreen'
import { ActiveOrderScreen } from '../features/activeOrder/ActiveOrderScreen'
import { CalendarScreen } from '../features/calendar/CalendarScreen'
import { ChatScreen } from '../features/chat/ChatScreen'
import { EarningsScreen } from '../features/earnings/EarningsScreen'
import { FavouritesScreen } from '../features/favourites/FavouritesScreen'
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
import { BidderScreen } from '../features/offers/BidderScreen'
import { OffersScreen } from '../features/offers/OffersScreen'
import { OrderDetailScreen } from '../features/orderDetail/OrderDetailScreen'
import { ProfileScreen } from '../features/profile/ProfileScreen'
import { ReviewScreen } from '../features/review/ReviewScreen'
import { BlockedScreen } from '../features/safety/BlockedScreen'
import { SavedPlacesScreen } from '../features/savedPlaces/SavedPlacesScreen'
import { ShiftSheetScreen } from '../features/shifts/ShiftSheetScreen'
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
  Shifts: ShiftSheetScreen,
  History: HistoryScreen,
  Review: ReviewScreen,
  NewOrder: NewOrderScreen,
  Verification: VerificationScreen,
  Application: ApplicationScreen,
  Report: ReportScreen,
  Blocked: BlockedScreen,
  Calendar: CalendarScreen,
  Bidder: BidderScreen,
  Favourites: FavouritesScreen,
  SavedPlaces: SavedPlacesScreen,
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
