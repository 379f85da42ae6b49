import X from 'lucide-react-native/icons/x'
import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { i18n } from '../i18n'
import { createStore, useStore } from '../state/store'
import { Button, IconButton } from './Button'
import { Overlay } from './Overlay'
import { OverlayHost } from './OverlayHost'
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

/** In less room than this, as beside a keyboard, a pinned title and buttons would leave none for the field. */
const ROOM_TO_PIN = 320

/** One for each dialog that is open, from the bottom up. Each says whether its dialog closed. */
const closers = new Set<() => Promise<boolean>>()

/** Clears the way to another screen. It is false if the user chooses to stay with unsaved input. */
export async function closeDialogs(): Promise<boolean> {
  for (const close of [...closers].reverse()) {
    if (!(await close())) return false
  }
  return true
}

/** A question or a small form, within reach of the thumb. Render it only while it is open. */
export function Dialog({ unsaved, onClose, ...panel }: DialogProps): ReactElement {
  async function close(): Promise<boolean> {
    const mayClose = !unsaved || (await confirmLeaving())
    if (mayClose) onClose()
    return mayClose
  }
  const closeLatest = useEffectEvent(close)
  useEffect(() => {
    const closer = (): Promise<boolean> => closeLatest()
    closers.add(closer)
    return () => void closers.delete(closer)
  }, [])
  return (
    <Overlay title={panel.title} onBack={close}>
      <Panel {...panel} onClose={close} />
    </Overlay>
  )
}

function Panel({ title, onClose, footer, children }: Omit<DialogProps, 'unsaved'>): ReactElement {
  const styles = useStyles()
  const { t } = useTranslation()
  const { bottom } = useSafeAreaInsets()
  const wide = useIsWide()
  const [isPinned, setPinned] = useState(true)
  const head = (
    <Stack row style={styles.head}>
      <Text variant="title" heading style={styles.title}>
        {title}
      </Text>
      <IconButton icon={X} label={t('common.close')} onPress={onClose} />
    </Stack>
  )
  const foot = footer ? <Footer>{footer}</Footer> : null
  return (
    <View
      style={[styles.scrim, wide && styles.centred]}
      onLayout={({ nativeEvent }) => setPinned(nativeEvent.layout.height >= ROOM_TO_PIN)}
    >
      <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
      <Column style={[styles.panel, !footer && { paddingBottom: bottom }]}>
        {isPinned && head}
        <ScrollView keyboardShouldPersistTaps="handled">
          {!isPinned && head}
          <View style={styles.body}>{children}</View>
          {!isPinned && foot}
        </ScrollView>
        {isPinned && foot}
      </Column>
    </View>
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

function settle(confirmed: boolean): void {
  asked.get()?.resolve(confirmed)
  asked.set(null)
}

/** Asks before something that cannot be undone. `Alert.alert` would do nothing on the web. */
export function confirm(question: Question): Promise<boolean> {
  settle(false)
  return new Promise((resolve) => asked.set({ ...question, resolve }))
}

const confirmLeaving = (): Promise<boolean> =>
  confirm({
    title: i18n.t('common.unsaved.title'),
    confirmLabel: i18n.t('common.unsaved.confirm'),
    cancelLabel: i18n.t('common.back'),
    danger: true,
  })

function OpenQuestion(): ReactElement | null {
  const { t } = useTranslation()
  const question = useStore(asked)
  // A question must not wait for the next person who signs in.
  useEffect(() => () => settle(false), [])
  if (!question) return null
  const answer = (confirmed: boolean) => (): void => settle(confirmed)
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

/** Lets its children open dialogs and other overlays, and shows the questions of `confirm`. */
export function DialogHost({ children }: { children: ReactNode }): ReactElement {
  return (
    <OverlayHost>
      {children}
      <OpenQuestion />
    </OverlayHost>
  )
}

const useStyles = makeStyles((colors) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', paddingTop: space.xl, backgroundColor: colors.scrim },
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
