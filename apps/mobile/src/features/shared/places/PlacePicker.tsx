import type { Place, Point } from '@cargo/domain'
import { type ReactElement, useState } from 'react'
import { type PinKind, useMapAvailability } from '../../../map'
import { Overlay } from '../../../ui'
import { SavePlacePage } from '../savedPlaces/SavePlacePage'
import { PlaceSearch } from './PlaceSearch'
import { rememberPlace } from './recentPlaces'
import { SpotPage } from './SpotPage'
import type { Spot } from './spot'

interface PlacePickerProps {
  visible: boolean
  title: string
  /** Nearer suggestions come first, and the map opens here. */
  near: Point | null
  initial?: Place | null
  pin?: PinKind
  /** Shown on the map as a reference while the user chooses a drop-off. */
  pickup?: Point | null
  onPick(place: Place): void
  onClose(): void
}

function Steps({ title, near, initial, pin = 'pickup', pickup, onPick, onClose }: PlacePickerProps): ReactElement {
  const map = useMapAvailability()
  const [text, setText] = useState('')
  const [spot, setSpot] = useState<Spot | null>(null)
  const [saving, setSaving] = useState<Place | null>(null)

  function pick({ address, lat, lng }: Place): void {
    rememberPlace({ address, lat, lng })
    onPick({ address, lat, lng })
    onClose()
  }

  function backToSearch(): void {
    setSpot(null)
    setSaving(null)
  }
  return (
    <Overlay title={title} onBack={spot || saving ? backToSearch : onClose}>
      {saving ? (
        <SavePlacePage place={saving} onClose={backToSearch} />
      ) : spot ? (
        <SpotPage title={title} start={spot} pin={pin} pickup={pickup} map={map} onPick={pick} onBack={backToSearch} />
      ) : (
        <PlaceSearch
          title={title}
          text={text}
          near={near}
          current={initial ?? null}
          hasMap={map.available}
          onChangeText={setText}
          onPick={pick}
          onSave={setSaving}
          onRefine={setSpot}
          onClose={onClose}
        />
      )}
    </Overlay>
  )
}

/** Starts with a search. Anything but an exact address is then confirmed with a pin. It closes after a choice. */
export function PlacePicker(props: PlacePickerProps): ReactElement | null {
  return props.visible ? <Steps {...props} /> : null
}
