import Star from 'lucide-react-native/icons/star'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from '../i18n'
import { Icon } from './Icon'
import { Stack } from './Stack'
import { Tappable } from './Tappable'
import { Text } from './Text'

const COUNTS = [1, 2, 3, 4, 5]

const StarIcon = ({ lit, size }: { lit: boolean; size: number }): ReactElement => (
  <Icon as={Star} size={size} color={lit ? 'ink' : 'outline'} fill={lit ? 'signal' : undefined} />
)

/** Shows a number of stars, or with `onChange`, asks for one. */
export function Stars({ value, onChange }: { value: number; onChange?(stars: number): void }): ReactElement {
  const { t } = useTranslation()
  if (!onChange) {
    return (
      <Stack row accessible role="img" aria-label={t('common.stars', { count: value })}>
        {COUNTS.map((count) => (
          <StarIcon key={count} lit={count <= value} size={22} />
        ))}
      </Stack>
    )
  }
  return (
    <Stack row role="radiogroup" aria-label={t('common.rating')} style={{ justifyContent: 'center' }}>
      {COUNTS.map((count) => (
        <Tappable
          key={count}
          role="radio"
          aria-checked={count === value}
          label={t('common.stars', { count })}
          style={{ padding: 6 }}
          onPress={() => onChange(count)}
        >
          <StarIcon lit={count <= value} size={44} />
        </Tappable>
      ))}
    </Stack>
  )
}

export function Rating({ average, count }: { average: number; count: number }): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  return (
    <Stack row wrap gap="xs">
      {count > 0 && <StarIcon lit size={16} />}
      {count > 0 && (
        <Text variant="caption" style={{ fontWeight: '600' }}>
          {format.rating(average)}
        </Text>
      )}
      <Text variant="caption" color="inkMuted">
        {count > 0 ? t('common.reviews', { count }) : t('common.noReviews')}
      </Text>
    </Stack>
  )
}
