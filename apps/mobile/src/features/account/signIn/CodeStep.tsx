import { hasCode } from '@cargo/client'
import { codeEntrySchema, formatPhone, SECOND } from '@cargo/domain'
import SquareTerminal from 'lucide-react-native/icons/square-terminal'
import { type ReactElement, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { BackHandler, Platform } from 'react-native'
import { useAction } from '../../../data'
import { useFormat } from '../../../i18n'
import { showToast } from '../../../platform/toast/toast'
import { api, signIn, useConfig } from '../../../session'
import { Banner, Button, FormField, Screen, useNow, useSchemaForm } from '../../../ui'
import { requestCode, type SentCode, showBeside } from './requestCode'
import { SuspendedScreen } from './SuspendedScreen'

interface CodeStepProps {
  sent: SentCode
  onResent(sent: SentCode): void
  onBack(): void
}

export function CodeStep({ sent: { phone, resendAt }, onResent, onBack }: CodeStepProps): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const config = useConfig()
  const wait = resendAt - useNow(SECOND)
  const form = useSchemaForm(codeEntrySchema, { defaultValues: { phone, code: '' }, reValidateMode: 'onSubmit' })
  const [isSuspended, setSuspended] = useState(false)
  function onError(error: unknown): boolean {
    setSuspended(hasCode(error, 'suspended'))
    return showBeside((message) => form.setError('code', { message }), error)
  }
  const verify = useAction(async (code: string) => signIn(await api.verifyCode({ body: { phone, code } })), { onError })
  const resend = useAction(
    async () => {
      onResent(await requestCode(phone))
      form.reset()
      showToast({ kind: 'done', title: t('signIn.resent') })
    },
    { onError },
  )
  const submit = form.handleSubmit(({ code }) => verify.run(code))

  // No navigator runs before sign-in, so Android's Back would close the app.
  useEffect(() => {
    if (Platform.OS !== 'android') return
    const handler = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack()
      return true
    })
    return () => handler.remove()
  }, [onBack])

  function onTyped(code: string): void {
    form.clearErrors()
    if (codeEntrySchema.safeParse({ phone, code }).success) void submit()
  }

  if (isSuspended) return <SuspendedScreen phone={phone} onBack={onBack} />
  return (
    <Screen
      title={t('signIn.codeTitle')}
      onBack={onBack}
      footer={<Button label={t('signIn.continue')} busy={verify.busy} disabled={verify.disabled} onPress={submit} />}
    >
      <FormField
        control={form.control}
        name="code"
        keypad="code"
        autoFocus
        label={t('signIn.code')}
        hint={t('signIn.sentTo', { phone: formatPhone(phone) })}
        style={{ fontSize: 34, letterSpacing: 8, textAlign: 'center' }}
        onChangeText={onTyped}
        onSubmitEditing={() => submit()}
      />
      {config?.codesInTerminal && <Banner icon={SquareTerminal} message={t('signIn.inTerminal')} />}
      <Button
        compact
        variant="secondary"
        label={wait > 0 ? t('signIn.resendIn', { time: format.stopwatch(wait) }) : t('signIn.resend')}
        busy={resend.busy}
        disabled={wait > 0 || resend.disabled}
        onPress={resend.run}
      />
    </Screen>
  )
}
