import { LIMITS } from '@cargo/domain'
import { type ReactElement, useSyncExternalStore } from 'react'
import { useTranslation } from 'react-i18next'
import { useOnline } from '../../../data'
import { Stack, Text } from '../../../ui'
import type { HomeParts } from './parts'

export function NearbyCount({ nearby, center }: Pick<HomeParts, 'nearby' | 'center'>): ReactElement {
  const { t } = useTranslation()
  const online = useOnline()
  const count = useSyncExternalStore(nearby.subscribe, () => nearby.get()?.length)

  function words(): [title: string, detail?: string] {
    if (!center) return [t('home.nearby.unplaced')]
    if (!online && !count) return [t('home.nearby.unknown'), t('home.nearby.offline')]
    if (count === undefined) return [t('home.nearby.looking')]
    if (count === 0) return [t('home.nearby.none'), t('home.nearby.orderAnyway')]
    return [t('home.nearby.count', { count }), t('home.nearby.within', { km: LIMITS.nearbyKm })]
  }
  const [title, detail] = words()
  return (
    <Stack grow>
      <Text variant="title" heading>
        {title}
      </Text>
      {detail && (
        <Text variant="caption" color="inkMuted">
          {detail}
        </Text>
      )}
    </Stack>
  )
}
