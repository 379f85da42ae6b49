import { formatPhone, type Role, type User, userChangesSchema } from '@cargo/domain'
import Package from 'lucide-react-native/icons/package'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import Truck from 'lucide-react-native/icons/truck'
import type { ReactElement } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useAction } from '../../../data'
import { choosableRoles, signOut, updateUser } from '../../../session'
import {
  Banner,
  Button,
  FieldError,
  FormField,
  fieldMessage,
  Icon,
  type IconShape,
  makeStyles,
  radius,
  Screen,
  Stack,
  showFormErrors,
  space,
  Tappable,
  Text,
  useSchemaForm,
} from '../../../ui'

const welcomeSchema = userChangesSchema.required().pick({ name: true, activeRole: true })

const ICONS: Record<Role, IconShape> = { client: Package, provider: Truck, moderator: ShieldCheck }

function RoleChoice({ value, selected, onPress }: { value: Role; selected: boolean; onPress(): void }): ReactElement {
  const styles = useStyles()
  const { t } = useTranslation()
  const color = selected ? 'onSignal' : 'ink'
  return (
    <Tappable
      role="radio"
      aria-checked={selected}
      style={[styles.choice, selected && styles.selected]}
      onPress={onPress}
    >
      <Icon as={ICONS[value]} size={32} color={color} />
      <Stack grow>
        <Text variant="title" color={color}>
          {t(`common.role.${value}`)}
        </Text>
        <Text variant="caption" color={color}>
          {t(`signIn.welcome.${value}`)}
        </Text>
      </Stack>
    </Tappable>
  )
}

/** Asks a new account for its name and role. */
export function WelcomeScreen({ user }: { user: User }): ReactElement {
  const { t } = useTranslation()
  const defaultValues = { name: user.name, activeRole: user.activeRole ?? 'client' }
  const form = useSchemaForm(welcomeSchema, { defaultValues })
  const { field, fieldState } = useController({ control: form.control, name: 'activeRole' })
  const save = useAction(updateUser, { onError: (error) => showFormErrors(form, error) })
  const submit = form.handleSubmit((changes) => save.run(changes))
  return (
    <Screen
      title={t('signIn.welcome.title')}
      subtitle={formatPhone(user.phone)}
      onBack={signOut}
      footer={<Button label={t('signIn.continue')} busy={save.busy} disabled={save.disabled} onPress={submit} />}
    >
      {!user.name && user.removedName && <Banner message={t('safety.hidden.name')} />}
      <FormField
        control={form.control}
        name="name"
        label={t('signIn.welcome.name')}
        hint={t('signIn.welcome.nameHint')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <Stack gap="sm" role="radiogroup" aria-label={t('signIn.welcome.role')}>
        <Text variant="label">{t('signIn.welcome.role')}</Text>
        {choosableRoles(user).map((role) => (
          <RoleChoice key={role} value={role} selected={role === field.value} onPress={() => field.onChange(role)} />
        ))}
        <FieldError message={fieldMessage(fieldState.error)} />
        <Text variant="caption" color="inkMuted">
          {t('signIn.welcome.roleHint')}
        </Text>
      </Stack>
    </Screen>
  )
}

const useStyles = makeStyles((colors) => ({
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    padding: space.lg,
    borderWidth: 1,
    borderRadius: radius,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selected: { padding: space.lg - 1, borderWidth: 2, borderColor: colors.signalEdge, backgroundColor: colors.signal },
}))
