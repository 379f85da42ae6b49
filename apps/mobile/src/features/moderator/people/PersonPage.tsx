import { formatPhone, type PersonDossier, type ProviderProfile, type ProviderStatus } from '@cargo/domain'
import Ban from 'lucide-react-native/icons/ban'
import Phone from 'lucide-react-native/icons/phone'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useCached } from '../../../data'
import { useFormat } from '../../../i18n'
import { type ScreenProps, useAppNavigation } from '../../../navigation/routes'
import { TAB_ICONS } from '../../../navigation/tabIcons'
import { useUser } from '../../../session'
import { Badge, Banner, Button, Plate, Rating, Section, Stack, Text, type Tone, useIsWide } from '../../../ui'
import { call, PersonAvatar } from '../../job/orders'
import { DocumentRows } from '../../shared/documents/DocumentRows'
import { accountName } from '../accountName'
import { Applicant } from '../applications/Applicant'
import { Dossier, Side, Sides } from '../Desk'
import { personResource } from '../resources'
import { PersonOrders, PersonReports } from './PersonRecord'
import { RestoreButton, SuspendButton } from './suspending'

const STATUS_TONES: Record<ProviderStatus, Tone> = {
  draft: 'neutral',
  pending: 'notice',
  approved: 'go',
  rejected: 'stop',
}

function Identity({ person }: { person: PersonDossier }): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const joined = t('moderation.person.joined', { date: format.calendar(person.createdAt, 'dayOfYear') })
  const { ratingAvg, ratingCount } = person.clientRating
  return (
    <Stack row gap="md" style={{ alignItems: 'flex-start' }}>
      <PersonAvatar person={person} size={64} />
      <Stack grow gap="xs">
        <Text variant="title" heading selectable>
          {accountName(person)}
        </Text>
        {person.phone && <Text selectable>{formatPhone(person.phone)}</Text>}
        <Text variant="caption" color="inkMuted">
          {[person.city, joined].filter(Boolean).join(' · ')}
        </Text>
        <Stack row wrap gap="sm">
          {person.roles.map((role) => (
            <Badge key={role} label={t(`common.role.${role}`)} />
          ))}
          {ratingCount > 0 && <Rating average={ratingAvg} count={ratingCount} />}
        </Stack>
      </Stack>
    </Stack>
  )
}

function Actions({ person }: { person: PersonDossier }): ReactElement {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const isOwn = useUser().id === person.id
  const style = { flexGrow: useIsWide() ? 0 : 1 }
  const small = { compact: true, variant: 'secondary', style } as const
  const { phone } = person
  return (
    <Stack row wrap gap="sm">
      {phone && !isOwn && <Button {...small} icon={Phone} label={t('orders.call')} onPress={() => call(phone)} />}
      <Button
        {...small}
        icon={TAB_ICONS.Log}
        label={t('moderation.log.open')}
        onPress={() => navigation.push('Trail', { userId: person.id })}
      />
      {person.suspendedAt ? (
        <RestoreButton account={person} style={style} />
      ) : (
        phone && !isOwn && <SuspendButton account={person} style={style} />
      )}
    </Stack>
  )
}

function Vehicle({ profile }: { profile: ProviderProfile }): ReactElement {
  const { t } = useTranslation()
  const [showsDocuments, setShowsDocuments] = useState(false)
  const count = profile.documents.length
  return (
    <Section title={t('moderation.person.vehicle')}>
      <Plate>
        <Applicant application={profile} vehicleOnly />
        <Stack row wrap gap="sm">
          <Badge tone={STATUS_TONES[profile.status]} label={t(`verification.status.${profile.status}`)} />
          {profile.online && <Badge tone="signal" label={t('moderation.person.online')} />}
          <Rating average={profile.ratingAvg} count={profile.ratingCount} />
        </Stack>
        {profile.rejectReason && <Text variant="caption">{profile.rejectReason}</Text>}
      </Plate>
      {/* Even a thumbnail is a logged view, so none loads unasked. */}
      {showsDocuments ? (
        <DocumentRows profile={profile} />
      ) : (
        count > 0 && (
          <Button
            compact
            variant="secondary"
            label={t('moderation.person.showDocuments', { number: count })}
            onPress={() => setShowsDocuments(true)}
          />
        )
      )}
    </Section>
  )
}

export function PersonPage({ userId, inPane }: { userId: string; inPane?: boolean }): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const reading = useCached(personResource(userId))
  const person = reading.data
  return (
    <Dossier title={t('moderation.person.title')} inPane={inPane} reading={reading}>
      {person && (
        <>
          {person.suspendedAt && (
            <Banner
              tone="stop"
              icon={Ban}
              title={t('moderation.suspensions.since', { date: format.date(person.suspendedAt) })}
              message={t('moderation.person.barred')}
            />
          )}
          <Identity person={person} />
          <Actions person={person} />
          <Sides>
            <Side>
              {person.profile && <Vehicle profile={person.profile} />}
              <PersonReports reports={person.reports} />
            </Side>
            <Side>
              <PersonOrders userId={userId} />
            </Side>
          </Sides>
        </>
      )}
    </Dossier>
  )
}

export const PersonScreen = ({ route }: ScreenProps<'Person'>): ReactElement => (
  <PersonPage userId={route.params.userId} />
)
