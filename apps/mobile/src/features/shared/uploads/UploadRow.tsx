import RotateCw from 'lucide-react-native/icons/rotate-cw'
import X from 'lucide-react-native/icons/x'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, View } from 'react-native'
import { FieldError, IconButton, makeStyles, radius, Stack, space, Text, useTheme } from '../../../ui'
import { type PendingUpload, UPLOAD_STEPS } from './UploadQueue'

interface Props {
  upload: PendingUpload
  onRetry(): void
  onDiscard(): void
}

/** A file that is not attached yet. Progress goes by steps, since `fetch` does not count the bytes that it sends. */
export function UploadRow({ upload: { step, failure }, onRetry, onDiscard }: Props): ReactElement {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const styles = useStyles()
  const percent = Math.round((100 * UPLOAD_STEPS.indexOf(step)) / UPLOAD_STEPS.length)
  return (
    <View style={[styles.row, failure && styles.failed]}>
      {!failure && <ActivityIndicator color={colors.ink} aria-hidden />}
      <Stack grow gap="xs">
        {failure ? (
          <FieldError message={failure.message} />
        ) : (
          <>
            <Text variant="caption">{t(`uploads.step.${step}`)}</Text>
            <View
              accessible
              role="progressbar"
              aria-label={t('uploads.progress')}
              aria-valuenow={percent}
              style={styles.track}
            >
              <View style={[styles.done, { width: `${percent}%` }]} />
            </View>
          </>
        )}
      </Stack>
      {failure?.canRetry && <IconButton icon={RotateCw} label={t('uploads.retry')} onPress={onRetry} />}
      {(failure || step !== 'saving') && <IconButton icon={X} label={t('uploads.discard')} onPress={onDiscard} />}
    </View>
  )
}

const useStyles = makeStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 56,
    paddingLeft: space.md,
    paddingRight: space.xs,
    paddingVertical: space.xs,
    borderRadius: radius,
    borderWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.surface,
  },
  failed: { borderColor: colors.stop },
  track: { height: 6, backgroundColor: colors.sunken },
  done: { height: 6, backgroundColor: colors.ink },
}))
