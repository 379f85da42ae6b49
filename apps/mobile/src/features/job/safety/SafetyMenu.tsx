import Ban from 'lucide-react-native/icons/ban'
import Flag from 'lucide-react-native/icons/flag'
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning'
import UserRound from 'lucide-react-native/icons/user-round'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { navigationRef } from '../../../navigation/routes'
import { Icon, Row, Rule, Stack, space } from '../../../ui'
import type { Reportable, SafetyTarget } from './target'
import { useUnblock } from './useBlocks'

interface SafetyMenuProps {
  target: SafetyTarget
  isBlocked: boolean
  onReport(about: Reportable): void
  onBlock(): void
  onClose(): void
}

export function SafetyMenu({ target, isBlocked, onReport, onBlock, onClose }: SafetyMenuProps): ReactElement {
  const { t } = useTranslation()
  const unblock = useUnblock()
  const { userId, orderId, content, chatOrderId } = target

  function openChat(orderId: string): void {
    onClose()
    navigationRef.navigate('Chat', { orderId })
  }

  return (
    <Stack style={{ marginHorizontal: -space.lg }}>
      <Rule />
      {content && (
        <Row
          title={t(`safety.report.action.${content.subject}`)}
          leading={<Icon as={Flag} />}
          onPress={() => onReport(content)}
        />
      )}
      {userId !== null && (
        <>
          <Row
            title={t('safety.report.action.user')}
            leading={<Icon as={content ? UserRound : Flag} />}
            onPress={() => onReport({ subject: 'user', subjectId: userId, orderId })}
          />
          {chatOrderId && (
            <Row
              title={t('safety.report.findMessage')}
              subtitle={t('safety.report.findMessageHint')}
              leading={<Icon as={MessageSquareWarning} />}
              onPress={() => openChat(chatOrderId)}
            />
          )}
          {isBlocked ? (
            <Row
              title={t('safety.unblock.action')}
              leading={<Icon as={Ban} />}
              trailing={null}
              disabled={unblock.disabled || unblock.busy}
              onPress={async () => (await unblock.run(userId)) && onClose()}
            />
          ) : (
            <Row
              title={t('safety.block.action')}
              color="stop"
              leading={<Icon as={Ban} color="stop" />}
              onPress={onBlock}
            />
          )}
        </>
      )}
    </Stack>
  )
}
