import { type Order, VEHICLES } from '@cargo/domain'
import Pencil from 'lucide-react-native/icons/pencil'
import type { ReactElement } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useFormat } from '../../../i18n'
import { Badge, Chip, FormField, Icon, Section, Stack, space, Tappable, Text } from '../../../ui'
import { OfferTerms, type PriceTerms, useTermsText } from '../../job/bill/OfferTerms'
import type { OwnOfferForm } from './useOfferForm'

interface TermsSummaryProps {
  terms: PriceTerms
  order: Order
  /** Other terms, or another price, were typed and not sent. */
  hasDraft?: boolean
  onEdit?(): void
}

/** The terms that go with the price, and a control to change them where that is possible. */
export function TermsSummary({ terms, order, hasDraft, onEdit }: TermsSummaryProps): ReactElement {
  const { t } = useTranslation()
  const priced = { ...terms, currency: order.currency }
  const { included, extraTime } = useTermsText()(priced)
  if (!onEdit) return <OfferTerms terms={priced} />
  const label = [t('bidder.form.includes'), included, extraTime, hasDraft && t('bidder.unsent')]
    .filter(Boolean)
    .join('. ')
  return (
    <Tappable label={label} style={styles.line} onPress={onEdit}>
      <Stack grow gap="xs">
        {!included && <Text variant="label">{t('bidder.form.includes')}</Text>}
        <OfferTerms terms={priced} />
        {hasDraft && <Badge tone="notice" label={t('bidder.unsent')} />}
      </Stack>
      <Icon as={Pencil} size={20} />
    </Tappable>
  )
}

export function TermsFields({ form, order }: { form: OwnOfferForm; order: Order }): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const { field } = useController({ control: form.control, name: 'includes' })
  const chosen = field.value ?? []
  return (
    <>
      <Section title={t('bidder.form.includes')}>
        <Stack row wrap gap="sm">
          {VEHICLES[order.vehicleKind].inclusions.map((name) => (
            <Chip
              key={name}
              multiple
              grow
              label={t(`inclusion.${name}`)}
              selected={chosen.includes(name)}
              onPress={() =>
                field.onChange(chosen.includes(name) ? chosen.filter((other) => other !== name) : [...chosen, name])
              }
            />
          ))}
        </Stack>
      </Section>
      <FormField
        control={form.control}
        name="hourlyRate"
        keypad="number"
        label={t('bidder.form.hourlyRate')}
        hint={t('bidder.form.hourlyRateHint')}
        suffix={format.currencySign(order.currency)}
      />
    </>
  )
}

const styles = StyleSheet.create({ line: { flexDirection: 'row', alignItems: 'center', gap: space.md } })
