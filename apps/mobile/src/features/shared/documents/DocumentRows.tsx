import { DOCUMENT_TYPES, type ProviderProfile } from '@cargo/domain'
import FileText from 'lucide-react-native/icons/file-text'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Icon, makeStyles, Row, radius } from '../../../ui'
import { FileViewer } from '../uploads/FileViewer'
import { PrivateImage } from '../uploads/PrivateImage'
import { isPdf, type ShownFile } from '../uploads/shownFile'
import { filesOf } from './filesOf'

/** A profile's documents in the order of their types, each under its name. */
export function useNamedDocuments(profile: ProviderProfile): (ShownFile & { label: string })[] {
  const { t } = useTranslation()
  return DOCUMENT_TYPES.flatMap((type) =>
    filesOf(profile, type).map((file, index, all) => {
      const label = t(`verification.document.${type}`)
      return { ...file, label: all.length > 1 ? t('uploads.numbered', { label, number: index + 1 }) : label }
    }),
  )
}

/** Each row opens the viewer, which pages through them all. */
export function DocumentRows({ profile }: { profile: ProviderProfile }): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const documents = useNamedDocuments(profile)
  const [viewed, setViewed] = useState<number | null>(null)
  return (
    <View style={styles.rows}>
      {documents.map((file, index) => (
        <Row
          key={file.label}
          title={file.label}
          label={t('uploads.view', { label: file.label })}
          leading={
            <View style={styles.thumbnail}>
              {isPdf(file) ? (
                <Icon as={FileText} />
              ) : (
                <PrivateImage thumb url={file.url} label="" style={StyleSheet.absoluteFill} />
              )}
            </View>
          }
          onPress={() => setViewed(index)}
        />
      ))}
      <FileViewer files={documents} index={viewed} onClose={() => setViewed(null)} />
    </View>
  )
}

const useStyles = makeStyles((colors) => ({
  rows: { borderWidth: 1, borderBottomWidth: 0, borderColor: colors.rule },
  thumbnail: {
    width: 72,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius,
    backgroundColor: colors.sunken,
  },
}))
