import { VEHICLE_KINDS } from '@cargo/domain'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Column, HazardStripe, makeStyles, Stack, space, Text, VehicleIcon } from '../../ui'

const CONVOY = VEHICLE_KINDS.filter((kind) => ['van', 'crane', 'excavator'].includes(kind))

export function Masthead(): ReactElement {
  const styles = useStyles()
  const { t } = useTranslation()
  return (
    <View style={[styles.masthead, { paddingTop: useSafeAreaInsets().top + space.xl }]}>
      <Column gap="sm" style={styles.inner}>
        <Text variant="display" color="signal" heading>
          {t('common.appName')}
        </Text>
        <Text color="onBar">{t('signIn.tagline')}</Text>
        <Stack row spread style={styles.convoy}>
          {CONVOY.map((kind) => (
            <VehicleIcon key={kind} kind={kind} size={92} color="signal" />
          ))}
        </Stack>
      </Column>
      <HazardStripe />
    </View>
  )
}

const useStyles = makeStyles((colors) => ({
  masthead: { backgroundColor: colors.bar },
  inner: { paddingHorizontal: space.lg },
  convoy: { marginTop: space.lg, marginBottom: 1 },
}))
