import CalendarDays from 'lucide-react-native/icons/calendar-days'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useAllPages } from '../../../data/useAllPages'
import { useFormat } from '../../../i18n'
import { useAppNavigation } from '../../../navigation/routes'
import { EmptyState, PagedList, Row, Screen, Section, Stack, space, Text, useNow, VehiclePlate } from '../../../ui'
import { StatusBadge, useOrders } from '../../job/orders'
import { agendaOf, dayOf, type Entry, startOfDay } from './agenda'
import { DayGrid } from './DayGrid'

function EntryRow({ entry: { job, start, end, shift, day } }: { entry: Entry }): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const navigation = useAppNavigation()
  const hours = { from: format.time(start, job.timeZone), to: format.time(end, job.timeZone) }
  return (
    <Row
      leading={<VehiclePlate kind={job.vehicleKind} />}
      onPress={() => navigation.navigate('Order', { orderId: job.id })}
    >
      <Text variant="button">{t(day === dayOf(start, job.timeZone) ? 'calendar.hours' : 'calendar.until', hours)}</Text>
      <Text variant="caption" numberOfLines={2}>
        {job.pickup.address}
      </Text>
      <Stack row wrap gap="sm">
        {job.status !== 'assigned' && <StatusBadge order={job} />}
        <Text variant="caption" color="inkMuted">
          {job.shiftCount === null ? t('calendar.trip') : t('calendar.shift', { shift, shifts: job.shiftCount })}
        </Text>
      </Stack>
    </Row>
  )
}

export function CalendarScreen(): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const navigation = useAppNavigation()
  const now = useNow()
  const jobs = useOrders({ role: 'provider', state: 'active' })
  const entries = agendaOf(useAllPages(jobs), now)
  const [wanted, setWanted] = useState<string | null>(null)
  const days = [...new Set(entries.map(({ day }) => day))]
  // The chosen day's only job may have ended meanwhile.
  const chosen = days.find((day) => day === wanted) ?? null
  const findWork = { label: t('earnings.empty.action'), onPress: () => navigation.popTo('Tabs', { screen: 'Work' }) }
  return (
    <Screen back title={t('calendar.title')} scroll={false}>
      <PagedList
        list={{ ...jobs, items: chosen ? [chosen] : days }}
        keyOf={(day) => day}
        header={days.length > 0 ? <DayGrid entries={entries} now={now} chosen={chosen} onChoose={setWanted} /> : null}
        renderItem={(day) => (
          <Stack style={{ paddingTop: space.md }}>
            <Section rows title={format.date(startOfDay(day))}>
              {entries
                .filter((entry) => entry.day === day)
                .map((entry) => (
                  <EntryRow key={`${entry.job.id} ${entry.shift}`} entry={entry} />
                ))}
            </Section>
          </Stack>
        )}
        empty={
          <EmptyState
            icon={CalendarDays}
            title={t('calendar.empty.title')}
            message={t('calendar.empty.message')}
            action={findWork}
          />
        }
      />
    </Screen>
  )
}
