import { DAY, type Order, type ReviewForm, reviewFormSchema, TIMES } from '@cargo/domain'
import type { ReactElement } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useAction } from '../../../data'
import { useFormat } from '../../../i18n'
import { useAppNavigation } from '../../../navigation/routes'
import { showToast } from '../../../platform/toast/toast'
import { api } from '../../../session'
import {
  Button,
  DraftNotice,
  FieldError,
  FormField,
  Plate,
  Screen,
  Section,
  Segmented,
  Stack,
  Stars,
  showFormErrors,
  Text,
  useDraftForm,
} from '../../../ui'
import { BillLines } from '../bill/BillLines'
import { FavouriteOnJob } from '../favourites/FavouriteButton'
import { PartyCard, putOrder } from '../orders'

const VERDICTS = ['none', 'bad', 'poor', 'fair', 'good', 'excellent'] as const

function AmountDue({ order }: { order: Order }): ReactElement | null {
  const { t } = useTranslation()
  if (order.agreedPrice === null) return null
  return (
    <Plate gap="xs">
      <Text variant="label" color="inkMuted">
        {t('review.agreed')}
      </Text>
      <BillLines order={order} />
      <Text variant="caption" color="inkMuted">
        {t('review.payDirectly')}
      </Text>
    </Plate>
  )
}

export function ReviewFormPage({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const navigation = useAppNavigation()
  const { review } = order
  const form = useDraftForm(`review.${order.id}`, reviewFormSchema, {
    stars: review?.stars ?? 0,
    text: review?.text ?? '',
    paidAsAgreed: review?.paidAsAgreed ?? null,
  })
  const { field: stars, fieldState } = useController({ control: form.control, name: 'stars' })
  const { field: paid } = useController({ control: form.control, name: 'paidAsAgreed' })

  const send = useAction(
    async (body: ReviewForm) => {
      const saved = await api.saveReview({ params: { id: order.id }, body })
      form.draft.forget()
      putOrder({ ...order, review: saved })
      showToast({ title: t('review.sent'), kind: 'done' })
      navigation.goBack()
    },
    { onError: (error) => showFormErrors(form, error) },
  )

  const footer = (
    <>
      <Button
        label={t(review ? 'review.update' : 'review.send')}
        busy={send.busy}
        disabled={send.disabled}
        onPress={form.handleSubmit((body) => send.run(body))}
      />
      {!review && <Button variant="quiet" label={t('review.skip')} onPress={() => navigation.goBack()} />}
    </>
  )
  const hint = review
    ? t('review.editableUntil', { time: format.dateTime(Date.parse(review.createdAt) + TIMES.reviewEdit) })
    : t('review.editableFor', { count: TIMES.reviewEdit / DAY })
  return (
    <Screen back title={t(review ? 'review.title' : 'review.jobDone')} footer={footer}>
      <DraftNotice draft={form.draft} />
      {!review && <AmountDue order={order} />}
      <PartyCard order={order} contact={order.unreadCount > 0} />
      <Stack gap="xs">
        <Text variant="title" center aria-live="polite">
          {t(`review.verdict.${VERDICTS[Number(stars.value)] ?? 'none'}`)}
        </Text>
        <Stars value={Number(stars.value)} onChange={stars.onChange} />
        <FieldError message={fieldState.error && t('review.chooseStars')} />
      </Stack>
      <Section title={t('review.paid.question')}>
        <Segmented
          label={t('review.paid.question')}
          value={paid.value}
          options={[
            { value: true, label: t('review.paid.yes') },
            { value: false, label: t('review.paid.no') },
          ]}
          onChange={paid.onChange}
        />
        <Text variant="caption" color="inkMuted">
          {t('review.paid.hint')}
        </Text>
      </Section>
      <FormField control={form.control} name="text" multiline label={t('review.text')} hint={hint} />
      <FavouriteOnJob order={order} />
    </Screen>
  )
}
