// Only Home is in the web app's main script. Every other screen is listed in one of the chunks/ and named here.
import { HomeScreen } from '../../features/client/home/HomeScreen'
import { lazyScreen } from './lazyScreens'

export const tabScreens = {
  Home: HomeScreen,
  Orders: lazyScreen('shared', 'HistoryScreen'),
  Work: lazyScreen('provider', 'FeedScreen'),
  Earnings: lazyScreen('provider', 'EarningsScreen'),
  Queue: lazyScreen('moderator', 'QueueScreen'),
  Jobs: lazyScreen('moderator', 'JobsScreen'),
  Reports: lazyScreen('moderator', 'ReportsScreen'),
  Search: lazyScreen('moderator', 'SearchScreen'),
  Figures: lazyScreen('moderator', 'FiguresScreen'),
  Log: lazyScreen('moderator', 'LogScreen'),
  Profile: lazyScreen('shared', 'ProfileScreen'),
}

export const stackScreens = {
  Chat: lazyScreen('shared', 'ChatScreen'),
  Shifts: lazyScreen('shared', 'ShiftSheetScreen'),
  History: lazyScreen('shared', 'HistoryScreen'),
  Review: lazyScreen('shared', 'ReviewScreen'),
  NewOrder: lazyScreen('client', 'NewOrderScreen'),
  Verification: lazyScreen('provider', 'VerificationScreen'),
  Application: lazyScreen('moderator', 'ApplicationScreen'),
  Report: lazyScreen('moderator', 'ReportScreen'),
  Person: lazyScreen('moderator', 'PersonScreen'),
  OrderDossier: lazyScreen('moderator', 'OrderDossierScreen'),
  Trail: lazyScreen('moderator', 'TrailScreen'),
  Blocked: lazyScreen('shared', 'BlockedScreen'),
  Calendar: lazyScreen('provider', 'CalendarScreen'),
  ProviderProfile: lazyScreen('client', 'ProviderProfileScreen'),
  Favourites: lazyScreen('client', 'FavouritesScreen'),
  SavedPlaces: lazyScreen('client', 'SavedPlacesScreen'),
}

/** What the Order route can show. */
export const orderScreens = {
  offers: lazyScreen('client', 'OffersScreen'),
  activeOrder: lazyScreen('client', 'ActiveOrderScreen'),
  bidder: lazyScreen('provider', 'BidderScreen'),
  activeJob: lazyScreen('provider', 'ActiveJobScreen'),
  jobDone: lazyScreen('provider', 'JobDoneScreen'),
  moderatedJob: lazyScreen('moderator', 'JobScreen'),
  pastOrder: lazyScreen('shared', 'PastOrderScreen'),
}
