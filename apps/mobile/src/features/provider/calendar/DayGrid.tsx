import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useFormat } from '../../../i18n'
import { makeStyles, radius, Stack, space, TARGET, Tappable, Text } from '../../../ui'
import { dayOf, type Entry, startOfDay, weeksShown } from './agenda'

interface DayGridProps {
  entries: Entry[]
  now: number
  chosen: string | null
  onChoose(day: string | null): void
}

const LARGEST_TEXT = 1.2

/** Busy and free days at a glance. A busy one can be chosen, to see only its jobs. */
export function DayGrid({ entries, now, chosen, onChoose }: DayGridProps): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const styles = useStyles()
  const weeks = weeksShown(entries, now)
  const today = dayOf(now)
  const months = new Set(weeks.flat().map((day) => format.calendar(startOfDay(day), 'month')))

  function cellOf(day: string): ReactElement {
    const count = entries.filter((entry) => entry.day === day).length
    const isChosen = day === chosen
    const busyInk = isChosen ? 'surface' : 'onSignal'
    const number = (
      <Text
        variant="button"
        color={count > 0 ? busyInk : day < today ? 'inkMuted' : 'ink'}
        maxFontSizeMultiplier={LARGEST_TEXT}
        style={day === today && styles.today}
      >
        {Number(day.slice(-2))}
      </Text>
    )
    if (count === 0)
      return (
        <View key={day} aria-hidden style={styles.cell}>
          {number}
        </View>
      )
    return (
      <Tappable
        key={day}
        role="checkbox"
        aria-checked={isChosen}
        label={t('calendar.busyDay', { date: format.date(startOfDay(day)), count })}
        onPress={() => onChoose(isChosen ? null : day)}
        style={styles.cell}
      >
        <View style={[styles.busy, isChosen && styles.chosen]}>{number}</View>
      </Tappable>
    )
  }

  return (
    <Stack style={styles.grid}>
      <Text variant="label" heading style={styles.months}>
        {[...months].join(' – ')}
      </Text>
      <Stack row aria-hidden>
        {weeks[0]?.map((day) => (
          <Text
            key={day}
            variant="label"
            color="inkMuted"
            center
            maxFontSizeMultiplier={LARGEST_TEXT}
            style={styles.weekday}
          >
            {format.calendar(startOfDay(day), 'weekday')}
          </Text>
        ))}
      </Stack>
      {weeks.map((days) => (
        <Stack key={days[0]} row>
          {days.map(cellOf)}
        </Stack>
      ))}
    </Stack>
  )
}

const useStyles = makeStyles((colors) => ({
  grid: { padding: space.xs, backgroundColor: colors.surface, borderBottomWidth: 1, borderBottomColor: colors.rule },
  months: { padding: space.md },
  weekday: { flex: 1 },
  // Seven days must fit across the narrowest phone.
  cell: { flex: 1, minWidth: 0, height: TARGET, alignItems: 'center', justifyContent: 'center' },
  busy: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius,
    borderWidth: 2,
    borderColor: colors.signalEdge,
    backgroundColor: colors.signal,
  },
  chosen: { borderColor: colors.ink, backgroundColor: colors.ink },
  today: { textDecorationLine: 'underline' },
}))
