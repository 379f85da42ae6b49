import Search from 'lucide-react-native/icons/search'
import X from 'lucide-react-native/icons/x'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { type Action, Icon, IconButton, makeStyles, radius, Stack, space, Tappable, Text } from '../../../ui'

interface PlaceBoxProps {
  pin: ReactNode
  label: string
  address: string | undefined
  prompt?: string
  isWrong: boolean
  clear?: Action | null
  onPress(): void
  /** More about the place, under its address. */
  children?: ReactNode
}

export function PlaceBox(props: PlaceBoxProps): ReactElement {
  const { pin, label, address, prompt = '', isWrong, clear, onPress, children } = props
  const { t } = useTranslation()
  const styles = useStyles()
  return (
    <Stack style={[styles.box, isWrong && styles.wrong]}>
      <Stack row>
        <Tappable
          label={t('newOrder.placeLabel', { label, place: address ?? prompt })}
          style={styles.place}
          onPress={() => onPress()}
        >
          {pin}
          <Stack grow>
            <Text variant="label" color="inkMuted">
              {label}
            </Text>
            <Text variant={address ? 'strong' : 'body'} color={address ? 'ink' : 'inkMuted'}>
              {address ?? prompt}
            </Text>
          </Stack>
          {!clear && <Icon as={Search} size={20} color="inkMuted" />}
        </Tappable>
        {clear && <IconButton icon={X} {...clear} />}
      </Stack>
      {children}
    </Stack>
  )
}

const useStyles = makeStyles((colors) => ({
  box: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.outline, borderRadius: radius },
  wrong: { borderWidth: 2, borderColor: colors.stop },
  place: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
}))
