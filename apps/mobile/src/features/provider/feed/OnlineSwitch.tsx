import type { ProviderProfile } from '@cargo/domain'
import Lock from 'lucide-react-native/icons/lock'
import Power from 'lucide-react-native/icons/power'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, View } from 'react-native'
import { useAction } from '../../../data'
import { api } from '../../../session'
import { HazardStripe, Icon, makeStyles, radius, Stack, space, Tappable, Text, useTheme } from '../../../ui'
import { useLocationGate } from '../../shared/location/useLocationGate'
import { useProviderProfile } from '../useProviderProfile'
import { useMayGoOffline } from './useMayGoOffline'

const INK = { on: 'onBar', off: 'onSignal', locked: 'inkMuted' } as const

export function OnlineSwitch({ profile: { online, status } }: { profile: ProviderProfile }): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const { colors } = useTheme()
  const { put } = useProviderProfile()
  const gate = useLocationGate('provider')
  const mayGoOffline = useMayGoOffline()
  const flip = useAction(async () => {
    if (await (online ? mayGoOffline() : gate.ensure())) put(await api.setOnline({ body: { online: !online } }))
  })

  const isApproved = status === 'approved'
  const isLocked = !isApproved || flip.disabled
  const look = isLocked ? 'locked' : online ? 'on' : 'off'
  const hint = t(isApproved ? `feed.switch.${online ? 'onHint' : 'offHint'}` : 'feed.switch.unapproved')
  return (
    <>
      <Tappable
        role="switch"
        aria-checked={online}
        aria-busy={flip.busy}
        label={t('feed.switch.label')}
        accessibilityHint={hint}
        disabled={isLocked || flip.busy}
        style={[styles.plate, styles[look]]}
        onPress={() => flip.run()}
      >
        {online && <HazardStripe />}
        <Stack row gap="md" style={styles.content}>
          <Stack grow>
            <Text variant="title" color={INK[look]}>
              {t(online ? 'feed.switch.on' : 'feed.switch.off')}
            </Text>
            <Text variant="caption" color={INK[look]}>
              {hint}
            </Text>
          </Stack>
          <View style={[styles.track, { borderColor: colors[INK[look]] }, online && styles.trackOn]}>
            <View style={[styles.thumb, online && styles.thumbOn, isLocked && styles.thumbLocked]}>
              {flip.busy ? (
                <ActivityIndicator aria-hidden color={online ? colors.onSignal : colors.signal} />
              ) : (
                <Icon as={isApproved ? Power : Lock} color={isLocked ? 'surface' : online ? 'onSignal' : 'signal'} />
              )}
            </View>
          </View>
        </Stack>
      </Tappable>
      {gate.prompt}
    </>
  )
}

const useStyles = makeStyles((colors) => ({
  plate: { borderWidth: 2, borderRadius: radius, overflow: 'hidden' },
  on: { backgroundColor: colors.bar, borderColor: colors.ink },
  off: { backgroundColor: colors.signal, borderColor: colors.onSignal },
  locked: { backgroundColor: colors.sunken, borderColor: colors.rule },
  content: { paddingLeft: space.lg, padding: space.sm },
  track: { width: 84, padding: 2, borderWidth: 2, borderRadius: radius },
  trackOn: { alignItems: 'flex-end' },
  thumb: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 2,
    backgroundColor: colors.onSignal,
  },
  thumbOn: { backgroundColor: colors.signal },
  thumbLocked: { backgroundColor: colors.inkMuted },
}))
