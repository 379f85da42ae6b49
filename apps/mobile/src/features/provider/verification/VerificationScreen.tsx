import { DOCUMENT_TYPES, type ProviderProfile } from '@cargo/domain'
import { type ReactElement, useEffect, useRef } from 'react'
import { useFormState } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import type { ScrollView, ViewStyle } from 'react-native'
import type { ScreenProps } from '../../../navigation/routes'
import { Banner, Button, DraftNotice, ErrorState, FieldError, Header, LoadingState, Screen, Stack } from '../../../ui'
import { useHeldJobs } from '../useHeldJobs'
import { useProviderProfile } from '../useProviderProfile'
import type { Step } from './application'
import { ApprovedDocuments, DocumentsStep } from './DocumentsStep'
import { FailedDocuments } from './FailedDocuments'
import { OtherChanges } from './OtherChanges'
import { StatusNotice } from './StatusNotice'
import { StepTabs } from './StepTabs'
import { TermsStep } from './TermsStep'
import { useApplicationForm } from './useApplicationForm'
import { useBackStep } from './useBackStep'
import { useReviewCause } from './useReviewCause'
import { VehicleStep } from './VehicleStep'

interface VerificationProps {
  profile: ProviderProfile | null
  back?: boolean
  firstStep?: Step
  onSent(profile: ProviderProfile): void
}

export function Verification({ profile, back, firstStep, onSent }: VerificationProps): ReactElement {
  const { t } = useTranslation()
  const { form, step, currency, sending, isUploading, goTo, next, send } = useApplicationForm(
    profile,
    onSent,
    firstStep,
  )
  const { draft } = form
  useBackStep(step, goTo)
  const scrollRef = useRef<ScrollView>(null)
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false })
  }, [step])

  const status = profile?.status ?? 'draft'
  const wasSent = status !== 'draft'
  const reviewCause = useReviewCause(form, profile)
  const isSmallEdit = status === 'approved' && !reviewCause
  const canSend = isSmallEdit || step === 'documents'
  const sendLabel = t(status === 'rejected' || status === 'pending' ? 'verification.sendAgain' : 'verification.send')
  const showsStatus = status === 'rejected' || step === 'vehicle'
  const hasNothingNew = !draft.hasChanges && (status === 'approved' || status === 'pending')

  const isRefused = useHeldJobs().length > 0 && reviewCause !== null
  const { errors } = useFormState({ control: form.control })
  const missing = DOCUMENT_TYPES.filter((type) => errors[type]).map((type) => t(`verification.document.${type}`))

  const warning = isRefused ? (
    <Banner tone="stop" message={t('problem.holds_job')} />
  ) : (
    reviewCause && <Banner title={t('verification.review.title')} message={t(`verification.review.${reviewCause}`)} />
  )
  const footer = (
    <>
      {step === 'documents' && missing.length > 0 && (
        <FieldError message={t('verification.missing', { documents: missing.join(', ') })} />
      )}
      {profile && wasSent && canSend && <OtherChanges form={form} profile={profile} step={step} />}
      <FailedDocuments form={form} />
      {canSend ? (
        <Button
          label={isUploading ? t('uploads.finishing') : isSmallEdit ? t('verification.saveChanges') : sendLabel}
          busy={sending.busy || isUploading}
          disabled={sending.disabled || hasNothingNew || isRefused}
          onPress={send}
        />
      ) : (
        <Button label={t('verification.next')} onPress={next} />
      )}
    </>
  )
  // Hidden steps stay mounted, so that a file which is still being picked finds its field.
  const only = (shown: Step): ViewStyle => ({ display: step === shown ? 'flex' : 'none' })

  return (
    <Stack grow>
      <Header title={t(status === 'approved' ? 'verification.editTitle' : 'verification.title')} back={back} />
      <StepTabs step={step} onChange={goTo} />
      <Screen scrollRef={scrollRef} footer={footer}>
        {wasSent && <DraftNotice draft={draft} always={reviewCause === 'documents'} />}
        {showsStatus && <StatusNotice profile={profile} />}
        {step === 'documents' && warning}
        <Stack gap="lg" style={only('vehicle')}>
          <VehicleStep key={draft.fieldsKey} form={form} warning={step === 'vehicle' && warning} />
        </Stack>
        <Stack gap="lg" style={only('terms')}>
          <TermsStep form={form} currency={currency} />
        </Stack>
        <Stack gap="lg" style={only('documents')}>
          {profile && isSmallEdit ? (
            <ApprovedDocuments profile={profile} />
          ) : (
            <DocumentsStep form={form} profile={profile} />
          )}
        </Stack>
        {draft.hasChanges && wasSent && (
          <Button variant="quiet" label={t('verification.discard')} onPress={draft.discard} />
        )}
      </Screen>
    </Stack>
  )
}

export function VerificationScreen({ navigation, route }: ScreenProps<'Verification'>): ReactElement {
  const { t } = useTranslation()
  const { profile, error, refresh, put } = useProviderProfile()
  if (profile === undefined) {
    return (
      <Screen back title={t('verification.title')}>
        {error ? <ErrorState error={error} onRetry={refresh} /> : <LoadingState />}
      </Screen>
    )
  }
  function leave(sent: ProviderProfile): void {
    put(sent)
    navigation.goBack()
  }
  return <Verification back firstStep={route.params?.step} profile={profile} onSent={leave} />
}
