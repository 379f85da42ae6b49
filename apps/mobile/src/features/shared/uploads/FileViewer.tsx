import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { IconButton, ModalScreen, Stack } from '../../../ui'
import { FileView } from './FileView'
import type { ShownFile } from './shownFile'

interface Props {
  files: ShownFile[]
  /** The file to open on; null keeps the viewer closed. */
  index: number | null
  onClose(): void
}

/** Photos and PDFs over the whole screen. */
export const FileViewer = ({ index, ...rest }: Props): ReactNode =>
  index !== null && <OpenViewer {...rest} index={index} />

function OpenViewer({ files, index, onClose }: Props & { index: number }): ReactNode {
  const { t } = useTranslation()
  const { bottom } = useSafeAreaInsets()
  const [shown, setShown] = useState(index)
  const total = files.length
  const file = files[shown % total]
  if (!file) return null

  const paging = total > 1 && (
    <>
      <IconButton
        variant="bar"
        icon={ChevronLeft}
        label={t('uploads.viewer.previous')}
        onPress={() => setShown((shown + total - 1) % total)}
      />
      <IconButton
        variant="bar"
        icon={ChevronRight}
        label={t('uploads.viewer.next')}
        onPress={() => setShown((shown + 1) % total)}
      />
    </>
  )
  return (
    <ModalScreen
      wide
      scroll={false}
      title={file.label ?? t('uploads.photo')}
      subtitle={total > 1 ? t('uploads.viewer.position', { number: (shown % total) + 1, total }) : undefined}
      actions={paging}
      onClose={onClose}
    >
      <Stack grow style={{ paddingBottom: bottom }}>
        <FileView file={file} />
      </Stack>
    </ModalScreen>
  )
}
