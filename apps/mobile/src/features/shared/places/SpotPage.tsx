import { distanceKm, joinParts, type Point } from '@cargo/domain'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useFormat } from '../../../i18n'
import { CentrePin, type MapAvailability, MapView, type PinKind, PlacePin } from '../../../map'
import { type Action, Banner, Button, FormField, Screen, Stack } from '../../../ui'
import { OwnMarker } from '../location/OwnMarker'
import { NearestPlace } from './NearestPlace'
import { isPinOn, type PickedPlace, type Spot } from './spot'
import { useTownOnly } from './usePlaceAt'
import { useSpotForm } from './useSpotForm'

const ZOOMS = { exact: 16.5, kept: 16.5, street: 15.5, area: 15.5, elsewhere: 13.5, city: 12 }
/** Zooming alone does not place the pin. */
const NUDGE_KM = 0.001

interface SpotPageProps {
  title: string
  start: Spot
  pin: PinKind
  pickup?: Point | null
  map: MapAvailability
  /** Gets all that is typed, so that Back loses none of it. */
  onType(text: string): void
  onPick(place: PickedPlace): void
  onBack(): void
}

/** The exact spot under a fixed pin, and its address in the user's own words. */
export function SpotPage({ title, start, pin, pickup, map, onType, onPick, onBack }: SpotPageProps): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const { form, movedTo, isNaming, otherAddress, followsPin, moveTo, adopt } = useSpotForm(start)
  const [hasTried, setTried] = useState(false)
  const isRefused = hasTried && !movedTo
  const town = useTownOnly(start)

  const submit = (isPlaced: boolean): Promise<void> =>
    form.handleSubmit((place) => {
      if (isPlaced || isPinOn(place, start, map.available)) onPick({ ...place, followsPin: followsPin() })
      else setTried(true)
    })()

  function guidance(): { message: string; action?: Action } | null {
    if (isRefused && start.precision === 'kept') {
      return { message: t('places.pinNotMoved'), action: { label: t('places.sameSpot'), onPress: () => submit(true) } }
    }
    if (!map.available) return needsNearest ? { message: t('places.nearest.why') } : null
    if (start.precision === 'area' && !movedTo) return { message: t('places.areaIsNoSpot') }
    if (isRefused) return { message: t(start.precision === 'city' ? 'places.cityIsNoSpot' : 'places.pinNotPlaced') }
    if (!pickup || !movedTo) return { message: t('places.moveMap') }
    return { message: t('places.fromPickup', { distance: format.distance(distanceKm(pickup, movedTo)) }) }
  }

  const needsNearest = hasTried || !isPinOn(start, start, false)
  const advice = guidance()
  const banner = advice && <Banner tone={isRefused ? 'stop' : 'notice'} {...advice} />
  const reportWords = (): void => onType(joinParts(...form.getValues(['address', 'note'])))
  const fields = (
    <>
      <FormField
        control={form.control}
        name="address"
        label={t('places.address')}
        hint={town ? t('places.noStreets') : undefined}
        onChangeText={reportWords}
      />
      <FormField
        control={form.control}
        name="note"
        label={t('places.note')}
        placeholder={t('places.noteHint')}
        onChangeText={reportWords}
      />
    </>
  )
  const button = <Button label={t('places.confirm')} busy={isNaming} onPress={() => submit(movedTo !== null)} />

  if (!map.available) {
    return (
      <Screen title={title} back onBack={onBack} footer={button}>
        {banner}
        {needsNearest && <NearestPlace near={start} onPick={moveTo} />}
        {fields}
      </Screen>
    )
  }
  const footer = (
    <Stack gap="md">
      {fields}
      {button}
    </Stack>
  )
  return (
    <Screen title={title} back onBack={onBack} scroll={false} padded={false} wide footer={footer}>
      {banner}
      <View style={{ flex: 1 }}>
        <MapView
          label={t('places.map')}
          center={start}
          zoom={ZOOMS[start.precision]}
          onUnavailable={map.onUnavailable}
          onMoveEnd={(point, byUser) => byUser && distanceKm(point, movedTo ?? start) > NUDGE_KM && moveTo(point)}
        >
          <OwnMarker />
          {pickup && <PlacePin point={pickup} kind="pickup" label={t('newOrder.pickup')} />}
        </MapView>
        <CentrePin kind={pin} />
      </View>
      {otherAddress && (
        // It lies over the map, which would otherwise jump after each drag.
        <View style={{ position: 'absolute', top: 0, left: 0, right: 0 }}>
          <Banner
            message={t('places.pinAt', { address: otherAddress })}
            action={{ label: t('places.adopt'), onPress: () => adopt(otherAddress) }}
          />
        </View>
      )}
    </Screen>
  )
}
