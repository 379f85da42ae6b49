import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from './signs'
import { raiseTapShield } from './TapShield'
import type { Draft } from './useDraftForm'

interface DraftNoticeProps {
  draft: Draft
  /** Shows it for changes of this visit too, on a page that has no button to send them. */
  always?: boolean
  /** In place of "not sent", where that is not certain. */
  title?: string
}

/** Says that a form opened with changes that were never sent. It does not appear while the person types. */
export function DraftNotice({ draft, always, title }: DraftNoticeProps): ReactElement | null {
  const { t } = useTranslation()
  const [isRestored, setRestored] = useState(draft.hasChanges)
  if (isRestored && !draft.hasChanges) setRestored(false)
  if (!draft.hasChanges || !(isRestored || always || draft.isOutdated)) return null

  function discard(): void {
    // The fields move up to where this button was.
    raiseTapShield()
    draft.discard()
  }
  return (
    <Banner
      title={title ?? t('common.draft.title')}
      message={draft.isOutdated ? t('common.draft.outdated') : undefined}
      action={{ label: t('common.draft.discard'), onPress: discard }}
    />
  )
}
