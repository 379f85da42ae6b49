import { useEffect, useEffectEvent, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { isOnline } from '../../../data'
import { confirm } from '../../../ui'
import { discardUnused, finishUploads, keyOf, sentUrl, takeSentUrl } from './attachments'

interface FormFiles {
  /** Reads the form's files, which the user may change during the wait. */
  urls(): string[]
  /** Puts the server's addresses in the form. `sent` gives null for a file to leave out. */
  replace(sent: (url: string) => string | null): void
  /** Whether the form could go without these. By default it can. */
  canLeaveOut?(failed: string[]): boolean
}

export interface Attachments {
  isWaiting: boolean
  /** Call it before sending. It waits for the uploads, and asks before leaving one out. False means "do not send". */
  settle(): Promise<boolean>
}

/** An open form may hold files that are in no draft. */
const openForms = new Set<() => string[]>()

/** For a form that holds files. */
export function useAttachments({ urls, replace, canLeaveOut = () => true }: FormFiles): Attachments {
  const { t } = useTranslation()
  const [isWaiting, setWaiting] = useState(false)
  /** A second tap, or closing the form, calls off the wait before it. */
  const turn = useRef(0)

  const readUrls = useEffectEvent(urls)
  useEffect(() => {
    const held = (): string[] => readUrls()
    openForms.add(held)
    return () => {
      turn.current++
      openForms.delete(held)
      discardUnused([...openForms].flatMap((read) => read()))
    }
  }, [])

  const agreesToLeaveOut = (failed: string[]): Promise<boolean> =>
    confirm({
      title: t('uploads.without.title', { failed: failed.length, total: urls().length }),
      confirmLabel: t('uploads.without.confirm'),
      cancelLabel: t('common.back'),
      danger: true,
    })

  async function settle(): Promise<boolean> {
    if (!urls().some(keyOf)) return true
    const mine = ++turn.current
    setWaiting(true)
    await finishUploads(urls)
    setWaiting(false)
    if (mine !== turn.current || !isOnline()) return false
    const failed = urls().filter((url) => !sentUrl(url))
    if (failed.length > 0 && !(canLeaveOut(failed) && (await agreesToLeaveOut(failed)))) return false
    replace(takeSentUrl)
    return true
  }

  return { isWaiting, settle }
}
