import { type User, userChangesSchema } from '@cargo/domain'
import Camera from 'lucide-react-native/icons/camera'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useAction } from '../../../data'
import { updateUser } from '../../../session'
import { Button, Dialog, FormField, Stack, showFormErrors, useSchemaForm } from '../../../ui'
import { PersonAvatar } from '../../job/orders'
import { usePhotoUpload } from '../../shared/uploads/usePhotoUpload'

const nameSchema = userChangesSchema.required().pick({ name: true })

export function EditProfileDialog({ user, onClose }: { user: User; onClose(): void }): ReactElement {
  const { t } = useTranslation()
  const form = useSchemaForm(nameSchema, { defaultValues: { name: user.name } })
  const save = useAction(updateUser, { onError: (error) => showFormErrors(form, error) })
  const removePhoto = useAction(() => updateUser({ photoUrl: null }))
  const photo = usePhotoUpload(({ url }) => updateUser({ photoUrl: url }))
  const submit = form.handleSubmit(async (changes) => (await save.run(changes)) && onClose())
  return (
    <Dialog
      title={t('profile.edit')}
      unsaved={form.formState.isDirty}
      onClose={onClose}
      footer={
        <Button label={t('common.save')} busy={save.busy} disabled={save.disabled || photo.isBusy} onPress={submit} />
      }
    >
      <Stack row gap="lg">
        <PersonAvatar person={user} size={96} />
        <Stack grow>
          <Button
            compact
            variant="secondary"
            icon={Camera}
            label={t(user.photoUrl ? 'profile.changePhoto' : 'profile.addPhoto')}
            busy={photo.isBusy}
            disabled={save.disabled}
            onPress={photo.choose}
          />
          {user.photoUrl ? (
            <Button
              variant="quiet"
              label={t('profile.removePhoto')}
              busy={removePhoto.busy}
              disabled={removePhoto.disabled}
              onPress={removePhoto.run}
            />
          ) : null}
        </Stack>
      </Stack>
      {photo.menu}
      <FormField
        control={form.control}
        name="name"
        label={t('profile.name')}
        autoComplete="name"
        autoCapitalize="words"
        onSubmitEditing={() => submit()}
      />
    </Dialog>
  )
}
