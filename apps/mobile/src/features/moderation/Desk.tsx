import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { makeStyles } from '../../ui'

/** A queue, with its selected item beside it when there is a `pane`. */
export function Desk({ pane, children }: { pane: ReactNode; children: ReactNode }): ReactElement {
  const styles = useStyles()
  return (
    <View style={styles.desk}>
      <View style={pane ? styles.beside : styles.alone}>{children}</View>
      {pane}
    </View>
  )
}

const useStyles = makeStyles((colors) => ({
  desk: { flex: 1, flexDirection: 'row' },
  alone: { flex: 1 },
  beside: { width: 320, borderRightWidth: 1, borderRightColor: colors.rule, backgroundColor: colors.surface },
}))
