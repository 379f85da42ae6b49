import type { Order, ProviderProfile } from '@cargo/domain'
import CalendarDays from 'lucide-react-native/icons/calendar-days'
import List from 'lucide-react-native/icons/list'
import MapIcon from 'lucide-react-native/icons/map'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../../i18n'
import { useMapAvailability } from '../../../map'
import { useAppNavigation } from '../../../navigation/routes'
import { showToast } from '../../../platform/toast/toast'
import { Column, ErrorState, IconButton, LoadingState, Row, Screen, Stack, Text } from '../../../ui'
import { StatusBadge, useOrders } from '../../job/orders'
import { useHeldJobs } from '../useHeldJobs'
import { useProviderProfile } from '../useProviderProfile'
import { Verification } from '../verification/VerificationScreen'
import { FeedList } from './FeedList'
import { FeedMap } from './FeedMap'
import { OnlineSwitch } from './OnlineSwitch'
import { PositionNotice } from './PositionNotice'
import { useFeed } from './useFeed'

/** Keeps the next job one tap away without taking the map's room. */
function JobStrip({ job }: { job: Order }): ReactElement {
  const navigation = useAppNavigation()
  return (
    <Column>
      <Row
        leading={
          <Stack>
            <StatusBadge order={job} />
          </Stack>
        }
        onPress={() => navigation.navigate('Order', { orderId: job.id })}
      >
        <Text variant="strong" numberOfLines={1}>
          {job.pickup.address}
        </Text>
      </Row>
    </Column>
  )
}

function Feed({ profile }: { profile: ProviderProfile }): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const navigation = useAppNavigation()
  const feed = useFeed(profile.online)
  const jobs = useHeldJobs()
  const map = useMapAvailability()
  const [wantsMap, setWantsMap] = useState(false)
  const hasMap = profile.online && map.available
  const showsMap = hasMap && wantsMap
  const nextJob = jobs.at(0)
  const endedJob = useOrders({ role: 'provider', state: 'unseen' }).items.find(({ unseen }) => unseen)

  function fallBackToList(): void {
    map.onUnavailable()
    showToast({ title: t('feed.noMap'), kind: 'info' })
  }

  return (
    <Screen
      scroll={false}
      title={t('feed.title')}
      subtitle={t('feed.region', { city: profile.regionCity, radius: format.distance(profile.regionRadiusKm) })}
      actions={
        <>
          <IconButton
            variant="bar"
            icon={CalendarDays}
            label={t('calendar.title')}
            onPress={() => navigation.navigate('Calendar')}
          />
          {hasMap && (
            <IconButton
              variant="bar"
              icon={showsMap ? List : MapIcon}
              label={t(showsMap ? 'feed.showList' : 'feed.showMap')}
              onPress={() => setWantsMap(!showsMap)}
            />
          )}
        </>
      }
      footer={
        <>
          {profile.online && <PositionNotice />}
          <OnlineSwitch profile={profile} />
        </>
      }
    >
      {showsMap ? (
        <>
          {nextJob && <JobStrip job={nextJob} />}
          {endedJob && <JobStrip job={endedJob} />}
          <FeedMap profile={profile} feed={feed} onUnavailable={fallBackToList} />
        </>
      ) : (
        <FeedList profile={profile} feed={feed} jobs={jobs} />
      )}
    </Screen>
  )
}

/** The Work tab. Until an application has been sent, there is nothing to do here but fill it in. */
export function FeedScreen(): ReactElement {
  const { t } = useTranslation()
  const { profile, error, refresh, put } = useProviderProfile()
  if (profile === undefined) {
    return (
      <Screen title={t('feed.title')}>
        {error ? <ErrorState error={error} onRetry={refresh} /> : <LoadingState />}
      </Screen>
    )
  }
  if (profile === null || profile.status === 'draft') return <Verification profile={profile} onSent={put} />
  return <Feed profile={profile} />
}
