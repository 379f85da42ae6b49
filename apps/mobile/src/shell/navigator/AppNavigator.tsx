import type { Role } from '@cargo/domain'
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { type ReactElement, useEffect, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useWantedRoute } from '../../navigation/open'
import { navigationRef, ROLE_TABS, type Routes, type TabRoutes } from '../../navigation/routes'
import { hideReadProblem } from '../../platform/toast/toast'
import { useUser } from '../../session'
import { CoveredEdges, useIsWide, useTheme } from '../../ui'
import { CrashBoundary } from '../CrashBoundary'
import { useScreenPrefetch } from '../screens/lazyScreens'
import { stackScreens, tabScreens } from '../screens/screens'
import { forgetAddress, linking } from './linking'
import { OrderRoute } from './OrderRoute'
import { SideNav } from './SideNav'
import { TabBar } from './TabBar'

const Stack = createNativeStackNavigator<Routes>()
const Tab = createBottomTabNavigator<TabRoutes>()

/** Screens draw their own headers. */
const NO_HEADER = { headerShown: false }

function RoleTabs({ role, hasSideNav }: { role: Role; hasSideNav: boolean }): ReactElement {
  return (
    <Tab.Navigator
      screenOptions={NO_HEADER}
      backBehavior={role === 'moderator' ? 'history' : 'firstRoute'}
      tabBar={(props) => !hasSideNav && <TabBar {...props} role={role} />}
      screenLayout={({ children }) => (
        <CoveredEdges bottom={!hasSideNav}>
          <CrashBoundary>{children}</CrashBoundary>
        </CoveredEdges>
      )}
    >
      {ROLE_TABS[role].map((name) => (
        <Tab.Screen key={name} name={name} component={tabScreens[name]} />
      ))}
    </Tab.Navigator>
  )
}

export function AppNavigator({ activeRole }: { activeRole: Role }): ReactElement {
  const { t } = useTranslation()
  const { colors, dark } = useTheme()
  const [isReady, setReady] = useState(false)
  const hasSideNav = useIsWide() && activeRole === 'moderator'
  useWantedRoute(isReady)
  useScreenPrefetch(useUser().roles)
  useEffect(() => forgetAddress, [])
  const theme = useMemo(() => {
    const base = dark ? DarkTheme : DefaultTheme
    return { ...base, colors: { ...base.colors, background: colors.ground } }
  }, [colors, dark])
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={linking}
      documentTitle={{ formatter: () => t('common.appName') }}
      onStateChange={hideReadProblem}
      onReady={() => setReady(true)}
    >
      <Stack.Navigator
        screenOptions={NO_HEADER}
        layout={({ children }) => (
          <View style={{ flex: 1, flexDirection: 'row' }}>
            {hasSideNav && <SideNav />}
            <View style={{ flex: 1 }}>{children}</View>
          </View>
        )}
        screenLayout={({ children }) => <CrashBoundary back>{children}</CrashBoundary>}
      >
        <Stack.Screen name="Tabs">{() => <RoleTabs role={activeRole} hasSideNav={hasSideNav} />}</Stack.Screen>
        <Stack.Screen name="Order" component={OrderRoute} />
        <Stack.Screen name="Chat" component={stackScreens.Chat} />
        <Stack.Screen name="Shifts" component={stackScreens.Shifts} />
        <Stack.Screen name="History" component={stackScreens.History} />
        <Stack.Screen name="Review" component={stackScreens.Review} />
        <Stack.Screen name="NewOrder" component={stackScreens.NewOrder} />
        <Stack.Screen name="Verification" component={stackScreens.Verification} />
        <Stack.Screen name="Application" component={stackScreens.Application} />
        <Stack.Screen name="Report" component={stackScreens.Report} />
        <Stack.Screen name="Person" component={stackScreens.Person} />
        <Stack.Screen name="OrderDossier" component={stackScreens.OrderDossier} />
        <Stack.Screen name="Trail" component={stackScreens.Trail} />
        <Stack.Screen name="SavedPlaces" component={stackScreens.SavedPlaces} />
        <Stack.Screen name="Calendar" component={stackScreens.Calendar} />
        <Stack.Screen name="Blocked" component={stackScreens.Blocked} />
        <Stack.Screen name="ProviderProfile" component={stackScreens.ProviderProfile} />
        <Stack.Screen name="Favourites" component={stackScreens.Favourites} />
      </Stack.Navigator>
    </NavigationContainer>
  )
}
