import { canProve, LIMITS, type Order } from '@cargo/domain'
import KeyRound from 'lucide-react-native/icons/key-round'
import MapPinCheck from 'lucide-react-native/icons/map-pin-check'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../../i18n'
import { Icon, type IconShape, Section, Stack, Text } from '../../../ui'
import { AttachmentField } from '../../shared/uploads/AttachmentField'
import { FileStrip } from '../../shared/uploads/FileStrip'
import { addProof, useProof } from './useProof'

const STAGES = ['loading', 'handover'] as const
export type PhotoStage = (typeof STAGES)[number]

function Entry({ icon, title, detail }: { icon: IconShape; title: string; detail?: string }): ReactElement {
  return (
    <Stack row gap="md" style={{ alignItems: 'flex-start' }}>
      <Icon as={icon} size={20} color="go" />
      <Stack grow>
        <Text>{title}</Text>
        {detail ? (
          <Text variant="caption" color="inkMuted">
            {detail}
          </Text>
        ) : null}
      </Stack>
    </Stack>
  )
}

interface ProofRecordProps {
  order: Order
  onUploading?(stage: PhotoStage, isUploading: boolean): void
}

/** What was recorded, and when. The provider adds each stage's photos here while that stage lasts. */
export function ProofRecord({ order, onUploading }: ProofRecordProps): ReactElement | null {
  const { t } = useTranslation()
  const format = useFormat()
  const proof = useProof(order)
  const when = (moment: string): string => format.dateTime(moment, order.timeZone)
  const canAdd = (stage: PhotoStage): boolean => order.viewer === 'provider' && canProve(stage, order)
  const arrival = proof.find(({ type }) => type === 'arrived')
  const code = proof.find(({ type }) => type === 'code')

  function photos(stage: PhotoStage): ReactElement | null {
    const label = t(`proof.photos.${order.dropoff ? 'cargo' : 'work'}.${stage}`)
    const files = proof.flatMap(({ type, photoUrl, at }) => (type === stage && photoUrl ? [{ url: photoUrl, at }] : []))
    if (canAdd(stage)) {
      return (
        <AttachmentField
          key={stage}
          label={label}
          files={files}
          max={LIMITS.proofPhotos}
          onAdd={({ url }) => addProof(order, { type: stage, photoUrl: url })}
          onBusyChange={(isBusy) => onUploading?.(stage, isBusy)}
        />
      )
    }
    if (!files[0]) return null
    return (
      <Stack key={stage} gap="xs">
        <Text>{t('proof.photosAt', { label, time: when(files[0].at) })}</Text>
        <FileStrip files={files} label={label} />
      </Stack>
    )
  }

  const isAdding = STAGES.some(canAdd)
  if (proof.length === 0 && !isAdding) return null
  return (
    <Section title={t('proof.title')}>
      {isAdding && (
        <Text variant="caption" color="inkMuted">
          {t('proof.photosHint')}
        </Text>
      )}
      {arrival && (
        <Entry
          icon={MapPinCheck}
          title={t('proof.arrived', { time: when(arrival.at) })}
          detail={
            arrival.distanceKm === null
              ? t('proof.noPosition')
              : t('proof.distance', { distance: format.distance(arrival.distanceKm) })
          }
        />
      )}
      {STAGES.map(photos)}
      {code && <Entry icon={KeyRound} title={t('proof.codeGiven', { time: when(code.at) })} />}
    </Section>
  )
}
