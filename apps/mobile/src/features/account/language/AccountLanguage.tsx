import { SECOND } from '@cargo/domain'
import { useEffect } from 'react'
import { useOnline } from '../../../data'
import { useLanguage } from '../../../i18n'
import { getUser, updateUser } from '../../../session'

const RETRY_MS = 15 * SECOND

/**
 * Gives the server this device's language, in which it words pushes. A change made without signal goes up later.
 * It ignores changes to the account, or two devices would keep overwriting each other's language.
 */
export function AccountLanguage(): null {
  const language = useLanguage()
  const isOnline = useOnline()
  useEffect(() => {
    if (!isOnline || getUser()?.language === language) return
    const retries = setInterval(send, RETRY_MS)
    const stop = (): void => clearInterval(retries)
    function send(): void {
      updateUser({ language }).then(stop, () => {})
    }
    send()
    return stop
  }, [language, isOnline])
  return null
}
