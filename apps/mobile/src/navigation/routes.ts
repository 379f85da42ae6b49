import type { Role, VehicleKind } from '@cargo/domain'
import { createNavigationContainerRef, type NavigatorScreenParams, useNavigation } from '@react-navigation/native'
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack'

/** The first tab is where a role starts. */
export const ROLE_TABS = {
  client: ['Home', 'Orders', 'Profile'],
  provider: ['Work', 'Earnings', 'Profile'],
  moderator: ['Queue', 'Jobs', 'Reports', 'Search', 'Figures', 'Log', 'Profile'],
} as const satisfies Record<Role, string[]>

/** A phone's tab bar has no room for these, so they open from the header. */
export const HEADER_TABS: readonly TabName[] = ['Search', 'Log']

export type TabName = (typeof ROLE_TABS)[Role][number]
export type TabRoutes = Record<TabName, undefined>

export type Routes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined
  /** Whichever screen suits the order's viewer and status. */
  Order: { orderId: string }
  Chat: { orderId: string }
  Shifts: { orderId: string }
  History: undefined
  Review: { orderId: string }
  /** The ids name an order to change, to post again, or to add another vehicle to. */
  NewOrder: { vehicleKind?: VehicleKind; editId?: string; repeatId?: string; besideId?: string } | undefined
  Verification: { step?: 'vehicle' | 'terms' | 'documents' } | undefined
  Application: { userId: string }
  Report: { reportId: string }
  Person: { userId: string }
  /** Any order, as a moderator sees it. */
  OrderDossier: { orderId: string }
  /** The audit log of one person or order. */
  Trail: { userId?: string; orderId?: string }
  Blocked: undefined
  Calendar: undefined
  /** A provider who has made an offer on the order. */
  ProviderProfile: { orderId: string; providerId: string }
  Favourites: undefined
  SavedPlaces: undefined
}

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>

export type AppNavigation = NativeStackNavigationProp<Routes>

export const useAppNavigation = (): AppNavigation => useNavigation() as AppNavigation

export const navigationRef = createNavigationContainerRef<Routes>()
