import { LONGEST_SEARCH } from '@cargo/domain'
import type { ReactElement, ReactNode } from 'react'
import { ScrollView } from 'react-native'
import { Column, Screen, Text, TextField } from '../../../ui'

interface SearchPageProps {
  title: string
  label: string
  placeholder?: string
  text: string
  error?: string
  /** A note shown above the rows. */
  note: string | null
  /** Other ways to choose, kept above the rows so that the keyboard never hides them. */
  shortcuts?: ReactNode
  onChangeText(text: string): void
  onSubmit?(): void
  onClose(): void
  children: ReactNode
}

export function SearchPage({
  title,
  text,
  note,
  shortcuts,
  onSubmit,
  onClose,
  children,
  ...field
}: SearchPageProps): ReactElement {
  return (
    <Screen title={title} back onBack={onClose} scroll={false} padded={false}>
      <Column pad gap="sm">
        <TextField
          {...field}
          value={text}
          maxLength={LONGEST_SEARCH}
          autoFocus
          autoCorrect={false}
          returnKeyType="search"
          onSubmitEditing={onSubmit}
        />
        {shortcuts}
        {note && (
          <Text color="inkMuted" aria-live="polite">
            {note}
          </Text>
        )}
      </Column>
      <ScrollView keyboardShouldPersistTaps="handled">
        <Column>{children}</Column>
      </ScrollView>
    </Screen>
  )
}
