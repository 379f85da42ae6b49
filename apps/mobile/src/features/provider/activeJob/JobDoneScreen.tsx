import type { Order } from '@cargo/domain'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useAppNavigation } from '../../../navigation/routes'
import { Button, makeStyles, Plate, Screen, Text } from '../../../ui'
import { UnsettledLines } from '../../job/bill/UnsettledLines'
import { useBillText } from '../../job/bill/useBillText'
import { PastOrderDetails } from '../../job/history/PastOrderDetails'
import { MoreButton, targetOn } from '../../job/safety'

/** A completed job while its client can still be reached: what is owed, and by whom. */
export function JobDoneScreen({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const navigation = useAppNavigation()
  const bill = useBillText(order)
  return (
    <Screen
      back
      title={t(`vehicle.${order.vehicleKind}`)}
      actions={<MoreButton inHeader target={targetOn(order)} />}
      footer={<Button label={t('activeJob.done.next')} onPress={() => navigation.popTo('Tabs', { screen: 'Work' })} />}
    >
      <Plate gap="xs" pad style={styles.sum}>
        <Text variant="label" color="onBar" heading>
          {t('activeJob.done.collect')}
        </Text>
        {bill && (
          <Text variant="display" color="signal">
            {bill.total}
          </Text>
        )}
        {bill && bill.line !== bill.total && (
          <Text variant="strong" color="onBar">
            {bill.line}
          </Text>
        )}
        {order.bill && <UnsettledLines amounts={order.bill} currency={order.currency} color="onBar" />}
        <Text variant="caption" color="onBarMuted">
          {t('activeJob.done.note')}
        </Text>
      </Plate>
      <PastOrderDetails order={order} />
    </Screen>
  )
}

const useStyles = makeStyles((colors) => ({
  sum: { backgroundColor: colors.bar },
}))
