import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '../../../ui'
import { type Trip, useTripRoute } from './useTripRoute'

/** Warns when every road between a trip's places is too low, narrow or weak for its kind of vehicle. */
export function NoRoadNotice({ trip }: { trip: Trip }): ReactElement | null {
  const { t } = useTranslation()
  const route = useTripRoute(trip)
  return route?.noRoadFits ? <Banner title={t('places.noRoad.title')} message={t('places.noRoad.hint')} /> : null
}
