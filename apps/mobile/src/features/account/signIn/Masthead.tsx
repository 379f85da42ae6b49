import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Column, HazardStripe, makeStyles, Stack, space, Text, VehicleIcon } from '../../../ui'

const CONVOY = ['van', 'crane', 'excavator'] as const

export function Masthead(): ReactElement {
  const styles = useStyles()
  const { t } = useTranslation()
  return (
    <View style={styles.masthead}>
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
  masthead: { paddingTop: space.xl, backgroundColor: colors.bar },
  inner: { paddingHorizontal: space.lg },
  convoy: { marginTop: space.lg, marginBottom: 1 },
}))
