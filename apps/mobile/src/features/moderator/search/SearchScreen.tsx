import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useAppNavigation } from '../../../navigation/routes'
import { TAB_ICONS } from '../../../navigation/tabIcons'
import { EmptyState, Stack, useIsWide } from '../../../ui'
import { Desk } from '../Desk'
import { OrderPage } from '../orders/OrderPage'
import { PersonPage } from '../people/PersonPage'
import { Finder, type Found } from './Finder'

function Pane({ found }: { found: Found | undefined }): ReactElement {
  const { t } = useTranslation()
  if (found?.userId) return <PersonPage key={found.userId} inPane userId={found.userId} />
  if (found?.orderId) return <OrderPage key={found.orderId} inPane orderId={found.orderId} />
  return (
    <Stack grow>
      <EmptyState
        icon={TAB_ICONS.Search}
        title={t('moderation.search.idle.title')}
        message={t('moderation.search.idle.message')}
      />
    </Stack>
  )
}

export function SearchScreen(): ReactElement {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const wide = useIsWide()
  const [chosen, setChosen] = useState<Found>()
  const open = (found: Found): void =>
    found.orderId === undefined ? navigation.navigate('Person', found) : navigation.navigate('OrderDossier', found)
  return (
    <Desk inHeader title={t('common.tab.Search')} pane={wide && <Pane found={chosen} />}>
      <Finder selected={wide ? chosen : undefined} onChoose={wide ? setChosen : open} />
    </Desk>
  )
}
