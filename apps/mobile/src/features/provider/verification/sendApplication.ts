import { hasCode } from '@cargo/client'
import { type ApplicationForm, LOSSES, type ProviderProfile } from '@cargo/domain'
import { i18n } from '../../../i18n'
import { api } from '../../../session'
import { confirm } from '../../../ui'

/** Asks first if the server says that it would cost the approval or any offers. Null if the provider declines. */
export async function sendApplication(body: ApplicationForm, knowsApproval: boolean): Promise<ProviderProfile | null> {
  try {
    return await api.saveApplication({ body })
  } catch (error) {
    if (!hasCode(error, 'needs_consent')) throw error
    const givesUp = LOSSES.filter((loss) => error.errors.some(({ field }) => field === loss))
    const needsReview = givesUp.includes('approval')
    const reviewTitle = knowsApproval ? 'verification.review.title' : 'verification.review.justApproved'
    const agrees = await confirm({
      title: i18n.t(needsReview ? reviewTitle : 'verification.withdrawsOffers'),
      message: error.errors.map(({ message }) => message).join(' '),
      confirmLabel: i18n.t(needsReview ? 'verification.send' : 'verification.saveChanges'),
    })
    return agrees ? sendApplication({ ...body, givesUp }, true) : null
  }
}
