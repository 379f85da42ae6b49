import type { BottomTabBarProps } from '@react-navigation/bottom-tabs'
import CircleUser from 'lucide-react-native/icons/circle-user'
import ClipboardList from 'lucide-react-native/icons/clipboard-list'
import FileCheck from 'lucide-react-native/icons/file-check'
import Flag from 'lucide-react-native/icons/flag'
import MapIcon from 'lucide-react-native/icons/map'
import Truck from 'lucide-react-native/icons/truck'
import Wallet from 'lucide-react-native/icons/wallet'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Column, Icon, type IconShape, makeStyles, space, Tappable, Text, useKeyboardShown } from '../ui'
import type { TabName } from './routes'

const ICONS: Record<TabName, IconShape> = {
  Home: MapIcon,
  Orders: ClipboardList,
  Work: Truck,
  Earnings: Wallet,
  Queue: FileCheck,
  Jobs: Truck,
  Reports: Flag,
  Profile: CircleUser,
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement | null {
  const styles = useStyles()
  const { t } = useTranslation()
  if (useKeyboardShown()) return null
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <Column row role="tablist">
        {state.routes.map((route, index) => {
          const name = route.name as TabName
          const selected = index === state.index
          const color = selected ? 'signal' : 'onBarMuted'
          return (
            <Tappable
              key={route.key}
              role="tab"
              aria-selected={selected}
              label={t(`common.tab.${name}`)}
              style={[styles.tab, selected && styles.selected]}
              onPress={() => navigation.navigate(name)}
            >
              <Icon as={ICONS[name]} color={color} />
              <Text variant="label" color={color} numberOfLines={1} maxFontSizeMultiplier={1.3}>
                {t(`common.tab.${name}`)}
              </Text>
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
