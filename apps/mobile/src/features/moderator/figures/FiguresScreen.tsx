import { type KindFilter, PERIODS, type Period } from '@cargo/domain'
import { DateTime } from 'luxon'
import { type ReactElement, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'
import { useCached } from '../../../data'
import { TAB_ICONS } from '../../../navigation/tabIcons'
import {
  Button,
  EmptyState,
  ErrorState,
  LoadingState,
  Segmented,
  Stack,
  scrolling,
  space,
  useIsWide,
  useNow,
} from '../../../ui'
import { KindChips } from '../../shared/vehicleDetails/KindChips'
import { Desk } from '../Desk'
import { figuresResource } from '../resources'
import { useOnShown } from '../useOnShown'
import { Charts } from './Charts'
import { FiguresTable } from './FiguresTable'
import { useDates } from './measures'
import { UnmetDemand } from './UnmetDemand'

export function FiguresScreen(): ReactElement {
  const { t } = useTranslation()
  const dates = useDates()
  const wide = useIsWide()
  const [period, setPeriod] = useState<Period>('month')
  const [kind, setKind] = useState<KindFilter>('all')
  const [asTable, setAsTable] = useState(false)
  const scroller = useRef<ScrollView>(null)
  const demand = { period, kind: kind === 'all' ? undefined : kind }
  const query = { ...demand, today: DateTime.fromMillis(useNow()).toISODate() ?? undefined }
  const { data, error, mutate } = useCached(figuresResource(query))
  useOnShown(() => mutate())

  const waiting = error ? <ErrorState error={error} onRetry={() => mutate()} /> : <LoadingState />
  const isEmpty = data && data.total.posted + data.total.texts === 0
  return (
    <Desk title={t('moderation.figures.title')} subtitle={data && dates.span(data.total)}>
      <ScrollView
        ref={scroller}
        {...scrolling}
        contentContainerStyle={{ flexGrow: 1, width: '100%', maxWidth: 1400, alignSelf: 'center' }}
      >
        <Stack row={wide} style={{ paddingHorizontal: space.lg, paddingTop: space.lg }}>
          <Segmented
            label={t('moderation.figures.period')}
            value={period}
            options={PERIODS.map((value) => ({ value, label: t(`moderation.figures.periods.${value}`) }))}
            onChange={setPeriod}
          />
        </Stack>
        <KindChips value={kind} onChange={setKind} />
        {!data ? (
          waiting
        ) : isEmpty ? (
          <EmptyState
            icon={TAB_ICONS.Figures}
            title={t('moderation.figures.empty.title')}
            message={t('moderation.figures.empty.message')}
          />
        ) : (
          <Stack pad gap="sm" style={{ paddingTop: space.sm }}>
            {asTable ? <FiguresTable figures={data} /> : <Charts figures={data} />}
            <Button
              variant="quiet"
              label={t(asTable ? 'moderation.figures.asCharts' : 'moderation.figures.asTable')}
              onPress={() => {
                setAsTable(!asTable)
                scroller.current?.scrollTo({ y: 0, animated: false })
              }}
            />
            <UnmetDemand query={demand} />
          </Stack>
        )}
      </ScrollView>
    </Desk>
  )
}
