import { CommonActions } from '@react-navigation/native'
import { type ReactElement, useSyncExternalStore } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { navigationRef, ROLE_TABS, type TabName } from '../../navigation/routes'
import { HazardStripe, makeStyles, Stack, space, Text } from '../../ui'
import { TabButton, useTabs } from './tabs'

/** Below this, a list and its detail need the room more than the labels do. */
const ROOMY_WIDTH = 1100

const onNavigation = (listener: () => void): (() => void) => navigationRef.addListener('state', listener)

function currentTab(): string {
  const tabs = navigationRef.isReady() ? navigationRef.getRootState()?.routes[0]?.state : undefined
  return tabs?.routes[tabs.index ?? 0]?.name ?? ROLE_TABS.moderator[0]
}

const open = (screen: TabName): void =>
  navigationRef.dispatch(CommonActions.navigate('Tabs', { screen }, { pop: true }))

/** The moderator's tabs on a wide window. It stands outside the navigator, so that no screen covers it. */
export function SideNav(): ReactElement {
  const styles = useStyles()
  const { t } = useTranslation()
  const current = useSyncExternalStore(onNavigation, currentTab)
  const isRoomy = useWindowDimensions().width >= ROOMY_WIDTH
  const tabs = useTabs('moderator')
  return (
    <View style={[styles.nav, { width: isRoomy ? 208 : 104, paddingTop: useSafeAreaInsets().top }]}>
      <Stack style={styles.masthead}>
        <Text variant={isRoomy ? 'title' : 'label'} color="signal" center={!isRoomy} allowFontScaling={false}>
          {t('common.appName')}
        </Text>
      </Stack>
      <HazardStripe height={4} />
      <ScrollView contentContainerStyle={styles.tabs}>
        <View role="tablist" aria-orientation="vertical">
          {tabs.map((tab) => (
            <TabButton
              key={tab.name}
              tab={tab}
              selected={tab.name === current}
              countOnIcon={!isRoomy}
              style={[styles.tab, isRoomy && styles.inRow, tab.name === current && styles.selected]}
              titleProps={{ maxFontSizeMultiplier: 1.2, style: isRoomy && styles.title }}
              onPress={() => open(tab.name)}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  )
}

const useStyles = makeStyles((colors) => ({
  nav: { backgroundColor: colors.bar, borderRightWidth: 1, borderRightColor: `${colors.onBar}26` },
  masthead: { height: 56, justifyContent: 'center', paddingHorizontal: space.lg },
  tabs: { paddingVertical: space.sm },
  tab: { alignItems: 'center', gap: 2, paddingVertical: space.sm, borderLeftWidth: 4, borderLeftColor: 'transparent' },
  inRow: { flexDirection: 'row', gap: space.md, paddingHorizontal: space.md },
  selected: { borderLeftColor: colors.signal, backgroundColor: `${colors.onBar}1A` },
  title: { flex: 1, fontSize: 16 },
}))
