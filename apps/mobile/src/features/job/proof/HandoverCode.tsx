import { isCodeSpent, LIMITS, type Order } from '@cargo/domain'
import KeyRound from 'lucide-react-native/icons/key-round'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useAction } from '../../../data'
import { api } from '../../../session'
import { Banner, Button, confirm, Plate, Text } from '../../../ui'
import { putOrder } from '../orders'

/** The client's side of the hand-over code: asking for one, reading it, replacing it, doing without. */
export function HandoverCode({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation()
  const { handoverCode, codeTriesLeft } = order
  const set = useAction(async (wantsCode: boolean) => {
    const question = {
      title: t('proof.code.dropping.title'),
      message: t('proof.code.dropping.message'),
      confirmLabel: t('proof.code.dropping.confirm'),
      cancelLabel: t('common.back'),
    }
    if (!wantsCode && !(await confirm(question))) return
    putOrder(await api.setHandoverCode({ params: { id: order.id }, body: { wantsCode } }))
  })
  const button = { compact: true, disabled: set.disabled || set.busy }
  const ask = (label: string): ReactElement => (
    <Button {...button} variant="secondary" icon={KeyRound} label={label} onPress={() => set.run(true)} />
  )
  if (!handoverCode) return ask(t('proof.code.ask'))
  return (
    <Plate gap="sm" role="group" aria-label={t('proof.code.title')}>
      <Text variant="label" color="inkMuted" heading>
        {t('proof.code.title')}
      </Text>
      {isCodeSpent(order) ? (
        <>
          <Banner tone="stop" message={t('proof.code.spent')} />
          {ask(t('proof.code.replace'))}
        </>
      ) : (
        <>
          <Text variant="display" selectable style={{ letterSpacing: 8 }}>
            {handoverCode}
          </Text>
          <Text variant="caption">{t('proof.code.hint')}</Text>
          {codeTriesLeft < LIMITS.handoverTries && (
            <Text variant="caption" color="stop">
              {t('proof.code.triesLeft', { count: codeTriesLeft })}
            </Text>
          )}
        </>
      )}
      <Button {...button} variant="quiet" label={t('proof.code.drop')} onPress={() => set.run(false)} />
    </Plate>
  )
}
