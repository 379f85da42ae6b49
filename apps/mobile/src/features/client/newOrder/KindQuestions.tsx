import type { VehicleKind } from '@cargo/domain'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Fold, FormField, Stack } from '../../../ui'
import { ChoiceField, MeasureField } from '../../shared/vehicleDetails/fields'
import { useOptions } from '../../shared/vehicleDetails/useOptions'
import type { OrderFormProps } from './orderValues'
import { VanQuestions } from './VanQuestions'

function CraneQuestions({ form: { control } }: OrderFormProps): ReactElement {
  const { t } = useTranslation()
  return (
    <>
      <FormField
        control={control}
        name="weightKg"
        keypad="number"
        label={t('newOrder.ask.load')}
        suffix={t('verification.kg')}
      />
      <MeasureField control={control} name="details.heightM" label={t('newOrder.ask.height')} />
      <MeasureField
        control={control}
        name="details.reachM"
        label={t('newOrder.ask.reach')}
        hint={t('newOrder.ask.reachHint')}
      />
    </>
  )
}

function ExcavatorQuestions({ form: { control } }: OrderFormProps): ReactElement {
  const { t } = useTranslation()
  const { attachments } = useOptions()
  return (
    <>
      <MeasureField control={control} name="details.depthM" label={t('newOrder.ask.depth')} />
      <ChoiceField
        control={control}
        name="details.attachment"
        label={t('newOrder.ask.attachment')}
        options={attachments}
      />
    </>
  )
}

function TowQuestions({ form: { control } }: OrderFormProps): ReactElement {
  const { t } = useTranslation()
  const { towedVehicles, yesOrNo } = useOptions()
  return (
    <>
      <ChoiceField
        control={control}
        name="details.towedVehicle"
        label={t('newOrder.ask.towed')}
        options={towedVehicles}
      />
      <FormField control={control} name="details.towedModel" label={t('newOrder.ask.model')} autoCorrect={false} />
      <ChoiceField control={control} name="details.wheelsRoll" label={t('newOrder.ask.wheels')} options={yesOrNo} />
    </>
  )
}

const QUESTIONS = { van: VanQuestions, crane: CraneQuestions, excavator: ExcavatorQuestions, towTruck: TowQuestions }
const TOPICS = {
  lightVan: 'van',
  van: 'van',
  crane: 'crane',
  excavator: 'excavator',
  towTruck: 'towTruck',
} as const

export const hasQuestions = (kind: VehicleKind): kind is keyof typeof TOPICS => kind in TOPICS

interface KindQuestionsProps extends OrderFormProps {
  kind: keyof typeof TOPICS
  isOpen: boolean
  onOpen(): void
}

/** What a provider of this kind would otherwise find out on arrival. */
export function KindQuestions({ form, kind, isOpen, onOpen }: KindQuestionsProps): ReactElement {
  const { t } = useTranslation()
  const topic = TOPICS[kind]
  if (!isOpen) return <Fold label={t(`newOrder.topic.${topic}`)} hint={t('newOrder.topicHint')} onOpen={onOpen} />
  const Questions = QUESTIONS[topic]
  return (
    <Stack gap="lg">
      <Questions form={form} />
    </Stack>
  )
}
