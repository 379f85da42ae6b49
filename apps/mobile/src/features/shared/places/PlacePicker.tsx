import { isSamePlace, type Point } from '@cargo/domain'
import { type ReactElement, useRef, useState } from 'react'
import { i18n } from '../../../i18n'
import { type PinKind, useMapAvailability } from '../../../map'
import { confirm, confirmLeaving, Overlay } from '../../../ui'
import { SavePlacePage } from '../savedPlaces/SavePlacePage'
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

/** The flat of the last address is wrong at the next, but "ring first" is not, so the person decides. */
async function inheritedNote(place: PickedPlace, before: PickedPlace | null | undefined): Promise<string> {
  if (!before?.note) return ''
  const question = {
    title: i18n.t('places.oldNote.title'),
    message: before.note,
    confirmLabel: i18n.t('places.oldNote.remove'),
    cancelLabel: i18n.t('places.oldNote.keep'),
  }
  return isSamePlace(place, before) || !(await confirm(question)) ? before.note : ''
}

function Steps({ title, near, initial, pin = 'pickup', pickup, onPick, onClose }: PlacePickerProps): ReactElement {
  const map = useMapAvailability()
  const [text, setText] = useState('')
  const [spot, setSpot] = useState<Spot | null>(null)
  const [saving, setSaving] = useState<PickedPlace | null>(null)
  const hasTyped = useRef(false)

  async function pick(chosen: PickedPlace): Promise<void> {
    const place = withNoteApart(chosen)
    if (!place.note && spot?.precision !== 'kept') place.note = await inheritedNote(place, initial)
    rememberPlace(place)
    onPick(place)
    onClose()
  }

  async function backToSearch(): Promise<void> {
    if (hasTyped.current && !(await confirmLeaving())) return
    hasTyped.current = false
    setSpot(null)
    setSaving(null)
  }
  return (
    <Overlay title={title} onBack={spot || saving ? backToSearch : onClose}>
      {saving ? (
        <SavePlacePage place={saving} onClose={backToSearch} />
      ) : spot ? (
        <SpotPage
          title={title}
          start={spot}
          pin={pin}
          pickup={pickup}
          map={map}
          onType={() => {
            hasTyped.current = true
          }}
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
