import WifiOff from 'lucide-react-native/icons/wifi-off'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Icon } from './Icon'
import { CoveredEdges } from './Insets'
import { Stack } from './Stack'
import { Text } from './Text'
import { PinnedText } from './textScale'
import { makeStyles, space } from './theme'

/** Puts a dark ground under the status bar, and the offline banner above every screen. */
export function OfflineFrame({ online, children }: { online: boolean; children: ReactNode }): ReactElement {
  const styles = useStyles()
  const { t } = useTranslation()
  const { top, left, right } = useSafeAreaInsets()
  return (
    <Stack grow style={[styles.frame, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      {!online && (
        <Stack row gap="sm" pad="sm" role="alert" aria-live="polite" style={styles.banner}>
          <Icon as={WifiOff} size={18} color="surface" />
          <PinnedText>
            <Text variant="caption" color="surface" style={styles.text}>
              {t('common.offline')}
            </Text>
          </PinnedText>
        </Stack>
      )}
      <CoveredEdges top>{children}</CoveredEdges>
    </Stack>
  )
}

const useStyles = makeStyles((colors) => ({
  frame: { backgroundColor: colors.bar },
  banner: { justifyContent: 'center', paddingHorizontal: space.lg, backgroundColor: colors.stop },
  text: { flexShrink: 1, fontWeight: '600' },
}))
