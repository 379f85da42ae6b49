import {
  DEFAULT_VEHICLE_KIND,
  hasQuestions,
  type Order,
  type OrderFormInput,
  VEHICLES,
  type VehicleKind,
} from '@cargo/domain'
import { StackActions } from '@react-navigation/native'
import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { type ScrollView, View } from 'react-native'
import { useAppNavigation } from '../../../navigation/routes'
import { Banner, Button, DraftNotice, FormField, Screen, space } from '../../../ui'
import { useLocality } from '../../shared/places'
import { ExtraFields } from './ExtraFields'
import { KindField } from './KindField'
import { KindQuestions } from './KindQuestions'
import { detailsInView, type Purpose } from './orderValues'
import { PlaceFields } from './PlaceFields'
import { PriceFields } from './PriceFields'
import { StartField } from './StartField'
import { useOrderForm } from './useOrderForm'

type FieldName = keyof OrderFormInput

export function OrderFormPage({ purpose }: { purpose: Purpose }): ReactElement {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const scroller = useRef<ScrollView>(null)
  const parts = useRef(new Map<FieldName, View | null>())
  const top = useRef<View>(null)
  // A new object each time, so that the same field can be asked for twice.
  const [wanted, setWanted] = useState<{ name?: FieldName }>()
  const source = purpose.type === 'new' ? undefined : purpose.source
  const isEdit = purpose.type === 'edit'

  function onSaved({ id }: Order): void {
    if (isEdit) navigation.goBack()
    else navigation.dispatch(StackActions.replace('Order', { orderId: id }))
  }
  const { form, draft, isFindingPickup, isUploading, submit, busy, disabled, failure } = useOrderForm({
    purpose,
    onSaved,
    reveal: (name) => setWanted({ name }),
  })
  const { control } = form
  const locality = useLocality(useWatch({ control, name: 'pickup' })) ?? source
  const kind = useWatch({ control, name: 'vehicleKind' })
  // Answers from a draft or an earlier order unfold their questions, so that nothing is posted unseen.
  const [unfolded, setUnfolded] = useState<VehicleKind>()
  if (unfolded !== kind && Object.keys(detailsInView(form.getValues())).length > 0) setUnfolded(kind)
  const isWeightAsked = hasQuestions(kind) && unfolded === kind && VEHICLES[kind].questions.includes('heaviestLoad')

  const scrollToWanted = useEffectEvent(() => {
    const isWanted = (name: FieldName): boolean =>
      wanted?.name ? name === wanted.name : form.getFieldState(name).invalid
    const [, found] = [...parts.current].find(([name, view]) => view && isWanted(name)) ?? []
    if (top.current) found?.measureLayout(top.current, (_, y) => scroller.current?.scrollTo({ y }))
  })
  useEffect(() => {
    if (wanted) scrollToWanted()
  }, [wanted])
  const part = (names: FieldName[], children: ReactNode): ReactElement => (
    <View
      collapsable={false}
      ref={(view) => {
        for (const name of names) parts.current.set(name, view)
      }}
    >
      {children}
    </View>
  )

  const footer = (
    <>
      {failure && <Banner tone="stop" message={failure} />}
      <Button
        label={t(isUploading ? 'uploads.finishing' : isEdit ? 'newOrder.saveChanges' : 'newOrder.post')}
        busy={busy}
        disabled={disabled}
        onPress={submit}
      />
    </>
  )
  return (
    <Screen back title={t(`newOrder.title.${purpose.type}`)} footer={footer} scrollRef={scroller}>
      <View key={draft.fieldsKey} ref={top} collapsable={false} style={{ gap: space.lg }}>
        <DraftNotice
          draft={draft}
          title={draft.extras().mayBePosted && !busy ? t('newOrder.mayBePosted') : undefined}
        />
        {isEdit && source && source.offerCount > 0 && (
          <Banner message={t('newOrder.offersAtRisk', { count: source.offerCount })} />
        )}
        {part(['vehicleKind'], <KindField form={form} />)}
        {part(['pickup', 'stops', 'dropoff'], <PlaceFields form={form} isFindingPickup={isFindingPickup} />)}
        {part(
          ['description'],
          <FormField
            control={control}
            name="description"
            label={t('newOrder.description')}
            placeholder={t(`newOrder.example.${kind ?? DEFAULT_VEHICLE_KIND}`)}
            multiline
            style={{ minHeight: 72 }}
          />,
        )}
        {hasQuestions(kind) &&
          part(
            isWeightAsked ? ['details', 'weightKg'] : ['details'],
            <KindQuestions form={form} kind={kind} isOpen={unfolded === kind} onOpen={() => setUnfolded(kind)} />,
          )}
        {part(['scheduledAt'], <StartField form={form} zone={locality?.timeZone} />)}
        {part(['pricingMode', 'shiftCount', 'clientPrice'], <PriceFields form={form} currency={locality?.currency} />)}
        {part(
          isWeightAsked ? ['photoUrls'] : ['weightKg', 'photoUrls'],
          <ExtraFields form={form} asksWeight={!isWeightAsked} />,
        )}
      </View>
    </Screen>
  )
}
