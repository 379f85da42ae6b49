import ArrowDown from 'lucide-react-native/icons/arrow-down'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import UserRoundPen from 'lucide-react-native/icons/user-round-pen'
import type { ReactElement } from 'react'
import type { FieldErrors } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Pin } from '../../../map'
import {
  fieldMessage,
  Icon,
  IconButton,
  Rule,
  Stack,
  space,
  Tappable,
  Text,
  TextField,
  type TextFieldProps,
} from '../../../ui'
import type { StopValues } from './orderValues'
import { PlaceBox } from './PlaceBox'

interface StopBoxProps {
  stop: StopValues
  number: number
  count: number
  errors: FieldErrors<StopValues> | undefined
  isOpen: boolean
  onToggle(): void
  onChange(stop: StopValues): void
  onRelocate(): void
  onMove(by: 1 | -1): void
  onRemove(): void
}

export function StopBox(props: StopBoxProps): ReactElement {
  const { stop, number, count, errors, onToggle, onChange, onRelocate, onMove, onRemove } = props
  const { t } = useTranslation()
  const isOpen = props.isOpen || Boolean(errors)
  const summary = [stop.contactName, stop.contactPhone, stop.note].filter(Boolean).join(' · ')
  const field = (name: 'contactName' | 'contactPhone' | 'note'): TextFieldProps => ({
    label: t(`newOrder.stop.${name}`),
    value: stop[name] ?? '',
    error: fieldMessage(errors?.[name]),
    onChangeText: (typed) => onChange({ ...stop, [name]: typed }),
  })
  return (
    <PlaceBox
      pin={<Pin kind="stop" number={number} width={22} />}
      label={t('vehicleDetails.stop', { number })}
      address={stop.address}
      isWrong={Boolean(errors)}
      clear={{ label: t('newOrder.stop.remove', { number }), onPress: onRemove }}
      onPress={onRelocate}
    >
      {!isOpen && summary !== '' && (
        <Text variant="caption" style={{ paddingHorizontal: space.md, paddingBottom: space.sm }}>
          {summary}
        </Text>
      )}
      <Rule />
      <Stack row>
        <Tappable
          label={t('newOrder.stop.contactOf', { number })}
          aria-expanded={isOpen}
          style={{ flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, paddingLeft: space.md }}
          onPress={() => onToggle()}
        >
          <Icon as={isOpen ? ChevronUp : UserRoundPen} size={22} color="inkMuted" />
          <Text variant="caption" color="inkMuted" style={{ flex: 1 }}>
            {t('newOrder.stop.contact')}
          </Text>
        </Tappable>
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
      </Stack>
      {isOpen && (
        <Stack gap="md" pad="md" style={{ paddingTop: 0 }}>
          <TextField {...field('contactName')} autoCapitalize="words" autoComplete="off" />
          <TextField {...field('contactPhone')} keypad="phone" autoComplete="off" hint={t('newOrder.stop.phoneHint')} />
          <TextField
            {...field('note')}
            placeholder={t('newOrder.stop.noteExample')}
            hint={t('newOrder.stop.noteHint')}
            multiline
            style={{ minHeight: 56 }}
          />
        </Stack>
      )}
    </PlaceBox>
  )
}
