import { formatPhone, type Role } from '@cargo/domain'
import Bookmark from 'lucide-react-native/icons/bookmark'
import ClipboardList from 'lucide-react-native/icons/clipboard-list'
import Heart from 'lucide-react-native/icons/heart'
import Pencil from 'lucide-react-native/icons/pencil'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useAction } from '../../../data'
import { openRoute } from '../../../navigation/open'
import { ROLE_TABS, useAppNavigation } from '../../../navigation/routes'
import { choosableRoles, switchRole, useUser } from '../../../session'
import { Icon, Row, Screen, Section, Segmented, Stack, space, Text } from '../../../ui'
import { PersonAvatar } from '../../job/orders'
import { useWhenPickReturns } from '../../shared/uploads/interruptedPick'
import { LanguageSwitch } from '../language/LanguageSwitch'
import { AboutRows } from './AboutRows'
import { AccountRows } from './AccountRows'
import { AVATAR_FIELD } from './AvatarField'
import { EditProfileDialog } from './EditProfileDialog'
import { NotificationSwitches } from './NotificationSwitches'
import { SafetyRows } from './SafetyRows'
import { VehicleRow } from './VehicleRow'

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const user = useUser()
  const [editing, setEditing] = useState(false)
  useWhenPickReturns(AVATAR_FIELD, () => setEditing(true))
  const changeRole = useAction(async (role: Role) => {
    await switchRole(role)
    await openRoute(role, 'Tabs', { screen: ROLE_TABS[role][0] })
  })
  return (
    <Screen title={t('profile.title')} padded={false}>
      <Row
        leading={<PersonAvatar person={user} size={64} />}
        trailing={<Icon as={Pencil} color="inkMuted" />}
        label={t('profile.edit')}
        onPress={() => setEditing(true)}
      >
        <Text variant="title" numberOfLines={2}>
          {user.name}
        </Text>
        <Text color="inkMuted" maxFontSizeMultiplier={1.5}>
          {formatPhone(user.phone)}
        </Text>
      </Row>
      <Stack gap="lg" style={{ paddingHorizontal: space.lg }}>
        <Section title={t('profile.role')}>
          <Segmented
            label={t('profile.role')}
            value={user.activeRole ?? 'client'}
            options={choosableRoles(user).map((role) => ({ value: role, label: t(`common.role.${role}`) }))}
            disabled={changeRole.disabled || changeRole.busy}
            onChange={changeRole.run}
          />
        </Section>
        <Section title={t('common.language')}>
          <LanguageSwitch />
        </Section>
      </Stack>
      {user.activeRole === 'client' && (
        <Section rows title={t('savedPlaces.section')}>
          <Row
            title={t('savedPlaces.title')}
            leading={<Icon as={Bookmark} />}
            onPress={() => navigation.navigate('SavedPlaces')}
          />
          <Row
            title={t('favourites.title')}
            leading={<Icon as={Heart} />}
            onPress={() => navigation.navigate('Favourites')}
          />
        </Section>
      )}
      {user.activeRole === 'provider' && (
        <Section rows title={t('profile.work')}>
          <VehicleRow />
          <Row
            title={t('profile.jobs')}
            leading={<Icon as={ClipboardList} />}
            onPress={() => navigation.navigate('History')}
          />
        </Section>
      )}
      {user.activeRole !== 'moderator' && <NotificationSwitches user={user} />}
      <SafetyRows />
      <AboutRows />
      <AccountRows />
      {editing && <EditProfileDialog user={user} onClose={() => setEditing(false)} />}
    </Screen>
  )
}
