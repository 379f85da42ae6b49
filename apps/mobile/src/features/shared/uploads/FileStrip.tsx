import FileText from 'lucide-react-native/icons/file-text'
import X from 'lucide-react-native/icons/x'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Icon, makeStyles, radius, space, Tappable, Text } from '../../../ui'
import { PinnedText } from '../../../ui/textScale'
import { FileViewer } from './FileViewer'
import { PrivateImage } from './PrivateImage'
import { isPdf, type ShownFile } from './shownFile'

export const TILE_SIZE = 96

interface Props<File> {
  files: File[]
  /** Names the files that have no label of their own. */
  label?: string
  onRemove?(file: File): void
  /** By default, every file can be removed. */
  canRemove?(file: File): boolean
  /** Follows the last thumbnail. */
  children?: ReactNode
}

/** Thumbnails that open the viewer. */
export function FileStrip<File extends ShownFile>(props: Props<File>): ReactNode {
  const { files, label, onRemove, canRemove = () => true, children } = props
  const { t } = useTranslation()
  const styles = useStyles()
  const [viewed, setViewed] = useState<number | null>(null)
  if (files.length === 0 && !children) return null

  const common = label ?? t('uploads.photo')
  const named = files.map((file, index) => ({
    ...file,
    label: file.label ?? (files.length > 1 ? t('uploads.numbered', { label: common, number: index + 1 }) : common),
  }))
  return (
    <View style={styles.strip}>
      {named.map((file, index) => (
        <View key={file.url}>
          <Tappable
            label={t('uploads.view', { label: file.label })}
            onPress={() => setViewed(index)}
            style={styles.tile}
          >
            {isPdf(file) ? (
              <>
                <Icon as={FileText} size={32} />
                <Text variant="label">{t('uploads.pdf')}</Text>
              </>
            ) : (
              <PrivateImage url={file.url} thumb label="" style={StyleSheet.absoluteFill} />
            )}
          </Tappable>
          {file.progress && (
            <View style={[styles.progress, file.progress === 'failed' && styles.failed]}>
              <PinnedText>
                <Text variant="label" center color={file.progress === 'failed' ? 'surface' : 'onBar'}>
                  {t(`uploads.state.${file.progress}`)}
                </Text>
              </PinnedText>
            </View>
          )}
          {onRemove && canRemove(file) && (
            <Tappable
              label={t('uploads.remove', { label: file.label })}
              onPress={() => onRemove(file)}
              style={styles.corner}
            >
              <View style={styles.cross}>
                <Icon as={X} size={18} color="onBar" />
              </View>
            </Tappable>
          )}
        </View>
      ))}
      {children}
      <FileViewer
        files={files.map((file) => ({ ...file, label: file.label ?? common }))}
        index={viewed}
        onClose={() => setViewed(null)}
      />
    </View>
  )
}

const useStyles = makeStyles((colors) => ({
  strip: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    overflow: 'hidden',
    borderRadius: radius,
    borderWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.sunken,
  },
  progress: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingVertical: 2,
    pointerEvents: 'none',
    borderBottomLeftRadius: radius,
    borderBottomRightRadius: radius,
    backgroundColor: colors.bar,
  },
  failed: { backgroundColor: colors.stop },
  corner: { position: 'absolute', top: -4, right: -4, width: 48, height: 48, padding: 4, alignItems: 'flex-end' },
  cross: { padding: 5, borderRadius: radius, backgroundColor: colors.bar },
}))
