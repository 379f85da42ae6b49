import { type Order, receiptNumber, TIMES } from '@cargo/domain'
import { useIsFocused } from '@react-navigation/native'
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { usePaged } from '../../../data'
import { useFormat } from '../../../i18n'
import { useAppNavigation } from '../../../navigation/routes'
import {
  Badge,
  EmptyState,
  PagedList,
  Row,
  Section,
  Stack,
  space,
  Text,
  useIsWide,
  useNow,
  VehiclePlate,
} from '../../../ui'
import { UnsettledLines } from '../../job/bill/UnsettledLines'
import { nameOf, StatusBadge } from '../../job/orders'
import { Desk } from '../Desk'
import { jobsResource } from '../resources'
import { useOnShown } from '../useOnShown'
import { OrderPage } from './OrderPage'
import { helpLines, type Trouble, troubleOf } from './trouble'

interface JobRowProps {
  job: Order
  trouble: Trouble | null
  selected: boolean
  onPress(): void
}

function JobRow({ job, trouble, selected, onPress }: JobRowProps): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const parties = { provider: job.provider ? nameOf(job.provider) : '', client: job.client ? nameOf(job.client) : '' }
  return (
    <Row
      leading={<VehiclePlate kind={job.vehicleKind} size={48} muted={!trouble} />}
      trailing={null}
      selected={selected}
      onPress={onPress}
    >
      <Stack row wrap spread style={{ columnGap: space.sm }}>
        <Text variant="button">{t(`vehicle.${job.vehicleKind}`)}</Text>
        <Text variant="button">{format.money(job.agreedTotal ?? 0, job.currency)}</Text>
      </Stack>
      {job.bill && <UnsettledLines amounts={job.bill} currency={job.currency} />}
      <Text variant="caption" numberOfLines={3}>
        {t('moderation.jobs.parties', parties)}
      </Text>
      <Text variant="caption" color="inkMuted">
        {t('orders.numbered', { number: receiptNumber(job.id) })} · {format.dateTime(job.scheduledAt, job.timeZone)}
      </Text>
      {trouble ? <Badge tone={trouble.tone} icon={trouble.icon} label={trouble.title} /> : <StatusBadge order={job} />}
      {helpLines(job).map((line) => (
        <Text key={line} variant="caption" numberOfLines={2}>
          {line}
        </Text>
      ))}
    </Row>
  )
}

/** Every unfinished job, most urgent first. */
export function JobsScreen(): ReactElement {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const format = useFormat()
  const now = useNow(TIMES.pollInterval)
  const wide = useIsWide()
  // No event says that a job has begun or ended. Each read is a logged view, so a hidden tab does not poll.
  const list = usePaged({ ...jobsResource, refreshEvery: useIsFocused() ? TIMES.pollInterval : undefined })
  useOnShown(list.refresh)
  const [chosenId, setChosenId] = useState<string>()
  // Once shown, a job stays, so that a new call for help cannot take its place under the pointer.
  const firstId = list.items.at(0)?.id
  if (wide && !chosenId && firstId) setChosenId(firstId)
  const groupOf = (job: Order | undefined): Trouble['kind'] | 'others' | undefined =>
    job && (troubleOf(job, now, format)?.kind ?? 'others')
  return (
    <Desk
      title={t('moderation.jobs.title')}
      pane={wide && chosenId && <OrderPage key={chosenId} inPane orderId={chosenId} />}
    >
      <PagedList
        list={list}
        renderItem={(job, index) => (
          <>
            {groupOf(job) !== groupOf(list.items[index - 1]) && (
              <Section rows title={t(`moderation.jobs.${groupOf(job) ?? 'others'}`)} />
            )}
            <JobRow
              job={job}
              trouble={troubleOf(job, now, format)}
              selected={wide && job.id === chosenId}
              onPress={() => (wide ? setChosenId(job.id) : navigation.navigate('OrderDossier', { orderId: job.id }))}
            />
          </>
        )}
        empty={
          <EmptyState
            icon={ClipboardCheck}
            title={t('moderation.jobs.empty.title')}
            message={t('moderation.jobs.empty.message')}
          />
        }
      />
    </Desk>
  )
}
