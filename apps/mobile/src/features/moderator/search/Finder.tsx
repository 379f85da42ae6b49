import { characterCount, type FoundPerson, formatPhone, SEARCH_LENGTH, type SearchResults } from '@cargo/domain'
import SearchX from 'lucide-react-native/icons/search-x'
import X from 'lucide-react-native/icons/x'
import { type ReactElement, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'
import { useCached } from '../../../data'
import {
  Avatar,
  Badge,
  Column,
  EmptyState,
  ErrorState,
  IconButton,
  LoadingState,
  Row,
  Section,
  Stack,
  scrolling,
  Text,
  TextField,
  VehiclePlate,
} from '../../../ui'
import { accountName } from '../accountName'
import { OrderBriefRow } from '../OrderBriefRow'
import { searchResource } from '../resources'

const PAUSE_MS = 250
const WAYS = ['phone', 'name', 'plate', 'order'] as const

export type Found = { userId: string; orderId?: undefined } | { orderId: string; userId?: undefined }

interface FinderProps {
  selected?: Found
  onChoose(found: Found): void
}

function PersonRow({ person, selected, onChoose }: FinderProps & { person: FoundPerson }): ReactElement {
  const { t } = useTranslation()
  const { vehicle } = person
  return (
    <Row
      title={accountName(person)}
      subtitle={formatPhone(person.phone)}
      leading={vehicle ? <VehiclePlate muted kind={vehicle.kind} size={48} /> : <Avatar name={person.name} />}
      selected={selected?.userId === person.id}
      onPress={() => onChoose({ userId: person.id })}
    >
      {vehicle && (
        <Text variant="caption">
          {t(`vehicle.${vehicle.kind}`)} · {vehicle.plate}
        </Text>
      )}
      {person.suspended && <Badge tone="stop" label={t('moderation.report.suspended')} />}
    </Row>
  )
}

function Results({
  results: { people, orders, hasMorePeople },
  ...choice
}: FinderProps & { results: SearchResults }): ReactElement {
  const { t } = useTranslation()
  if (people.length + orders.length === 0) {
    return (
      <EmptyState
        icon={SearchX}
        title={t('moderation.search.none.title')}
        message={t('moderation.search.none.message')}
      />
    )
  }
  return (
    <>
      {orders.length > 0 && <Section rows title={t('moderation.search.orders')} />}
      {orders.map((order) => (
        <OrderBriefRow
          key={order.id}
          order={order}
          selected={choice.selected?.orderId === order.id}
          onPress={() => choice.onChoose({ orderId: order.id })}
        />
      ))}
      {people.length > 0 && <Section rows title={t('moderation.search.people')} />}
      {people.map((person) => (
        <PersonRow key={person.id} person={person} {...choice} />
      ))}
      {hasMorePeople && (
        <Stack pad>
          <Text variant="caption" color="inkMuted">
            {t('moderation.search.more')}
          </Text>
        </Stack>
      )}
    </>
  )
}

function Ways(): ReactElement {
  const { t } = useTranslation()
  return (
    <Stack pad gap="lg" style={{ paddingTop: 0 }}>
      {WAYS.map((way) => (
        <Stack key={way}>
          <Text variant="label">{t(`moderation.search.by.${way}.title`)}</Text>
          <Text variant="caption" color="inkMuted">
            {t(`moderation.search.by.${way}.hint`)}
          </Text>
        </Stack>
      ))}
    </Stack>
  )
}

/** One box for a phone, a name, a plate or an order's number, with what it finds. */
export function Finder(choice: FinderProps): ReactElement {
  const { t } = useTranslation()
  const [typed, setTyped] = useState('')
  const [text, setText] = useState('')
  useEffect(() => {
    const timer = setTimeout(() => setText(typed), PAUSE_MS)
    return () => clearTimeout(timer)
  }, [typed])
  const isAsked = characterCount(text) >= SEARCH_LENGTH.min
  const { data, error, mutate } = useCached(isAsked ? searchResource(text) : null)

  function openFirst(): void {
    const [order, person] = text === typed ? [data?.orders[0], data?.people[0]] : []
    if (order) choice.onChoose({ orderId: order.id })
    else if (person) choice.onChoose({ userId: person.id })
  }
  const waiting = error ? <ErrorState error={error} onRetry={() => mutate()} /> : <LoadingState />
  return (
    <Column grow>
      <Stack pad>
        <TextField
          autoFocus
          label={t('moderation.search.field')}
          value={typed}
          maxLength={SEARCH_LENGTH.max}
          autoCorrect={false}
          autoComplete="off"
          returnKeyType="search"
          suffix={
            typed !== '' && (
              <IconButton icon={X} variant="muted" label={t('moderation.search.clear')} onPress={() => setTyped('')} />
            )
          }
          onChangeText={setTyped}
          onSubmitEditing={openFirst}
        />
      </Stack>
      <ScrollView {...scrolling} contentContainerStyle={{ flexGrow: 1 }}>
        {!isAsked ? <Ways /> : data ? <Results results={data} {...choice} /> : waiting}
      </ScrollView>
    </Column>
  )
}
