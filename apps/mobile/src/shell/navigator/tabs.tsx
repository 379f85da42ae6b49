import type { QueueCounts } from '@cargo/domain'
import { MINUTE, QUEUE_COUNT_CAP, type Role } from '@cargo/domain'
import type { ComponentProps, ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { type Resource, useCached } from '../../data'
import { ROLE_TABS, type TabName } from '../../navigation/routes'
import { TAB_ICONS } from '../../navigation/tabIcons'
import { api } from '../../session'
import { Icon, radius, space, Tappable, type TappableProps, Text, themes } from '../../ui'

interface Tab {
  name: TabName
  title: string
  /** With the count, for a screen reader. */
  label: string
  count: number
}

const queueCountsResource: Resource<QueueCounts> = {
  key: ['queueCounts'],
  fetch: () => api.getQueueCounts(),
  refreshOn: 'anyChange',
  // No event says that an overdue job has set off.
  refreshEvery: MINUTE,
}

const countText = (count: number): string => (count < QUEUE_COUNT_CAP ? String(count) : `${QUEUE_COUNT_CAP - 1}+`)

export function useTabs(role: Role): Tab[] {
  const { t } = useTranslation()
  const { data } = useCached(role === 'moderator' ? queueCountsResource : null)
  const counts: Partial<Record<TabName, number>> = {
    Queue: data?.applications,
    Jobs: data?.urgentJobs,
    Reports: data?.reports,
  }
  return ROLE_TABS[role].map((name) => {
    const title = t(`common.tab.${name}`)
    const count = counts[name] ?? 0
    return {
      name,
      title,
      count,
      label: count > 0 ? t('common.tabWaiting', { title, waiting: countText(count) }) : title,
    }
  })
}

function TabCount({ name, count, onIcon }: Pick<Tab, 'name' | 'count'> & { onIcon: boolean }): ReactElement | null {
  if (count === 0) return null
  return (
    <View style={[styles.count, name === 'Jobs' && styles.urgent, onIcon && styles.onIcon]}>
      <Text variant="label" color="onSignal" center allowFontScaling={false}>
        {countText(count)}
      </Text>
    </View>
  )
}

interface TabButtonProps {
  tab: Tab
  selected: boolean
  /** The count sits on the icon, where the tab has no room for it after the title. */
  countOnIcon: boolean
  style: TappableProps['style']
  titleProps: Pick<ComponentProps<typeof Text>, 'style' | 'numberOfLines' | 'maxFontSizeMultiplier'>
  onPress(): void
}

export function TabButton({ tab, selected, countOnIcon, titleProps, ...rest }: TabButtonProps): ReactElement {
  const color = selected ? 'signal' : 'onBarMuted'
  return (
    <Tappable role="tab" aria-selected={selected} label={tab.label} {...rest}>
      <Icon as={TAB_ICONS[tab.name]} color={color} />
      <Text variant="label" color={color} {...titleProps}>
        {tab.title}
      </Text>
      <TabCount name={tab.name} count={tab.count} onIcon={countOnIcon} />
    </Tappable>
  )
}

// The bar is dark in both themes.
const { signal, stop } = themes.dark.colors

const styles = StyleSheet.create({
  count: { minWidth: 20, paddingHorizontal: space.xs, borderRadius: radius, backgroundColor: signal },
  urgent: { backgroundColor: stop },
  onIcon: { position: 'absolute', top: 2, left: '50%', marginLeft: 9 },
})
