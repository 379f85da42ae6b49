import { type Place, type Point, placeSchema } from '@cargo/domain'
import { type ReactElement, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { CentrePin, type MapAvailability, MapView, type PinKind } from '../../platform/map'
import { Banner, Button, Column, FormField, Screen, Stack, useSchemaForm } from '../../ui'
import { nameOf } from './geocoder'
import type { Spot } from './spot'

const ZOOMS = { exact: 16.5, street: 15.5, city: 12 }

interface SpotPageProps {
  title: string
  start: Spot
  pin: PinKind
  map: MapAvailability
  onPick(place: Place): void
  onBack(): void
}

/** The exact spot under a fixed pin, and its address in the user's own words. */
export function SpotPage({ title, start, pin, map, onPick, onBack }: SpotPageProps): ReactElement {
  const { t } = useTranslation()
  const form = useSchemaForm(placeSchema, { defaultValues: { address: start.address, lat: start.lat, lng: start.lng } })
  const [hasMoved, setMoved] = useState(false)
  const [isNaming, setNaming] = useState(false)
  const [isRefused, setRefused] = useState(false)
  const suggested = useRef(start.isOwnWording ? null : start.address)
  const latestPoint = useRef<Point>(start)
  const isOwnWording = (): boolean => ![suggested.current, ''].includes(form.getValues('address'))

  async function moveTo(point: Point): Promise<void> {
    latestPoint.current = point
    form.setValue('lat', point.lat)
    form.setValue('lng', point.lng)
    setMoved(true)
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
    // The middle of a city is nobody's address.
    const isSettled = start.precision !== 'city' || (map.available ? hasMoved : isOwnWording())
    if (isSettled) onPick(place)
    else setRefused(true)
  })

  const isRough = start.precision !== 'exact' && !hasMoved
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
          {map.available && <FormField control={form.control} name="address" label={t('places.address')} />}
          <Button label={t('places.confirm')} busy={isNaming} onPress={confirm} />
        </Stack>
      }
    >
      {map.available ? (
        <>
          <Banner
            tone={isRefused ? 'stop' : 'notice'}
            message={start.precision === 'city' && isRefused ? t('places.cityIsNoSpot') : t('places.moveMap')}
          />
          <View style={{ flex: 1 }}>
            <MapView
              label={t('places.map')}
              center={start}
              zoom={ZOOMS[start.precision]}
              onUnavailable={map.onUnavailable}
              onMoveEnd={(point, byUser) => byUser && moveTo(point)}
            />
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
