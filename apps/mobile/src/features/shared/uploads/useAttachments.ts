import { useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { isOnline } from '../../../data'
import { confirm } from '../../../ui'
import { discardUnused, finishUploads, sentUrl } from './attachments'

export interface Attachments {
  isWaiting: boolean
  /** Waits for the uploads under way. False if the form closed or the signal went meanwhile, and for a second tap. */
  finish(): Promise<boolean>
  /** True if the server has every file, or the user agrees to go on without those that failed. */
  confirmComplete(): Promise<boolean>
}

let openForms = 0

/** For a form that holds files. `urls` reads its values, which the user may change while it waits. */
export function useAttachments(urls: () => string[]): Attachments {
  const { t } = useTranslation()
  const [isWaiting, setWaiting] = useState(false)
  const state = useRef<'open' | 'waiting' | 'closed'>('open')

  useEffect(() => {
    state.current = 'open'
    openForms++
    return () => {
      state.current = 'closed'
      // An open form may hold files that are in no draft.
      if (--openForms === 0) discardUnused()
    }
  }, [])

  function stopWaiting(): boolean {
    if (state.current === 'closed') return false
    state.current = 'open'
    setWaiting(false)
    return isOnline()
  }

  return {
    isWaiting,
    async finish() {
      if (state.current !== 'open') return false
      if (urls().every(sentUrl)) return true
      state.current = 'waiting'
      setWaiting(true)
      return finishUploads(urls).then(stopWaiting)
    },
    async confirmComplete() {
      const count = urls().filter((url) => !sentUrl(url)).length
      if (count === 0) return true
      return confirm({
        title: t('uploads.without.title', { failed: count, total: urls().length }),
        confirmLabel: t('uploads.without.confirm'),
        cancelLabel: t('common.back'),
        danger: true,
      })
    },
  }
}
