import type { FeedOrder, Order, ProviderProfile } from '@cargo/domain'
import Hourglass from 'lucide-react-native/icons/hourglass'
import Lock from 'lucide-react-native/icons/lock'
import Radar from 'lucide-react-native/icons/radar'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useAppNavigation } from '../../../navigation/routes'
import {
  Badge,
  Button,
  EmptyState,
  NumberPlate,
  PagedList,
  Rating,
  Row,
  Section,
  Stack,
  useNow,
  VehiclePlate,
} from '../../../ui'
import { BrowserPushOffer } from '../../account/notifications/BrowserPush'
import { UnseenEndings } from '../../job/history/UnseenEndings'
import { OrderRow } from '../../job/orders'
import { StatusNotice } from '../verification/StatusNotice'
import { UnsentChanges } from '../verification/UnsentChanges'
import { FeedRow } from './FeedRow'
import type { Feed } from './useFeed'

interface FeedListProps {
  profile: ProviderProfile
  feed: Feed
  jobs: Order[]
}

function OwnVehicle({ profile }: { profile: ProviderProfile }): ReactElement {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  return (
    <Row
      leading={<VehiclePlate kind={profile.vehicleKind} size={52} muted={!profile.online} />}
      onPress={() => navigation.navigate('Verification')}
    >
      <Stack row wrap gap="sm">
        <NumberPlate plate={profile.plate} />
        {profile.status === 'pending' && (
          <Stack>
            <Badge tone="notice" icon={Hourglass} label={t('verification.status.pending')} />
          </Stack>
        )}
      </Stack>
      <Rating average={profile.ratingAvg} count={profile.ratingCount} />
    </Row>
  )
}

/** The empty state, which says why there are no orders. */
function NoOrders({ profile: { status, online } }: { profile: ProviderProfile }): ReactElement {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const onPress = (): void => navigation.navigate('Verification')
  if (online) {
    const action = {
      label: t('feed.empty.action'),
      onPress: () => navigation.navigate('Verification', { step: 'terms' }),
    }
    return (
      <>
        <BrowserPushOffer awaiting="orders" />
        <EmptyState icon={Radar} title={t('feed.empty.title')} message={t('feed.empty.message')} action={action} />
      </>
    )
  }
  const title = t('feed.locked.title')
  if (status === 'approved') return <EmptyState icon={Lock} title={title} message={t('feed.locked.offline')} />
  return (
    <EmptyState
      title={title}
      icon={status === 'rejected' ? undefined : Lock}
      message={t(`feed.locked.${status}.message`)}
    >
      <Button
        compact
        variant={status === 'pending' ? 'secondary' : 'primary'}
        label={t(`feed.locked.${status}.action`)}
        onPress={onPress}
      />
    </EmptyState>
  )
}

export function FeedList({ profile, feed, jobs }: FeedListProps): ReactElement {
  const { t } = useTranslation()
  const now = useNow()
  const renderRow = (order: FeedOrder, index: number): ReactElement => (
    <>
      {index === 0 && feed.counteredCount > 0 && <Section rows title={t('feed.yourTurn')} />}
      {index === feed.counteredCount && <Section rows title={t(profile.online ? 'feed.orders' : 'feed.offers')} />}
      <FeedRow order={order} now={now} showsDistance={profile.online} />
    </>
  )
  const header = (
    <>
      <OwnVehicle profile={profile} />
      <UnsentChanges profile={profile} />
      {profile.status === 'rejected' && (
        <Stack pad>
          <StatusNotice profile={profile} />
        </Stack>
      )}
      {jobs.length > 0 && (
        <Section rows title={t('feed.jobs')}>
          {jobs.map((job) => (
            <OrderRow key={job.id} order={job} />
          ))}
        </Section>
      )}
      <UnseenEndings side="provider" />
    </>
  )
  return <PagedList list={feed} header={header} empty={<NoOrders profile={profile} />} renderItem={renderRow} />
}
