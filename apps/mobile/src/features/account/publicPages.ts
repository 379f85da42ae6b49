import { currentLanguage, i18n } from '../../i18n'
import { openLink } from '../../platform/links/links'
import { showToast } from '../../platform/toast/toast'
import { serverUrl } from '../../session'

export type PublicPage = 'terms' | 'privacy' | 'contact' | 'delete-account'

/** Where nothing can open it, the address is shown instead. */
export async function visit(url: string): Promise<void> {
  if (!(await openLink(url))) showToast({ title: i18n.t('common.cannotOpen'), message: url })
}

export const openPublicPage = (page: PublicPage): Promise<void> =>
  visit(`${serverUrl}/${page}?lang=${currentLanguage()}`)
