import type { Directions, OrderPlaceInput } from '@cargo/domain'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import UserRoundPen from 'lucide-react-native/icons/user-round-pen'
import type { ReactElement, ReactNode } from 'react'
import type { FieldErrors } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import {
  fieldMessage,
  Icon,
  Rule,
  Stack,
  space,
  Tappable,
  Text,
  TextField,
  type TextFieldProps,
  useLargeText,
} from '../../../ui'

const ROW = { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md } as const

export interface PlaceDirectionsProps {
  place: OrderPlaceInput
  errors: FieldErrors<Directions> | undefined
  isOpen: boolean
  onOpenChange(isOpen: boolean): void
  onChange(place: OrderPlaceInput): void
}

/** The folded contact and note at the foot of a place's box. `children` are more controls for its row. */
export function PlaceDirections(props: PlaceDirectionsProps & { label: string; children?: ReactNode }): ReactElement {
  const { place, errors, label, onOpenChange, onChange, children } = props
  const { t } = useTranslation()
  const isLargeText = useLargeText()
  const isOpen = props.isOpen || Boolean(errors)
  const summary = [place.note, place.contactName, place.contactPhone].filter(Boolean).join(' · ')
  const showsSummary = !isOpen && summary !== ''
  const field = (name: keyof Directions): TextFieldProps => ({
    label: t(`newOrder.stop.${name}`),
    value: place[name] ?? '',
    error: fieldMessage(errors?.[name]),
    onChangeText(typed) {
      onChange({ ...place, [name]: typed })
      // Fields that opened to show an error stay open while it is corrected.
      onOpenChange(true)
    },
  })
  return (
    <>
      <Rule />
      <Stack row={!isLargeText}>
        <Tappable
          label={label}
          aria-expanded={isOpen}
          style={[ROW, !isLargeText && { flex: 1 }]}
          onPress={() => onOpenChange(!isOpen)}
        >
          <Icon as={isOpen ? ChevronUp : UserRoundPen} size={22} color="inkMuted" />
          <Text variant="caption" color={showsSummary ? 'ink' : 'inkMuted'} style={{ flex: 1 }}>
            {showsSummary ? summary : t('newOrder.stop.contact')}
          </Text>
        </Tappable>
        {children && <Stack row>{children}</Stack>}
      </Stack>
      {isOpen && (
        <Stack gap="md" pad="md" style={{ paddingTop: 0 }}>
          <TextField {...field('note')} placeholder={t('places.note')} multiline style={{ minHeight: 56 }} />
          <TextField {...field('contactName')} autoCapitalize="words" autoComplete="off" />
          <TextField {...field('contactPhone')} keypad="phone" autoComplete="off" hint={t('newOrder.stop.privacy')} />
        </Stack>
      )}
    </>
  )
}
