import { type ComponentProps, type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useAction } from '../../../data'
import { showToast } from '../../../platform/toast/toast'
import { api } from '../../../session'
import { useStore } from '../../../state/store'
import { Banner, Button, Dialog, Text } from '../../../ui'
import { ReportFields } from './ReportFields'
import { SafetyMenu } from './SafetyMenu'
import { openTarget, type Reportable, type SafetyTarget } from './target'
import { useHasBlocked } from './useBlocks'
import { useReportForm } from './useReportForm'

type Step = 'menu' | 'report' | 'sent' | 'block'
type StepPage = Omit<ComponentProps<typeof Dialog>, 'onClose'>

const close = (): void => openTarget.set(null)

function Steps({ target }: { target: SafetyTarget }): ReactElement {
  const { t } = useTranslation()
  const [step, setStep] = useState<Step>('menu')
  const isBlocked = useHasBlocked(target.userId)
  const report = useReportForm(() => setStep('sent'))
  const canBlock = target.userId !== null && !isBlocked
  const block = useAction(async (userId: string) => {
    await api.blockUser({ body: { userId } })
    close()
    showToast({ kind: 'done', title: t('safety.block.done') })
  })
  const askToBlock = (): void => setStep('block')

  function startReport(about: Reportable): void {
    report.start(about)
    setStep('report')
  }

  const pages: Record<Step, () => StepPage> = {
    menu: () => ({
      title: target.name,
      children: (
        <SafetyMenu target={target} isBlocked={isBlocked} onReport={startReport} onBlock={askToBlock} onClose={close} />
      ),
    }),
    report: () => ({
      title: t(`safety.report.action.${report.subject}`),
      children: <ReportFields form={report.form} subject={report.subject} />,
      footer: (
        <Button label={t('safety.report.send')} busy={report.busy} disabled={report.disabled} onPress={report.submit} />
      ),
    }),
    sent: () => ({
      title: t('safety.report.sent'),
      children: (
        <>
          <Banner tone="go" message={t('safety.report.sentMessage')} />
          {canBlock && <Text>{t('safety.report.blockToo')}</Text>}
        </>
      ),
      footer: (
        <>
          {canBlock && <Button compact variant="danger" label={t('safety.block.action')} onPress={askToBlock} />}
          <Button label={t('common.done')} onPress={close} />
        </>
      ),
    }),
    block: () => ({
      title: t('safety.block.title'),
      children: (
        <>
          <Text variant="strong">{target.name}</Text>
          <Text>{t('safety.block.noMatch')}</Text>
          <Text>{t('safety.block.chat')}</Text>
          <Text color="inkMuted">{t('safety.block.undo')}</Text>
        </>
      ),
      footer: (
        <>
          <Button
            variant="danger"
            label={t('safety.block.confirm')}
            busy={block.busy}
            disabled={block.disabled}
            onPress={() => target.userId && block.run(target.userId)}
          />
          <Button variant="quiet" label={t('common.cancel')} onPress={close} />
        </>
      ),
    }),
  }
  return <Dialog {...pages[step]()} onClose={close} />
}

export function SafetyDialog(): ReactElement | null {
  const target = useStore(openTarget)
  return target && <Steps key={target.userId} target={target} />
}
