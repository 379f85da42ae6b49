import { ApiError } from '@cargo/client'
import { isIssue, readIssue } from '@cargo/domain'
import { zodResolver } from '@hookform/resolvers/zod'
import type { ReactElement } from 'react'
import {
  type Control,
  type FieldPath,
  type FieldValues,
  type UseFormProps,
  type UseFormReturn,
  useController,
  useForm,
} from 'react-hook-form'
import type { z } from 'zod'
import { i18n } from '../i18n'
import { TextField, type TextFieldProps } from './TextField'

/** A form that checks its values with one of the domain's schemas. */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  options?: UseFormProps<Input, unknown, Output>,
): UseFormReturn<Input, unknown, Output> {
  return useForm<Input, unknown, Output>({ resolver: zodResolver(schema), ...options })
}

/** A field's error as text. Schema errors are codes to translate; server errors are already translated. */
export function fieldMessage(error: { message?: string } | undefined): string | undefined {
  if (!error?.message) return undefined
  if (!isIssue(error.message)) return error.message
  const [key, values] = readIssue(error.message)
  // With the union of all keys, the type of this call is too deep for the compiler.
  return i18n.t(key as string, { defaultValue: i18n.t('field.invalid'), replace: values })
}

/** Shows the server's errors beside their fields. Returns false if the caller still has an error to show. */
export function showFormErrors<Input extends FieldValues, Output>(
  form: Pick<UseFormReturn<Input, unknown, Output>, 'getValues' | 'setError'>,
  error: unknown,
): boolean {
  if (!(error instanceof ApiError)) return false
  const values = form.getValues()
  const placed = error.errors
    .map(({ field, message }) => ({ name: field.split('.')[0] as FieldPath<Input>, message }))
    .filter(({ name }) => name in values)
  placed.forEach(({ name, message }, index) => {
    form.setError(name, { type: 'server', message }, { shouldFocus: index === 0 })
  })
  return placed.length > 0 && placed.length === error.errors.length
}

interface FormFieldProps<Input extends FieldValues, Output> extends TextFieldProps {
  control: Control<Input, unknown, Output>
  name: FieldPath<Input>
}

export function FormField<Input extends FieldValues, Output>(props: FormFieldProps<Input, Output>): ReactElement {
  const { control, name, onChangeText, ...rest } = props
  const { field, fieldState } = useController({ control, name })
  return (
    <TextField
      ref={field.ref}
      value={String(field.value ?? '')}
      error={fieldMessage(fieldState.error)}
      onBlur={field.onBlur}
      onChangeText={(typed) => {
        field.onChange(typed)
        onChangeText?.(typed)
      }}
      {...rest}
    />
  )
}
