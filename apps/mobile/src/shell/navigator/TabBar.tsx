import type { Role } from '@cargo/domain'
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { HEADER_TABS } from '../../navigation/routes'
import { Column, makeStyles, space, useKeyboardShown } from '../../ui'
import { TabButton, useTabs } from './tabs'

export function TabBar({ state, navigation, insets, role }: BottomTabBarProps & { role: Role }): ReactElement | null {
  const styles = useStyles()
  const tabs = useTabs(role).filter(({ name }) => !HEADER_TABS.includes(name))
  const largestScale = tabs.length > 4 ? 1 : 1.3
  const current = state.routes[state.index]?.name
  if (useKeyboardShown()) return null
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <Column row role="tablist">
        {tabs.map((tab) => (
          <TabButton
            key={tab.name}
            tab={tab}
            selected={tab.name === current}
            countOnIcon
            style={[styles.tab, tab.name === current && styles.selected]}
            titleProps={{ numberOfLines: 1, maxFontSizeMultiplier: largestScale }}
            onPress={() => navigation.navigate(tab.name)}
          />
        ))}
      </Column>
    </View>
  )
}

const useStyles = makeStyles((colors) => ({
  bar: { backgroundColor: colors.bar },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: space.xs + 2,
    borderTopWidth: 3,
    borderTopColor: 'transparent',
  },
  selected: { borderTopColor: colors.signal },
}))
