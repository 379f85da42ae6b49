import { isHeld, messageFormSchema, type Order, SECOND } from '@cargo/domain'
import SendHorizontal from 'lucide-react-native/icons/send-horizontal'
import { type ReactElement, useRef } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Platform, ScrollView } from 'react-native'
import { drafts } from '../../../data'
import { Chip, FormField, IconButton, Stack, space, useSchemaForm } from '../../../ui'
import { enqueue } from './outbox'

/** Ready-made replies, which take one tap in a glove. */
const QUICK_MESSAGES = {
  client: ['whereAreYou', 'comingOut', 'callMe'],
  provider: ['onMyWay', 'arrived', 'late'],
} as const

const DOUBLE_TAP_MS = 2 * SECOND

export function Composer({ order, onSend }: { order: Order; onSend(): void }): ReactElement {
  const { t } = useTranslation()
  const draftName = `chat/typing/${order.id}`
  const form = useSchemaForm(messageFormSchema, { defaultValues: { text: drafts.read<string>(draftName) ?? '' } })
  const isEmpty = useWatch({ control: form.control, name: 'text' }).trim() === ''
  const lastQuick = useRef({ text: '', at: 0 })

  function sendQuick(text: string): void {
    const last = lastQuick.current
    if (last.text === text && Date.now() - last.at < DOUBLE_TAP_MS) return
    lastQuick.current = { text, at: Date.now() }
    enqueue(order.id, text)
    onSend()
  }

  // Checked here without awaiting the form, so that a double tap finds the field already empty.
  function send(): void {
    const typed = form.getValues()
    const { data } = messageFormSchema.safeParse(typed)
    if (data) {
      enqueue(order.id, data.text)
      drafts.remove(draftName)
      form.reset({ text: '' })
      onSend()
    } else if (typed.text.trim()) {
      void form.trigger()
    }
  }

  return (
    <>
      {isEmpty && isHeld(order.status) && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={{ marginHorizontal: -space.lg }}
          contentContainerStyle={{ gap: space.sm, paddingHorizontal: space.lg }}
        >
          {QUICK_MESSAGES[order.viewer === 'client' ? 'client' : 'provider'].map((key) => {
            const text = t(`chat.quick.${key}`)
            return <Chip key={key} label={text} onPress={() => sendQuick(text)} />
          })}
        </ScrollView>
      )}
      <Stack row gap="sm">
        <Stack grow>
          <FormField
            control={form.control}
            name="text"
            hideLabel
            label={t('chat.message')}
            placeholder={t('chat.message')}
            // A browser's text area cannot grow with its text, and there Enter should send.
            multiline={Platform.OS !== 'web'}
            blurOnSubmit={false}
            enterKeyHint={Platform.OS === 'web' ? 'send' : undefined}
            style={{ minHeight: 48, maxHeight: 132 }}
            onChangeText={(text) => {
              form.clearErrors()
              drafts.write(draftName, text)
            }}
            onSubmitEditing={send}
          />
        </Stack>
        <IconButton icon={SendHorizontal} variant="primary" label={t('chat.send')} disabled={isEmpty} onPress={send} />
      </Stack>
    </>
  )
}
