import { type JobQuestion, type KindWithQuestions, VEHICLES, type VehicleKind } from '@cargo/domain'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Fold, FormField, Stack } from '../../../ui'
import { ChoiceField, MeasureField } from '../../shared/vehicleDetails/fields'
import { useOptions } from '../../shared/vehicleDetails/useOptions'
import { Floors, Loaders, LoadSize } from './CargoQuestions'
import type { OrderFormProps } from './orderValues'

interface QuestionFieldProps extends OrderFormProps {
  kind: VehicleKind
  question: JobQuestion
}

function QuestionField({ form, kind, question }: QuestionFieldProps): ReactElement {
  const { t } = useTranslation()
  const { attachments, towedVehicles, yesOrNo } = useOptions()
  const { control } = form
  switch (question) {
    case 'loadSize':
      return <LoadSize form={form} kind={kind} />
    case 'loaders':
      return <Loaders form={form} />
    case 'floors':
      return <Floors form={form} />
    case 'heaviestLoad':
      return (
        <FormField
          control={control}
          name="weightKg"
          keypad="number"
          label={t('newOrder.ask.load')}
          suffix={t('verification.kg')}
        />
      )
    case 'height':
      return <MeasureField control={control} name="details.heightM" label={t('newOrder.ask.height')} />
    case 'reach':
      return (
        <MeasureField
          control={control}
          name="details.reachM"
          label={t('newOrder.ask.reach')}
          hint={t('newOrder.ask.reachHint')}
        />
      )
    case 'depth':
      return <MeasureField control={control} name="details.depthM" label={t('newOrder.ask.depth')} />
    case 'attachment':
      return (
        <ChoiceField
          control={control}
          name="details.attachment"
          label={t('newOrder.ask.attachment')}
          options={attachments}
        />
      )
    case 'towedVehicle':
      return (
        <ChoiceField
          control={control}
          name="details.towedVehicle"
          label={t('newOrder.ask.towed')}
          options={towedVehicles}
        />
      )
    case 'towedModel':
      return (
        <FormField control={control} name="details.towedModel" label={t('newOrder.ask.model')} autoCorrect={false} />
      )
    case 'wheelsRoll':
      return (
        <ChoiceField control={control} name="details.wheelsRoll" label={t('newOrder.ask.wheels')} options={yesOrNo} />
      )
  }
}

interface KindQuestionsProps extends OrderFormProps {
  kind: KindWithQuestions
  isOpen: boolean
  onOpen(): void
}

/** What a provider of this kind would otherwise find out on arrival. */
export function KindQuestions({ form, kind, isOpen, onOpen }: KindQuestionsProps): ReactElement {
  const { t } = useTranslation()
  if (!isOpen) return <Fold label={t(`newOrder.topic.${kind}`)} hint={t('newOrder.topicHint')} onOpen={onOpen} />
  return (
    <Stack gap="lg">
      {VEHICLES[kind].questions.map((question) => (
        <QuestionField key={question} form={form} kind={kind} question={question} />
      ))}
    </Stack>
  )
}
