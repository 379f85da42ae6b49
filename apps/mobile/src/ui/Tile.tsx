import type { ReactElement } from 'react'
import { Tappable, type TappableProps } from './Tappable'
import { makeStyles, radius, space } from './theme'

/** One of several choices, big enough to hold a picture or two lines. */
export function Tile({ selected, style, ...rest }: TappableProps & { selected: boolean }): ReactElement {
  const styles = useStyles()
  return (
    <Tappable
      role="radio"
      aria-checked={selected}
      style={[styles.tile, selected && styles.selected, style]}
      {...rest}
    />
  )
}

const useStyles = makeStyles((colors) => ({
  tile: {
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: space.sm - 1,
    paddingHorizontal: 2,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius,
  },
  selected: {
    paddingVertical: space.sm - 2,
    paddingHorizontal: 1,
    backgroundColor: colors.signal,
    borderWidth: 2,
    borderColor: colors.onSignal,
  },
}))
