import { type Order, PHOTO_STAGES } from '@cargo/domain'
import KeyRound from 'lucide-react-native/icons/key-round'
import MapPinCheck from 'lucide-react-native/icons/map-pin-check'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../../../i18n'
import { useStore } from '../../../state/store'
import { Icon, type IconShape, Section, Stack, Text } from '../../../ui'
import { proofOutbox } from './proofOutbox'
import { canAddPhotos, StagePhotos } from './StagePhotos'
import { useProof } from './useProof'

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

/** What was recorded, and when. The provider adds each stage's photos here while that stage lasts. */
export function ProofRecord({ order }: { order: Order }): ReactElement | null {
  const { t } = useTranslation()
  const format = useFormat()
  const proof = useProof(order)
  const when = (moment: string): string => format.dateTime(moment, order.timeZone)
  const queued = useStore(proofOutbox.entries).filter(({ orderId }) => orderId === order.id)
  const arrival = proof.find(({ type }) => type === 'arrived')
  const code = proof.find(({ type }) => type === 'code')

  const isAdding = PHOTO_STAGES.some((stage) => canAddPhotos(order, stage))
  if (proof.length + queued.length === 0 && !isAdding) return null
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
      {PHOTO_STAGES.map((stage) => (
        <StagePhotos key={stage} order={order} stage={stage} proof={proof} queued={queued} />
      ))}
      {code && <Entry icon={KeyRound} title={t('proof.codeGiven', { time: when(code.at) })} />}
    </Section>
  )
}
