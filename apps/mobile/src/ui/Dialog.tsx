import X from 'lucide-react-native/icons/x'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, ScrollView, StyleSheet, View } from 'react-native'
import { i18n } from '../i18n'
import { createStore, useStore } from '../state/store'
import { Button, IconButton } from './Button'
import { useWindowInsets } from './Insets'
import { Overlay } from './Overlay'
import { Footer } from './Screen'
import { Column, Stack } from './Stack'
import { Text } from './Text'
import { makeStyles, radius, space, useIsWide } from './theme'

interface DialogProps {
  title: string
  /** The dialog has unsaved input, so closing it asks first. */
  unsaved?: boolean
  onClose(): void
  footer?: ReactNode
  children?: ReactNode
}

/** A question or a small form, within reach of the thumb. Render it only while it is open. */
export function Dialog({ title, unsaved, onClose, footer, children }: DialogProps): ReactElement {
  const styles = useStyles()
  const { t } = useTranslation()
  const { top, bottom } = useWindowInsets()
  const wide = useIsWide()
  async function close(): Promise<void> {
    if (!unsaved || (await confirmLeaving())) onClose()
  }
  return (
    <Overlay transparent title={title} onBack={close}>
      <View style={[styles.scrim, wide && styles.centred, { paddingTop: top + space.xl }]}>
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={close} />
        <Column style={[styles.panel, !footer && { paddingBottom: bottom }]}>
          <Stack row style={styles.head}>
            <Text variant="title" heading style={styles.title}>
              {title}
            </Text>
            <IconButton icon={X} label={t('common.close')} onPress={close} />
          </Stack>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
            {children}
          </ScrollView>
          {footer ? <Footer>{footer}</Footer> : null}
        </Column>
      </View>
    </Overlay>
  )
}

interface Question {
  title: string
  message?: string
  confirmLabel: string
  cancelLabel?: string
  danger?: boolean
}

const asked = createStore<(Question & { resolve(confirmed: boolean): void }) | null>(null)

/** Asks before something that cannot be undone. `Alert.alert` would do nothing on the web. */
export function confirm(question: Question): Promise<boolean> {
  asked.get()?.resolve(false)
  return new Promise((resolve) => asked.set({ ...question, resolve }))
}

const confirmLeaving = (): Promise<boolean> =>
  confirm({
    title: i18n.t('common.unsaved.title'),
    confirmLabel: i18n.t('common.unsaved.confirm'),
    cancelLabel: i18n.t('common.back'),
    danger: true,
  })

export function ConfirmHost(): ReactElement | null {
  const { t } = useTranslation()
  const question = useStore(asked)
  if (!question) return null
  const answer = (confirmed: boolean) => (): void => {
    asked.set(null)
    question.resolve(confirmed)
  }
  const footer = (
    <>
      <Button variant={question.danger ? 'danger' : 'primary'} label={question.confirmLabel} onPress={answer(true)} />
      <Button variant="quiet" label={question.cancelLabel ?? t('common.cancel')} onPress={answer(false)} />
    </>
  )
  return (
    <Dialog title={question.title} onClose={answer(false)} footer={footer}>
      {question.message ? <Text>{question.message}</Text> : null}
    </Dialog>
  )
}

const useStyles = makeStyles((colors) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  centred: { justifyContent: 'center', paddingBottom: space.xl },
  panel: {
    flexShrink: 1,
    backgroundColor: colors.surface,
    borderTopLeftRadius: radius,
    borderTopRightRadius: radius,
  },
  head: { paddingLeft: space.lg, paddingRight: space.xs, paddingVertical: space.sm },
  title: { flex: 1 },
  body: { gap: space.lg, paddingHorizontal: space.lg, paddingBottom: space.lg },
}))
