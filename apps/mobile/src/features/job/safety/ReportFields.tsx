import type { ReportSubject } from '@cargo/domain'
import type { ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Chip, DraftNotice, FormField, Stack } from '../../../ui'
import type { en } from './text/en'
import type { Reporting } from './useReportForm'

const USUAL_REASONS: Record<ReportSubject, (keyof typeof en.reasons)[]> = {
  user: ['abuse', 'fraud', 'noShow', 'unsafe', 'profile'],
  order: ['illegal', 'fake', 'offensive', 'spam'],
  message: ['abuse', 'fraud', 'offensive', 'spam'],
  review: ['untrue', 'abuse', 'personal'],
  question: ['abuse', 'fraud', 'personal', 'spam'],
}

/** The report's text is the chosen preset reason, followed by anything typed. */
export function ReportFields({ form, subject }: Pick<Reporting, 'form' | 'subject'>): ReactElement {
  const { t } = useTranslation()
  const typed = useWatch({ control: form.control, name: 'reason' })
  const labels = USUAL_REASONS[subject].map((key) => t(`safety.reasons.${key}`))
  const chosen = labels.find((label) => typed.startsWith(`${label}.`))
  const ownWords = (chosen ? typed.slice(chosen.length + 1) : typed).trimStart()
  return (
    <>
      <DraftNotice key={form.draft.fieldsKey} draft={form.draft} />
      <Stack row wrap gap="sm" role="radiogroup" aria-label={t('moderation.report.reason')}>
        {labels.map((label) => (
          <Chip
            key={label}
            grow
            label={label}
            selected={label === chosen}
            onPress={() => form.setValue('reason', `${label}. ${ownWords}`, { shouldValidate: true })}
          />
        ))}
      </Stack>
      <FormField
        multiline
        control={form.control}
        name="reason"
        label={t('safety.report.field')}
        hint={t('safety.report.hint')}
      />
    </>
  )
}
