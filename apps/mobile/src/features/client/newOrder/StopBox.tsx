import ArrowDown from 'lucide-react-native/icons/arrow-down'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Pin } from '../../../map'
import { IconButton } from '../../../ui'
import { PlaceBox } from './PlaceBox'
import { PlaceDirections, type PlaceDirectionsProps } from './PlaceDirections'

interface StopBoxProps extends PlaceDirectionsProps {
  number: number
  count: number
  onRelocate(): void
  onMove(by: 1 | -1): void
  onRemove(): void
}

export function StopBox({ number, count, onRelocate, onMove, onRemove, ...directions }: StopBoxProps): ReactElement {
  const { t } = useTranslation()
  return (
    <PlaceBox
      pin={<Pin kind="stop" number={number} width={22} />}
      label={t('vehicleDetails.stop', { number })}
      address={directions.place.address}
      isWrong={Boolean(directions.errors)}
      clear={{ label: t('newOrder.stop.remove', { number }), onPress: onRemove }}
      onPress={onRelocate}
    >
      <PlaceDirections {...directions} label={t('newOrder.stop.contactOf', { number })}>
        {count > 1 && (
          <>
            <IconButton
              icon={ArrowUp}
              label={t('newOrder.stop.earlier', { number })}
              disabled={number === 1}
              onPress={() => onMove(-1)}
            />
            <IconButton
              icon={ArrowDown}
              label={t('newOrder.stop.later', { number })}
              disabled={number === count}
              onPress={() => onMove(1)}
            />
          </>
        )}
      </PlaceDirections>
    </PlaceBox>
  )
}
