import { type ReactElement, useRef } from 'react'
import { ScrollView } from 'react-native'
import { Text } from './Text'
import { Tile } from './Tile'
import { useFontScale } from './textScale'
import { space } from './theme'

interface TileStripProps<Value> {
  label: string
  options: { value: Value; label: string; text: string; above?: string }[]
  value: Value | undefined
  onChange(value: Value): void
}

const TILE_WIDTH = 88

/** A row of large choices that slides sideways, and opens at the chosen one. */
export function TileStrip<Value>({ label, options, value, onChange }: TileStripProps<Value>): ReactElement {
  const scroller = useRef<ScrollView>(null)
  const width = TILE_WIDTH * Math.min(1.5, Math.max(1, useFontScale()))
  const chosenAt = options.findIndex((option) => option.value === value)
  // Half a tile shows before it, as a sign that the row goes on.
  const openAtChosen = (): void =>
    scroller.current?.scrollTo({ x: Math.max(0, chosenAt - 1.5) * (width + space.xs), animated: false })
  return (
    <ScrollView
      ref={scroller}
      horizontal
      role="radiogroup"
      aria-label={label}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ gap: space.xs }}
      onContentSizeChange={openAtChosen}
    >
      {options.map((option, index) => {
        const ink = index === chosenAt ? 'onSignal' : 'ink'
        return (
          <Tile
            key={String(option.value)}
            label={option.label}
            selected={index === chosenAt}
            style={{ width }}
            onPress={() => onChange(option.value)}
          >
            {option.above && (
              <Text variant="label" color={ink}>
                {option.above}
              </Text>
            )}
            <Text variant="button" color={ink} center>
              {option.text}
            </Text>
          </Tile>
        )
      })}
    </ScrollView>
  )
}
