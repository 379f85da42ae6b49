import { isSamePlace, type Point } from '@cargo/domain'
import { type ReactElement, useState } from 'react'
import { type PinKind, useMapAvailability } from '../../../map'
import { Overlay } from '../../../ui'
import { SavePlacePage } from '../savedPlaces/SavePlacePage'
import { OldNotePage } from './OldNotePage'
import { PlaceSearch } from './PlaceSearch'
import { rememberPlace } from './recentPlaces'
import { SpotPage } from './SpotPage'
import { type PickedPlace, type Spot, withNoteApart } from './spot'

interface PlacePickerProps {
  visible: boolean
  title: string
  /** Nearer suggestions come first, and the map opens here. */
  near: Point | null
  initial?: PickedPlace | null
  pin?: PinKind
  /** Shown on the map as a reference while the user chooses a drop-off. */
  pickup?: Point | null
  onPick(place: PickedPlace): void
  onClose(): void
}

function Steps({ title, near, initial, pin = 'pickup', pickup, onPick, onClose }: PlacePickerProps): ReactElement {
  const map = useMapAvailability()
  const [text, setText] = useState('')
  const [spot, setSpot] = useState<Spot | null>(null)
  const [saving, setSaving] = useState<PickedPlace | null>(null)
  const [inheriting, setInheriting] = useState<PickedPlace | null>(null)

  function finish(place: PickedPlace): void {
    rememberPlace(place)
    onPick(place)
    onClose()
  }

  function pick(chosen: PickedPlace): void {
    const place = withNoteApart(chosen)
    if (place.note || !initial?.note || spot?.precision === 'kept') finish(place)
    else if (isSamePlace(place, initial)) finish({ ...place, note: initial.note })
    else setInheriting({ ...place, note: initial.note })
  }

  function backToSearch(): void {
    setInheriting(null)
    setSpot(null)
    setSaving(null)
  }
  return (
    <Overlay title={title} onBack={spot || saving || inheriting ? backToSearch : onClose}>
      {inheriting ? (
        <OldNotePage title={title} place={inheriting} onPick={finish} onBack={backToSearch} />
      ) : saving ? (
        <SavePlacePage place={saving} onClose={backToSearch} />
      ) : spot ? (
        <SpotPage
          title={title}
          start={spot}
          pin={pin}
          pickup={pickup}
          map={map}
          onType={setText}
          onPick={pick}
          onBack={backToSearch}
        />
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
