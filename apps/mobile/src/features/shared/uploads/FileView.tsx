import FileText from 'lucide-react-native/icons/file-text'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { files } from '../../../platform/files/files'
import { InlinePdf } from '../../../platform/files/InlinePdf'
import { showToast } from '../../../platform/toast/toast'
import { EmptyState, ErrorState, LoadingState, makeStyles } from '../../../ui'
import { isPdf, type ShownFile } from './shownFile'
import { useFileSource } from './useFileSource'
import { ZoomablePhoto } from './ZoomablePhoto'

/** One photo or PDF, filling its parent. */
export function FileView({ file }: { file: ShownFile }): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const { source, error, retry } = useFileSource(file.url, { isPdf: isPdf(file) })

  function content(): ReactElement {
    if (error !== undefined) return <ErrorState error={error} onRetry={retry} />
    if (!source) return <LoadingState />
    if (!isPdf(file)) return <ZoomablePhoto key={file.url} source={source} label={file.label ?? t('uploads.photo')} />
    const open = (): void =>
      void files.openPdf(source.uri).catch(() => showToast({ title: t('uploads.viewer.noReader'), kind: 'error' }))
    const title = t('uploads.viewer.pdf')
    const link = (
      <EmptyState icon={FileText} title={title} action={{ label: t('uploads.viewer.openPdf'), onPress: open }} />
    )
    return <InlinePdf key={file.url} uri={source.uri} label={file.label ?? title} fallback={link} />
  }

  return <View style={styles.view}>{content()}</View>
}

const useStyles = makeStyles((colors) => ({
  view: { flex: 1, justifyContent: 'center', backgroundColor: colors.sunken },
}))
