import { sumUnsettled, type WeeklySeries, type WeekTotal, weeklySeries, weekStartOf } from '@cargo/domain'
import { DateTime } from 'luxon'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useCached } from '../../../data'
import { useFormat } from '../../../i18n'
import { BarChart, Plate, Stack, Text, useNow } from '../../../ui'
import { UnsettledLines } from '../../job/bill/UnsettledLines'
import { recentWeeksResource } from './resources'

const TALLEST_BAR = 96

const mondayOf = (weekStart: string): number => DateTime.fromISO(weekStart).toMillis()

function Chart({ series: { currency, weeks } }: { series: WeeklySeries }): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const [chosenWeek, setChosenWeek] = useState<string>()
  const chosen = weeks.find(({ weekStart }) => weekStart === chosenWeek)
  const best = Math.max(...weeks.map(({ total }) => total))
  const sum = weeks.reduce((sum, { total }) => sum + total, 0)
  const dayOf = (weekStart: string): string => format.calendar(mondayOf(weekStart), 'day')
  const labelOf = ({ weekStart, total }: WeekTotal): string =>
    t('earnings.chart.bar', { date: dayOf(weekStart), amount: format.money(total, currency) })
  return (
    <Plate gap="sm">
      <Stack row wrap spread gap="sm">
        <Text variant="label" color="inkMuted" heading>
          {t('earnings.chart.title', { count: weeks.length })}
        </Text>
        <Text variant="figure">{format.money(sum, currency)}</Text>
      </Stack>
      <UnsettledLines amounts={sumUnsettled(weeks)} currency={currency} />
      <Text variant="caption" color="inkMuted">
        {chosen ? labelOf(chosen) : t('earnings.chart.best', { amount: format.money(best, currency) })}
      </Text>
      <BarChart
        height={TALLEST_BAR}
        bars={weeks.map((week) => ({
          key: week.weekStart,
          label: labelOf(week),
          parts: [{ value: week.total, color: 'ink' }],
        }))}
        dates={[...weeks.slice(0, 1), ...weeks.slice(-1)].map(({ weekStart }) => dayOf(weekStart))}
        selectedKey={chosenWeek}
        onSelect={setChosenWeek}
      />
    </Plate>
  )
}

/** One chart for each currency earned lately. The list below reports a failure to load. */
export function WeeklyCharts(): ReactElement[] {
  const { data } = useCached(recentWeeksResource)
  const thisWeek = weekStartOf(useNow(), 'system')
  return weeklySeries(data?.items ?? [], thisWeek).map((series) => <Chart key={series.currency} series={series} />)
}
