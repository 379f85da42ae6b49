import { type AuditEntry, DOCUMENT_TYPES, MODERATOR_ACTIONS, receiptNumber, SUSPENSION_GROUNDS } from '@cargo/domain'
import Eye from 'lucide-react-native/icons/eye'
import Gavel from 'lucide-react-native/icons/gavel'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useFormat } from '../../../i18n'
import { useAppNavigation } from '../../../navigation/routes'
import { type Action, Icon, makeStyles, radius, Stack, space, Tappable, Text, useIsWide } from '../../../ui'
import { accountName } from '../accountName'

function Link({ label, onPress }: Action): ReactElement {
  const styles = useStyles()
  return (
    <Tappable role="link" style={styles.link} onPress={onPress}>
      <Text style={styles.underlined}>{label}</Text>
    </Tappable>
  )
}

export function LogRow({ entry }: { entry: AuditEntry }): ReactElement {
  const { t } = useTranslation()
  const format = useFormat()
  const styles = useStyles()
  const navigation = useAppNavigation()
  const wide = useIsWide()
  const { action, detail, person, orderId } = entry
  const isAction = MODERATOR_ACTIONS.some((name) => name === action)
  const document = DOCUMENT_TYPES.find((type) => type === detail)
  const ground = SUSPENSION_GROUNDS.find((name) => name === detail)
  const note = document ? t(`verification.document.${document}`) : ground && t(`moderation.grounds.${ground}`)
  const [time, by] = [format.time(entry.at), accountName(entry.moderator)]
  const links = (
    <Stack row wrap style={[styles.links, wide ? styles.cell : styles.linksBelow]}>
      {person && <Link label={accountName(person)} onPress={() => navigation.push('Person', { userId: person.id })} />}
      {orderId && (
        <Link
          label={t('orders.numbered', { number: receiptNumber(orderId) })}
          onPress={() => navigation.push('OrderDossier', { orderId })}
        />
      )}
    </Stack>
  )
  return (
    <Stack row gap="md" style={[styles.row, !wide && styles.tall]}>
      {wide && (
        <Text color="inkMuted" style={styles.time}>
          {time}
        </Text>
      )}
      <View style={[styles.sign, isAction && styles.acted]}>
        <Icon as={isAction ? Gavel : Eye} size={18} color={isAction ? 'surface' : 'inkMuted'} />
      </View>
      <Stack style={styles.cell}>
        <Text variant={isAction ? 'strong' : 'body'}>
          {[t(`moderation.log.actions.${action}`), note].filter(Boolean).join(' · ')}
        </Text>
        {!wide && (
          <Text variant="caption" color="inkMuted">
            {time} · {by}
          </Text>
        )}
        {!wide && (person || orderId) && links}
      </Stack>
      {wide && links}
      {wide && (
        <Text color="inkMuted" style={styles.moderator}>
          {by}
        </Text>
      )}
    </Stack>
  )
}

const useStyles = makeStyles((colors) => ({
  row: {
    minHeight: 49,
    paddingHorizontal: space.lg,
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
  tall: { alignItems: 'flex-start', paddingVertical: space.md },
  time: { minWidth: 72, fontVariant: ['tabular-nums'] },
  sign: { padding: 6, borderRadius: radius, backgroundColor: colors.sunken },
  acted: { backgroundColor: colors.ink },
  cell: { flex: 2, minWidth: 0 },
  moderator: { flex: 1, textAlign: 'right' },
  links: { columnGap: space.lg },
  linksBelow: { marginTop: -space.sm, marginBottom: -space.md },
  link: { justifyContent: 'center', paddingVertical: space.md, maxWidth: '100%' },
  underlined: { textDecorationLine: 'underline' },
}))
