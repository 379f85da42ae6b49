import { distanceKm, type Place, type Point, placeSchema } from '@cargo/domain'
import { type ReactElement, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useFormat } from '../../../i18n'
import { CentrePin, type MapAvailability, MapView, type PinKind, PlacePin } from '../../../map'
import { Banner, Button, Column, FormField, Screen, Stack, useSchemaForm } from '../../../ui'
import { OwnMarker } from '../location/OwnMarker'
import { nameOf } from './geocoder'
import type { Spot } from './spot'
import { useTownOnly } from './useTownOnly'

const ZOOMS = { exact: 16.5, street: 15.5, elsewhere: 13.5, city: 12 }

interface SpotPageProps {
  title: string
  start: Spot
  pin: PinKind
  pickup?: Point | null
  map: MapAvailability
  onPick(place: Place): void
  onBack(): void
}

/** The exact spot under a fixed pin, and its address in the user's own words. */
export function SpotPage({ title, start, pin, pickup, map, onPick, onBack }: SpotPageProps): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const form = useSchemaForm(placeSchema, { defaultValues: { address: start.address, lat: start.lat, lng: start.lng } })
  const [movedTo, setMovedTo] = useState<Point | null>(null)
  const hasMoved = movedTo !== null
  const [isNaming, setNaming] = useState(false)
  const [isRefused, setRefused] = useState(false)
  const suggested = useRef(start.isOwnWording ? null : start.address)
  const latestPoint = useRef<Point>(start)
  const isOwnWording = (): boolean => ![suggested.current, ''].includes(form.getValues('address'))

  async function moveTo(point: Point): Promise<void> {
    latestPoint.current = point
    form.setValue('lat', point.lat)
    form.setValue('lng', point.lng)
    setMovedTo(point)
    setRefused(false)
    setNaming(!isOwnWording())
    if (isOwnWording()) return
    const address = await nameOf(point)
    if (latestPoint.current !== point) return
    setNaming(false)
    if (isOwnWording()) return
    suggested.current = address
    form.setValue('address', address, { shouldValidate: true })
  }

  const confirm = form.handleSubmit((place) => {
    // A city's centre or the map's starting point is not a real address.
    const isSettled =
      start.precision === 'exact' || start.precision === 'street' || (map.available ? hasMoved : isOwnWording())
    if (isSettled) onPick(place)
    else setRefused(true)
  })

  const isRough = start.precision !== 'exact' && !hasMoved
  const hint = useTownOnly(start) ? t('places.noStreets') : undefined
  const guidance =
    pickup && movedTo
      ? t('places.fromPickup', { distance: format.distance(distanceKm(pickup, movedTo)) })
      : t(start.precision === 'city' && isRefused ? 'places.cityIsNoSpot' : 'places.moveMap')
  return (
    <Screen
      title={title}
      back
      onBack={onBack}
      scroll={false}
      padded={false}
      wide={map.available}
      footer={
        <Stack gap="md">
          {map.available && <FormField control={form.control} name="address" label={t('places.address')} hint={hint} />}
          <Button label={t('places.confirm')} busy={isNaming} onPress={confirm} />
        </Stack>
      }
    >
      {map.available ? (
        <>
          <Banner tone={isRefused ? 'stop' : 'notice'} message={guidance} />
          <View style={{ flex: 1 }}>
            <MapView
              label={t('places.map')}
              center={start}
              zoom={ZOOMS[start.precision]}
              onUnavailable={map.onUnavailable}
              onMoveEnd={(point, byUser) => byUser && moveTo(point)}
            >
              <OwnMarker />
              {pickup && <PlacePin point={pickup} kind="pickup" label={t('newOrder.pickup')} />}
            </MapView>
            <CentrePin kind={pin} />
          </View>
        </>
      ) : (
        <Column pad gap="lg">
          {isRough && <Banner tone={isRefused ? 'stop' : 'notice'} message={t('places.roughWithoutMap')} />}
          <FormField control={form.control} name="address" label={t('places.address')} hint={t('places.addressHint')} />
        </Column>
      )}
    </Screen>
  )
}
