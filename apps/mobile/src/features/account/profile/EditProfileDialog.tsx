import { type User, userChangesSchema } from '@cargo/domain'
import type { ReactElement } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { useAction } from '../../../data'
import { updateUser } from '../../../session'
import { Button, Dialog, FormField, fieldMessage, showFormErrors, useSchemaForm } from '../../../ui'
import { useAttachments } from '../../shared/uploads/useAttachments'
import { AvatarField } from './AvatarField'

const profileSchema = userChangesSchema.required().pick({ name: true }).extend({ photoUrl: z.string().nullable() })

export function EditProfileDialog({ user, onClose }: { user: User; onClose(): void }): ReactElement {
  const { t } = useTranslation()
  const form = useSchemaForm(profileSchema, { defaultValues: { name: user.name, photoUrl: user.photoUrl } })
  const { field: photo, fieldState } = useController({ control: form.control, name: 'photoUrl' })
  const uploads = useAttachments({
    urls: () => [form.getValues('photoUrl') ?? []].flat(),
    replace(sent) {
      const url = form.getValues('photoUrl')
      // Going on without the new photo keeps the old one.
      photo.onChange(url && (sent(url) ?? user.photoUrl))
    },
  })
  const save = useAction(updateUser, { onError: (error) => showFormErrors(form, error) })

  const send = form.handleSubmit(async ({ name, photoUrl }) => {
    const isChanged = photoUrl !== form.formState.defaultValues?.photoUrl
    if (await save.run(isChanged ? { name, photoUrl } : { name })) onClose()
  })
  const submit = form.handleSubmit(async () => (await uploads.settle()) && send())

  const footer = (
    <Button
      label={t(uploads.isWaiting ? 'uploads.finishing' : 'common.save')}
      busy={save.busy || uploads.isWaiting}
      disabled={save.disabled}
      onPress={submit}
    />
  )
  return (
    <Dialog title={t('profile.edit')} unsaved={form.formState.isDirty} onClose={onClose} footer={footer}>
      <AvatarField
        name={user.name}
        url={photo.value}
        error={fieldMessage(fieldState.error)}
        onChange={photo.onChange}
      />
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
