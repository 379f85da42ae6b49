import Camera from 'lucide-react-native/icons/camera'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Icon, makeStyles, radius, space, Tappable, Text } from '../../../ui'
import { TILE_SIZE } from './FileStrip'

interface Props {
  /** What a file would be added to. */
  label: string
  isWanted?: boolean
  onPress(): void
}

export function AddTile({ label, isWanted, onPress }: Props): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  return (
    <Tappable label={t('uploads.addTo', { label })} onPress={onPress} style={[styles.add, isWanted && styles.wanted]}>
      <Icon as={Camera} size={28} />
      <Text variant="label">{t('uploads.add')}</Text>
    </Tappable>
  )
}

const useStyles = makeStyles((colors) => ({
  add: {
    minWidth: TILE_SIZE,
    minHeight: TILE_SIZE,
    padding: space.sm,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: radius,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  wanted: { borderColor: colors.stop },
}))
