import { type ReactElement, useState } from 'react'
import { FlatList, StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { columnStyle } from './Stack'
import { ErrorState, LoadingState } from './states'

export interface PagedItems<Item> {
  items: Item[]
  error: unknown
  isLoading: boolean
  hasMore: boolean
  loadMore(): void
  refresh(): Promise<unknown>
}

interface PagedListProps<Item> {
  list: PagedItems<Item>
  renderItem(item: Item, index: number): ReactElement | null
  /** The item's `id` unless given. */
  keyOf?(item: Item): string
  empty: ReactElement
  header?: ReactElement | null
  /** Uses the whole window, not the column. */
  wide?: boolean
}

/** A virtualised list that fetches the next page near its end, and has its loading, empty and error states. */
export function PagedList<Item>({ list, renderItem, keyOf, empty, header, wide }: PagedListProps<Item>): ReactElement {
  const [pulled, setPulled] = useState(false)
  const { bottom } = useSafeAreaInsets()
  const failure = list.error ? <ErrorState error={list.error} onRetry={list.refresh} /> : null
  return (
    <FlatList
      data={list.items}
      renderItem={({ item, index }) => renderItem(item, index)}
      keyExtractor={keyOf}
      ListHeaderComponent={header}
      ListEmptyComponent={list.isLoading ? (failure ?? <LoadingState />) : empty}
      ListFooterComponent={list.hasMore ? (failure ?? <LoadingState />) : null}
      onEndReached={list.loadMore}
      refreshing={pulled}
      onRefresh={() => {
        setPulled(true)
        void list.refresh().finally(() => setPulled(false))
      }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[!wide && columnStyle, styles.fill, { paddingBottom: bottom }]}
    />
  )
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } })
