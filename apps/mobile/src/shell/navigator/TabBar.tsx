import type { Role } from '@cargo/domain'
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { HEADER_TABS } from '../../navigation/routes'
import { TAB_ICONS } from '../../navigation/tabIcons'
import { Column, Icon, makeStyles, space, Tappable, Text, useKeyboardShown } from '../../ui'
import { TabCount, useTabs } from './tabs'

export function TabBar({ state, navigation, insets, role }: BottomTabBarProps & { role: Role }): ReactElement | null {
  const styles = useStyles()
  const tabs = useTabs(role).filter(({ name }) => !HEADER_TABS.includes(name))
  const largestScale = tabs.length > 4 ? 1 : 1.3
  if (useKeyboardShown()) return null
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <Column row role="tablist">
        {tabs.map(({ name, title, label, count }) => {
          const selected = name === state.routes[state.index]?.name
          const color = selected ? 'signal' : 'onBarMuted'
          return (
            <Tappable
              key={name}
              role="tab"
              aria-selected={selected}
              label={label}
              style={[styles.tab, selected && styles.selected]}
              onPress={() => navigation.navigate(name)}
            >
              <Icon as={TAB_ICONS[name]} color={color} />
              <Text variant="label" color={color} numberOfLines={1} maxFontSizeMultiplier={largestScale}>
                {title}
              </Text>
              <TabCount onIcon name={name} count={count} />
            </Tappable>
          )
        })}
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
