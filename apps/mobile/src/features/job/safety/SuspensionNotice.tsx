import { isHeld, type Order } from '@cargo/domain'
import Ban from 'lucide-react-native/icons/ban'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { type StyleProp, View, type ViewStyle } from 'react-native'
import { Banner } from '../../../ui'
import { otherSide } from '../orders'

/** Says why the other side has gone quiet, or why a moderator ended the job. */
export function SuspensionNotice({
  order,
  style,
}: {
  order: Order
  style?: StyleProp<ViewStyle>
}): ReactElement | null {
  const { t } = useTranslation()
  const side = otherSide(order)
  if (!order[side]?.suspended) return null
  const message = isHeld(order.status) ? t('safety.interrupted.message') : undefined
  return (
    <View style={style}>
      <Banner icon={Ban} title={t(`safety.interrupted.${side}`)} message={message} />
    </View>
  )
}
