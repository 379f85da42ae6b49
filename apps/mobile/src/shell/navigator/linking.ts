import type { LinkingOptions } from '@react-navigation/native'
import { Platform } from 'react-native'
import type { Routes } from '../../navigation/routes'
import { serverUrl } from '../../session'

const WEB_ROOT = 'app'

export const linking: LinkingOptions<Routes> = {
  prefixes: ['cargobooking://', `${serverUrl}/${WEB_ROOT}`],
  config: {
    ...(Platform.OS === 'web' && { path: WEB_ROOT }),
    // Puts the tabs under a screen that was opened by its address, so that Back leads somewhere.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Home: 'map',
          Orders: 'orders',
          Work: 'work',
          Earnings: 'earnings',
          Queue: 'queue',
          Jobs: 'jobs',
          Reports: 'reports',
          Search: 'search',
          Figures: 'figures',
          Log: 'log',
          Profile: 'profile',
        },
      },
      Order: 'orders/:orderId',
      Chat: 'orders/:orderId/chat',
      Review: 'orders/:orderId/review',
      Shifts: 'orders/:orderId/shifts',
      History: 'history',
      NewOrder: 'new-order',
      Verification: 'verification',
      Application: 'applications/:userId',
      Report: 'reports/:reportId',
      Person: 'people/:userId',
      OrderDossier: 'jobs/:orderId',
      Trail: 'trail',
      Blocked: 'blocked',
      Calendar: 'calendar',
      ProviderProfile: 'orders/:orderId/providers/:providerId',
      Favourites: 'favourites',
      SavedPlaces: 'places',
    },
  },
}

/** The next person to sign in starts at their own first screen. */
export function forgetAddress(): void {
  if (Platform.OS === 'web') history.replaceState(null, '', `/${WEB_ROOT}/`)
}
