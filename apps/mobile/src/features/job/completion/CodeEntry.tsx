import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner, FormField, Text } from '../../../ui'
import type { CodeForm } from './useCodeForm'

interface CodeEntryProps {
  form: CodeForm
  triesLeft: number
  autoFocus: boolean
  onSubmit(): void
}

export function CodeEntry({ form, triesLeft, autoFocus, onSubmit }: CodeEntryProps): ReactElement {
  const { t } = useTranslation()
  if (triesLeft === 0) return <Banner tone="stop" message={t('problem.handover_locked')} />
  return (
    <>
      <Text>{t('proof.entry.intro')}</Text>
      <FormField
        autoFocus={autoFocus}
        selectTextOnFocus
        control={form.control}
        name="code"
        keypad="number"
        label={t('proof.entry.field')}
        returnKeyType="send"
        onSubmitEditing={onSubmit}
      />
      <Text variant="strong" aria-live="polite">
        {t('proof.code.triesLeft', { count: triesLeft })}
      </Text>
    </>
  )
}
