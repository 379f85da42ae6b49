import Plus from 'lucide-react-native/icons/plus'
import type { ReactElement } from 'react'
import { Icon } from './Icon'
import { Stack } from './Stack'
import { Tappable } from './Tappable'
import { Text } from './Text'
import { makeStyles, radius, space } from './theme'

/** Hides optional fields or actions until the user expands it. */
export function Fold({ label, hint, onOpen }: { label: string; hint: string; onOpen(): void }): ReactElement {
  return (
    <Tappable label={label} accessibilityHint={hint} style={useStyles().fold} onPress={() => onOpen()}>
      <Icon as={Plus} size={22} />
      <Stack grow>
        <Text variant="label">{label}</Text>
        <Text variant="caption" color="inkMuted">
          {hint}
        </Text>
      </Stack>
    </Tappable>
  )
}

const useStyles = makeStyles((colors) => ({
  fold: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    borderRadius: radius,
  },
}))
