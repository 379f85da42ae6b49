import Camera from 'lucide-react-native/icons/camera'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useOnline } from '../../../data'
import { useStore } from '../../../state/store'
import { Dialog, Icon, makeStyles, space, TARGET, Tappable, Text } from '../../../ui'
import { PinnedText } from '../../../ui/textScale'
import { ProofStrip } from './ProofStrip'
import { proofOutbox } from './proofOutbox'

/** A bar above every screen while proof photos are held up, since their job may be out of sight or over. */
export function UnsentProof(): ReactNode {
  const { t } = useTranslation()
  const styles = useStyles()
  const isOnline = useOnline()
  const unsent = useStore(proofOutbox.entries)
  const [isOpen, setOpen] = useState(false)
  if (unsent.length === 0) {
    if (isOpen) setOpen(false)
    return null
  }
  const title = t('uploads.unsent.title', { total: unsent.length })
  const isHeldUp = !isOnline || unsent.some(({ refusal, setback }) => refusal || setback)
  return (
    <>
      {isHeldUp && (
        <Tappable label={title} onPress={() => setOpen(true)} style={styles.bar}>
          <Icon as={Camera} size={20} />
          <PinnedText>
            <Text variant="strong" style={styles.title}>
              {title}
            </Text>
          </PinnedText>
          <Icon as={ChevronRight} size={20} />
        </Tappable>
      )}
      {isOpen && (
        <Dialog title={title} onClose={() => setOpen(false)}>
          {!unsent.some(({ refusal }) => refusal) && <Text>{t('uploads.unsent.message')}</Text>}
          <ProofStrip unsent={unsent} />
        </Dialog>
      )}
    </>
  )
}

const useStyles = makeStyles((colors) => ({
  bar: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    backgroundColor: colors.noticeSoft,
  },
  title: { flex: 1 },
}))
