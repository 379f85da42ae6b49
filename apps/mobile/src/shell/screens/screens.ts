import { ProfileScreen } from '../../features/account/profile/ProfileScreen'
import { ActiveOrderScreen } from '../../features/client/activeOrder/ActiveOrderScreen'
import { FavouritesScreen } from '../../features/client/favourites/FavouritesScreen'
import { HomeScreen } from '../../features/client/home/HomeScreen'
import { NewOrderScreen } from '../../features/client/newOrder/NewOrderScreen'
import { OffersScreen } from '../../features/client/offers/OffersScreen'
import { ProviderProfileScreen } from '../../features/client/offers/ProviderProfileScreen'
import { SavedPlacesScreen } from '../../features/client/savedPlaces/SavedPlacesScreen'
import { ChatScreen } from '../../features/job/chat/ChatScreen'
import { HistoryScreen, PastOrderScreen } from '../../features/job/history'
import { ReviewScreen } from '../../features/job/review/ReviewScreen'
import { BlockedScreen } from '../../features/job/safety/BlockedScreen'
import { ShiftSheetScreen } from '../../features/job/shifts/ShiftSheetScreen'
import { ActiveJobScreen } from '../../features/provider/activeJob/ActiveJobScreen'
import { JobDoneScreen } from '../../features/provider/activeJob/JobDoneScreen'
import { BidderScreen } from '../../features/provider/bidder/BidderScreen'
import { CalendarScreen } from '../../features/provider/calendar/CalendarScreen'
import { EarningsScreen } from '../../features/provider/earnings/EarningsScreen'
import { FeedScreen } from '../../features/provider/feed/FeedScreen'
import { VerificationScreen } from '../../features/provider/verification/VerificationScreen'
import { moderatorScreen } from './moderatorScreen'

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
  ProviderProfile: ProviderProfileScreen,
  Favourites: FavouritesScreen,
  SavedPlaces: SavedPlacesScreen,
}

/** What the Order route can show. */
export const orderScreens = {
  offers: OffersScreen,
  activeOrder: ActiveOrderScreen,
  bidder: BidderScreen,
  activeJob: ActiveJobScreen,
  jobDone: JobDoneScreen,
  moderatedJob: moderatorScreen('JobScreen'),
  pastOrder: PastOrderScreen,
}
