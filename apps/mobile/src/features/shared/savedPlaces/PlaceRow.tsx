import type { ReactElement, ReactNode } from 'react'
import { Icon, type IconShape, makeStyles, Row, Stack, space } from '../../../ui'

interface PlaceRowProps {
  icon: IconShape
  title: string
  subtitle: string
  onPress(): void
  /** A second control, beside the row and not inside it, so that a screen reader finds both. */
  action?: ReactNode
}

export function PlaceRow({ icon, action, ...row }: PlaceRowProps): ReactElement {
  const styles = useStyles()
  return (
    <Stack row style={styles.line}>
      <Stack grow>
        <Row {...row} leading={<Icon as={icon} />} trailing={null} />
      </Stack>
      {action ? <Stack style={styles.action}>{action}</Stack> : null}
    </Stack>
  )
}

const useStyles = makeStyles((colors) => ({
  line: { alignItems: 'stretch' },
  action: {
    justifyContent: 'center',
    paddingRight: space.xs,
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
}))
