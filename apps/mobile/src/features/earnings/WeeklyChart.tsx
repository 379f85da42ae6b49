import { type WeeklySeries, weeklySeries, weekStartOf } from '@cargo/domain'
import { DateTime } from 'luxon'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useCached } from '../../data'
import { useFormat } from '../../i18n'
import { api } from '../../session'
import { makeStyles, Plate, Stack, space, Text, useNow } from '../../ui'

const TALLEST_BAR = 96
/** So that a small week never looks like an empty one. */
const SHORTEST_BAR = 4

const mondayOf = (weekStart: string): number => DateTime.fromISO(weekStart).toMillis()

function Chart({ series: { currency, weeks }, thisWeek }: { series: WeeklySeries; thisWeek: string }): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const styles = useStyles()
  const best = Math.max(...weeks.map(({ total }) => total))
  const sum = weeks.reduce((sum, { total }) => sum + total, 0)
  const dayOf = (weekStart: string): string => format.calendar(mondayOf(weekStart), 'day')
  return (
    <Plate gap="sm">
      <Stack row wrap spread gap="sm">
        <Text variant="label" color="inkMuted" heading>
          {t('earnings.chart.title', { count: weeks.length })}
        </Text>
        <Text variant="figure">{format.money(sum, currency)}</Text>
      </Stack>
      <Stack>
        <Text variant="caption" color="inkMuted" style={styles.scale}>
          {t('earnings.chart.best', { amount: format.money(best, currency) })}
        </Text>
        <View style={styles.bars}>
          {weeks.map(({ weekStart, total }) => (
            <View
              key={weekStart}
              accessible
              role="img"
              aria-label={t('earnings.chart.bar', { date: dayOf(weekStart), amount: format.money(total, currency) })}
              style={styles.slot}
            >
              {total > 0 && (
                <View
                  style={[
                    styles.bar,
                    weekStart === thisWeek && styles.current,
                    { height: Math.max(SHORTEST_BAR, (total / best) * TALLEST_BAR) },
                  ]}
                />
              )}
              <View style={styles.base} />
            </View>
          ))}
        </View>
        <Stack row wrap spread aria-hidden>
          {[...weeks.slice(0, 1), ...weeks.slice(-1)].map(({ weekStart }) => (
            <Text key={weekStart} variant="caption" color="inkMuted">
              {dayOf(weekStart)}
            </Text>
          ))}
        </Stack>
      </Stack>
    </Plate>
  )
}

/** One chart for each currency earned lately. The list below reports a failure to load. */
export function WeeklyCharts(): ReactElement[] {
  const { data } = useCached(['recentWeeks'], () => api.getRecentWeeks())
  const thisWeek = weekStartOf(useNow(), 'system')
  return weeklySeries(data?.items ?? [], thisWeek).map((series) => (
    <Chart key={series.currency} series={series} thisWeek={thisWeek} />
  ))
}

const useStyles = makeStyles((colors) => ({
  scale: { borderBottomWidth: 1, borderBottomColor: colors.rule },
  bars: { flexDirection: 'row', gap: space.sm, marginBottom: space.xs },
  slot: { flex: 1, height: TALLEST_BAR + 2, justifyContent: 'flex-end' },
  bar: { backgroundColor: colors.ink },
  current: { backgroundColor: colors.signal, borderWidth: 2, borderBottomWidth: 0, borderColor: colors.signalEdge },
  base: { height: 2, backgroundColor: colors.outline },
}))
