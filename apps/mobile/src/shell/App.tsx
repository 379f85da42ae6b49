import { useFonts } from 'expo-font'
import { StatusBar } from 'expo-status-bar'
import { type ReactElement, useEffect, useState } from 'react'
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'
import { DataProvider, stayConnected, useOnline } from '../data'
import { SignInScreen } from '../features/account/signIn/SignInScreen'
import { WelcomeScreen } from '../features/account/signIn/WelcomeScreen'
import { UpdateScreen } from '../features/account/update/UpdateScreen'
import { UnsentProof } from '../features/job/proof/UnsentProof'
import { loadText } from '../i18n'
import { outdated, useSession } from '../session'
import { useStore } from '../state/store'
import { AboveKeyboard, BannerHost, DialogHost, OfflineFrame, SIGN_FONT, TapShield } from '../ui'
import { ToastHost } from '../ui/ToastHost'
import { CrashBoundary } from './CrashBoundary'
import { AppNavigator } from './navigator/AppNavigator'
import { SignedInServices } from './SignedInServices'

const FONTS = { [SIGN_FONT]: require('../../assets/fonts/FiraSansCondensed-Bold.ttf') }

function Session(): ReactElement | null {
  const { user, isStarting } = useSession()
  const isOutdated = useStore(outdated)
  if (isOutdated) return <UpdateScreen />
  if (isStarting) return null
  if (!user) return <SignInScreen />
  if (!user.name || !user.activeRole) return <WelcomeScreen user={user} />
  return (
    <DataProvider key={user.id} userId={user.id}>
      <DialogHost>
        <UnsentProof />
        <AppNavigator activeRole={user.activeRole} />
        <SignedInServices />
      </DialogHost>
    </DataProvider>
  )
}

export function App(): ReactElement {
  const [fontLoaded, fontError] = useFonts(FONTS)
  const [hasText, setHasText] = useState(false)
  useEffect(() => void loadText().then(() => setHasText(true)), [])
  useEffect(stayConnected, [])
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar style="light" />
      <AboveKeyboard>
        <OfflineFrame online={useOnline()}>
          <BannerHost />
          <CrashBoundary>{hasText && (fontLoaded || fontError) ? <Session /> : null}</CrashBoundary>
        </OfflineFrame>
      </AboveKeyboard>
      <TapShield />
      <ToastHost />
    </SafeAreaProvider>
  )
}
