import { currentLanguage, i18n } from '../../i18n'
import { openLink } from '../../platform/links/links'
import { showToast } from '../../platform/toast/toast'
import { serverUrl, useConfig } from '../../session'

export type PublicPage = 'terms' | 'privacy' | 'contact' | 'delete-account'

/** Where nothing can open it, the address is shown instead. */
export async function visit(url: string): Promise<void> {
  if (!(await openLink(url))) showToast({ title: i18n.t('common.cannotOpen'), message: url })
}

/** False only once the server has said that its contact page is empty. */
export const useHasContact = (): boolean => useConfig()?.hasContact !== false

export const openPublicPage = (page: PublicPage): Promise<void> =>
  visit(`${serverUrl}/${page}?lang=${currentLanguage()}`)
