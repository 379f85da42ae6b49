import { canProve, LIMITS, type Order, type PhotoStage, type Proof } from '@cargo/domain'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../../i18n'
import { Stack, Text } from '../../../ui'
import { AddTile } from '../../shared/uploads/AddTile'
import { FileStrip } from '../../shared/uploads/FileStrip'
import { usePicker } from '../../shared/uploads/usePicker'
import { ProofStrip } from './ProofStrip'
import { type QueuedProof, queueProof } from './proofOutbox'

interface Props {
  order: Order
  stage: PhotoStage
  proof: Proof[]
  queued: QueuedProof[]
}

export const canAddPhotos = (order: Order, stage: PhotoStage): boolean =>
  order.viewer === 'provider' && canProve(stage, order)

/** One stage's photos. Those that reached the server after the stage stand apart, with both of their times. */
export function StagePhotos({ order, stage, proof, queued }: Props): ReactNode {
  const { t } = useTranslation()
  const format = useFormat()
  const when = (moment: string): string => format.dateTime(moment, order.timeZone)
  const label = t(`proof.photos.${order.dropoff ? 'cargo' : 'work'}.${stage}`)
  const photos = proof.flatMap((item) =>
    item.type === stage && item.photoUrl ? [{ ...item, url: item.photoUrl }] : [],
  )
  const unsent = queued.filter((entry) => entry.stage === stage && !photos.some(({ url }) => url === entry.upload?.url))
  const canAdd = canAddPhotos(order, stage)
  const max = LIMITS.proofPhotos
  const room = canAdd ? max - photos.length - unsent.length : 0
  const picker = usePicker({
    name: `proof/${order.id}/${stage}`,
    allowPdf: false,
    max,
    room,
    onPick: (photo) => queueProof(order.id, stage, photo),
  })
  if (!canAdd && photos.length + unsent.length === 0) return null

  const timely = photos.filter(({ late }) => !late)
  const late = photos.filter(({ late }) => late)
  const noteOn = ({ at, addedAt }: Proof): string =>
    t('uploads.late.received', { time: when(at) }) +
    (addedAt ? `\n${t('uploads.late.added', { time: when(addedAt) })}` : '')
  return (
    <Stack gap="sm">
      <Text variant={canAdd ? 'label' : 'body'}>
        {timely[0] && !canAdd ? t('proof.photosAt', { label, time: when(timely[0].at) }) : label}
      </Text>
      <ProofStrip label={label} recorded={timely} unsent={unsent}>
        {room > 0 && <AddTile label={label} onPress={picker.choose} />}
      </ProofStrip>
      {picker.panel}
      {[...new Set(late.map(noteOn))].map((note) => (
        <Stack key={note} gap="xs">
          <Text variant="caption" color="inkMuted">
            {note}
          </Text>
          <FileStrip files={late.filter((photo) => noteOn(photo) === note)} label={label} />
        </Stack>
      ))}
    </Stack>
  )
}
