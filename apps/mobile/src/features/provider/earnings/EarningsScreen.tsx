import type { Earning } from '@cargo/domain'
import Wallet from 'lucide-react-native/icons/wallet'
import { DateTime } from 'luxon'
import { type ReactElement, useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { usePaged } from '../../../data'
import { useFormat } from '../../../i18n'
import { useAppNavigation } from '../../../navigation/routes'
import { EmptyState, makeStyles, PagedList, Row, Screen, Stack, space, Text, useNow } from '../../../ui'
import { UnsettledLines } from '../../job/bill/UnsettledLines'
import { ExportButton } from './ExportButton'
import { isEarning, ledgerOf, type Week } from './ledger'
import { earningsResource } from './resources'
import { WeeklyCharts } from './WeeklyChart'

const NEAR_WEEKS: Record<number, 'earnings.thisWeek' | 'earnings.lastWeek'> = {
  0: 'earnings.thisWeek',
  1: 'earnings.lastWeek',
}

function WeekHeading({ week: { weekStart, totals } }: { week: Week }): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const monday = DateTime.fromISO(weekStart)
  const { weeks: weeksAgo } = DateTime.fromMillis(useNow()).startOf('week').diff(monday, 'weeks')
  const days = { from: format.date(monday.toMillis()), to: format.date(monday.endOf('week').toMillis()) }
  return (
    <Stack gap="xs" style={useStyles().week}>
      <Text variant="label" color="inkMuted" heading>
        {t(NEAR_WEEKS[weeksAgo] ?? 'earnings.week', days)}
      </Text>
      {totals.map((week) => (
        <Stack key={week.currency}>
          <Stack row wrap spread gap="sm">
            <Text variant="display">{format.money(week.total, week.currency)}</Text>
            <Text color="inkMuted">{t('earnings.jobs', { count: week.jobCount })}</Text>
          </Stack>
          <UnsettledLines amounts={week} currency={week.currency} />
        </Stack>
      ))}
    </Stack>
  )
}

function EarningRow({ earning }: { earning: Earning }): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const navigation = useAppNavigation()
  return (
    <Row
      title={earning.address || t('common.deletedUser')}
      subtitle={format.dateTime(earning.completedAt, earning.timeZone)}
      trailing={<Text variant="figure">{format.money(earning.total, earning.currency)}</Text>}
      onPress={() => navigation.navigate('Order', { orderId: earning.orderId })}
    >
      {earning.shiftCount !== null && (
        <Text variant="caption" color="inkMuted">
          {format.price(earning.price, earning)}
        </Text>
      )}
      {earning.overtime > 0 && (
        <Text variant="caption" color="inkMuted">
          {t('earnings.overtime', { amount: format.money(earning.overtime, earning.currency) })}
        </Text>
      )}
      <UnsettledLines amounts={earning} currency={earning.currency} />
    </Row>
  )
}

export function EarningsScreen(): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const navigation = useAppNavigation()
  const earnings = usePaged(earningsResource)
  const lines = useMemo(() => ledgerOf(earnings.pages), [earnings.pages])
  const findWork = { label: t('earnings.empty.action'), onPress: () => navigation.navigate('Tabs', { screen: 'Work' }) }
  return (
    <Screen title={t('earnings.title')} scroll={false} actions={lines.length > 0 && <ExportButton />}>
      <PagedList
        list={{ ...earnings, items: lines }}
        keyOf={(line) => (isEarning(line) ? line.orderId : line.weekStart)}
        renderItem={(line) => (isEarning(line) ? <EarningRow earning={line} /> : <WeekHeading week={line} />)}
        header={
          <Stack gap="md" style={styles.note}>
            <WeeklyCharts />
            <Text variant="caption" color="inkMuted">
              {t('earnings.note')}
            </Text>
          </Stack>
        }
        empty={
          <EmptyState
            icon={Wallet}
            title={t('earnings.empty.title')}
            message={t('earnings.empty.message')}
            action={findWork}
          />
        }
      />
    </Screen>
  )
}

const useStyles = makeStyles((colors) => ({
  note: { padding: space.lg, paddingBottom: 0 },
  week: {
    paddingHorizontal: space.lg,
    paddingTop: space.xl,
    paddingBottom: space.sm,
    borderBottomWidth: 2,
    borderBottomColor: colors.ink,
  },
}))
