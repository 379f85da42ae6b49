import type { Figures, MarketFigures } from '@cargo/domain'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { BarChart, Plate, Stack, space, Text, useTheme } from '../../../ui'
import { axisOf, type Measure, useDates, useMeasures, writeMeasure } from './measures'

const PLOT_HEIGHT = 120

interface ChartProps {
  measure: Measure
  figures: MarketFigures
  chosen: Figures | undefined
  onSelect(from: string | undefined): void
}

function Legend({ parts, shown }: Pick<Measure, 'parts'> & { shown: Figures }): ReactElement {
  const { t } = useTranslation()
  const { colors } = useTheme()
  return (
    <Stack row wrap style={{ columnGap: space.md }}>
      {parts?.map((part) => (
        <Stack key={part.name} row gap="xs">
          <View style={{ width: 10, height: 10, backgroundColor: colors[part.color] }} />
          <Text variant="caption">{t(`moderation.figures.parts.${part.name}`, { number: part.valueOf(shown) })}</Text>
        </Stack>
      ))}
    </Stack>
  )
}

function Chart({ measure, figures: { steps, total, previous }, chosen, onSelect }: ChartProps): ReactElement {
  const { t } = useTranslation()
  const dates = useDates()
  const title = t(`moderation.figures.measures.${measure.name}.title`)
  const middle = steps[Math.floor(steps.length / 2)] ?? total
  return (
    <Plate role="group" aria-label={title} gap="xs" pad="lg" style={styles.chart}>
      <Text variant="label" color="inkMuted" heading>
        {title}
      </Text>
      <Stack row wrap style={styles.reading}>
        <Text variant="display" style={styles.value}>
          {writeMeasure(measure, chosen ?? total)}
        </Text>
        <Text variant={chosen ? 'strong' : 'caption'} color={chosen ? 'ink' : 'inkMuted'} style={styles.beside}>
          {chosen
            ? dates.span(chosen)
            : measure.valueOf(previous)
              ? t('moderation.figures.before', { value: writeMeasure(measure, previous) })
              : ''}
        </Text>
      </Stack>
      {measure.name === 'orders' ? (
        <Legend parts={measure.parts} shown={chosen ?? total} />
      ) : (
        <Text variant="caption" color="inkMuted">
          {t(`moderation.figures.measures.${measure.name}.hint`)}
        </Text>
      )}
      <Stack style={styles.plot}>
        <BarChart
          height={PLOT_HEIGHT}
          axis={axisOf(measure, steps)}
          dates={[total.from, middle.from, total.to].map(dates.day)}
          bars={steps.map((step) => ({
            key: step.from,
            label: `${dates.span(step)}: ${writeMeasure(measure, step)}`,
            parts: measure.parts?.map((part) => ({ color: part.color, value: part.valueOf(step) })) ?? [
              { color: 'ink', value: measure.valueOf(step) ?? 0 },
            ],
          }))}
          selectedKey={chosen?.from}
          onSelect={onSelect}
        />
      </Stack>
    </Plate>
  )
}

/** Pointing at a day in one chart shows it in all four. */
export function Charts({ figures }: { figures: MarketFigures }): ReactElement {
  const [from, setFrom] = useState<string>()
  const chosen = figures.steps.find((step) => step.from === from)
  const charts = useMeasures().map((measure) => (
    <Chart key={measure.name} measure={measure} figures={figures} chosen={chosen} onSelect={setFrom} />
  ))
  // In pairs, so that no width leaves three in a row and one alone.
  return (
    <Stack gap="lg">
      {[0, 2].map((first) => (
        <Stack key={first} row wrap gap="lg" style={styles.pair}>
          {charts.slice(first, first + 2)}
        </Stack>
      ))}
    </Stack>
  )
}

const styles = StyleSheet.create({
  pair: { alignItems: 'stretch' },
  chart: { flexGrow: 1, flexShrink: 1, flexBasis: 320, minWidth: 0 },
  reading: { alignItems: 'baseline', columnGap: space.md },
  value: { textTransform: 'none' },
  beside: { flexShrink: 1 },
  plot: { marginTop: 'auto', paddingTop: space.sm },
})
