import { NetworkError } from '@cargo/client'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, View } from 'react-native'
import { errorMessage } from '../i18n'
import { type Action, Button } from './Button'
import { Icon, type IconShape } from './Icon'
import { Text } from './Text'
import { makeStyles, radius, space, useTheme } from './theme'

interface EmptyStateProps {
  icon?: IconShape
  /** A drawing in place of the icon. */
  art?: ReactNode
  title: string
  message?: string
  action?: Action
  children?: ReactNode
}

export function EmptyState({ icon, art, title, message, action, children }: EmptyStateProps): ReactElement {
  const styles = useStyles()
  return (
    <View style={styles.state}>
      {art}
      {icon && (
        <View style={styles.sign}>
          <Icon as={icon} size={32} />
        </View>
      )}
      <Text variant="title" heading center>
        {title}
      </Text>
      {message ? (
        <Text color="inkMuted" center style={styles.message}>
          {message}
        </Text>
      ) : null}
      {action && <Button compact variant="secondary" style={styles.action} {...action} />}
      {children}
    </View>
  )
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry?(): void }): ReactElement {
  const { t } = useTranslation()
  const unreachable = error instanceof NetworkError
  return (
    <EmptyState
      icon={unreachable ? WifiOff : TriangleAlert}
      title={t(unreachable ? 'common.noConnection' : 'common.notLoaded')}
      message={errorMessage(error)}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
    />
  )
}

export function LoadingState(): ReactElement {
  const { t } = useTranslation()
  const { colors } = useTheme()
  return (
    <View style={useStyles().state}>
      <ActivityIndicator size="large" color={colors.ink} aria-label={t('common.loading')} />
    </View>
  )
}

const useStyles = makeStyles((colors) => ({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.md, padding: space.xl },
  sign: { padding: space.lg, borderRadius: radius, borderWidth: 2, borderColor: colors.ink },
  message: { maxWidth: 340 },
  action: { minWidth: 180, marginTop: space.xs },
}))
