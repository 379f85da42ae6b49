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
import { moderatorScreen } from '../platform/moderatorScreen/moderatorScreen'

export const tabScreens = {
  Home: HomeScreen,
  Orders: HistoryScreen,
  Work: FeedScreen,
  Earnings: EarningsScreen,
  Queue: moderatorScreen('QueueScreen'),
  Jobs: moderatorScreen('JobsScreen'),
  Reports: moderatorScreen('ReportsScreen'),
  Search: moderatorScreen('SearchScreen'),
  Figures: moderatorScreen('FiguresScreen'),
  Log: moderatorScreen('LogScreen'),
  Profile: ProfileScreen,
}

export const stackScreens = {
  Chat: ChatScreen,
  Shifts: ShiftSheetScreen,
  History: HistoryScreen,
  Review: ReviewScreen,
  NewOrder: NewOrderScreen,
  Verification: VerificationScreen,
  Application: moderatorScreen('ApplicationScreen'),
  Report: moderatorScreen('ReportScreen'),
  Person: moderatorScreen('PersonScreen'),
  OrderDossier: moderatorScreen('OrderDossierScreen'),
  Trail: moderatorScreen('TrailScreen'),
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
  moderatedJob: moderatorScreen('JobScreen'),
  pastOrder: PastOrderScreen,
}
