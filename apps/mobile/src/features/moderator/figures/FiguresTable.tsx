import type { MarketFigures } from '@cargo/domain'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { makeStyles, Plate, Stack, space, Text, useIsWide } from '../../../ui'
import { type Measure, useDates, useMeasures, writeMeasure } from './measures'

/** The charts as text, newest first. A phone has no room for five columns, so there each cell names its own. */
export function FiguresTable({ figures }: { figures: MarketFigures }): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const wide = useIsWide()
  const dates = useDates()
  const measures = useMeasures()
  const titleOf = ({ name }: Measure): string => t(`moderation.figures.measures.${name}.title`)
  return (
    <Plate role="table" aria-label={t('moderation.figures.table')} style={styles.table}>
      {wide && (
        <Stack row role="row" style={styles.row}>
          {[t('moderation.figures.date'), ...measures.map(titleOf)].map((heading, column) => (
            <Text
              key={heading}
              role="columnheader"
              variant="label"
              color="inkMuted"
              style={[styles.cell, column > 0 && styles.figure]}
            >
              {heading}
            </Text>
          ))}
        </Stack>
      )}
      {[...figures.steps].reverse().map((step) => (
        <Stack key={step.from} row={wide} role="row" style={styles.row}>
          <Text role="rowheader" variant={wide ? 'caption' : 'strong'} style={wide && styles.cell}>
            {dates.span(step)}
          </Text>
          {measures.map((measure) => (
            <Stack key={measure.name} row gap="sm" role="cell" style={[styles.atEnd, wide && styles.cell]}>
              {!wide && (
                <Text variant="caption" color="inkMuted" style={styles.cell}>
                  {titleOf(measure)}
                </Text>
              )}
              <Text variant="caption" style={styles.figure}>
                {writeMeasure(measure, step)}
              </Text>
            </Stack>
          ))}
        </Stack>
      ))}
    </Plate>
  )
}

const useStyles = makeStyles((colors) => ({
  table: { padding: 0, gap: 0, borderBottomWidth: 0 },
  row: { paddingHorizontal: space.md, paddingVertical: space.sm, borderBottomWidth: 1, borderBottomColor: colors.rule },
  cell: { flex: 1 },
  atEnd: { justifyContent: 'flex-end' },
  figure: { textAlign: 'right', fontVariant: ['tabular-nums'] },
}))
