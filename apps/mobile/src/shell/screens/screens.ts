// Only Home is in the web app's main script. Every other screen is listed in one of the chunks/ and named here.
import { HomeScreen } from '../../features/client/home/HomeScreen'
import { lazyScreen } from './lazyScreens'

export const tabScreens = {
  Home: HomeScreen,
  Orders: lazyScreen('market', 'HistoryScreen'),
  Work: lazyScreen('market', 'FeedScreen'),
  Earnings: lazyScreen('market', 'EarningsScreen'),
  Queue: lazyScreen('moderator', 'QueueScreen'),
  Jobs: lazyScreen('moderator', 'JobsScreen'),
  Reports: lazyScreen('moderator', 'ReportsScreen'),
  Search: lazyScreen('moderator', 'SearchScreen'),
  Figures: lazyScreen('moderator', 'FiguresScreen'),
  Log: lazyScreen('moderator', 'LogScreen'),
  Profile: lazyScreen('market', 'ProfileScreen'),
}

export const stackScreens = {
  Chat: lazyScreen('market', 'ChatScreen'),
  Shifts: lazyScreen('market', 'ShiftSheetScreen'),
  History: lazyScreen('market', 'HistoryScreen'),
  Review: lazyScreen('market', 'ReviewScreen'),
  NewOrder: lazyScreen('market', 'NewOrderScreen'),
  Verification: lazyScreen('market', 'VerificationScreen'),
  Application: lazyScreen('moderator', 'ApplicationScreen'),
  Report: lazyScreen('moderator', 'ReportScreen'),
  Person: lazyScreen('moderator', 'PersonScreen'),
  OrderDossier: lazyScreen('moderator', 'OrderDossierScreen'),
  Trail: lazyScreen('moderator', 'TrailScreen'),
  Blocked: lazyScreen('market', 'BlockedScreen'),
  Calendar: lazyScreen('market', 'CalendarScreen'),
  ProviderProfile: lazyScreen('market', 'ProviderProfileScreen'),
  Favourites: lazyScreen('market', 'FavouritesScreen'),
  SavedPlaces: lazyScreen('market', 'SavedPlacesScreen'),
}

/** What the Order route can show. */
export const orderScreens = {
  offers: lazyScreen('market', 'OffersScreen'),
  activeOrder: lazyScreen('market', 'ActiveOrderScreen'),
  bidder: lazyScreen('market', 'BidderScreen'),
  activeJob: lazyScreen('market', 'ActiveJobScreen'),
  jobDone: lazyScreen('market', 'JobDoneScreen'),
  moderatedJob: lazyScreen('moderator', 'JobScreen'),
  pastOrder: lazyScreen('market', 'PastOrderScreen'),
}
