import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { createStore, useStore } from '../state/store'

const DOUBLE_TAP_MS = 400

const raised = createStore(false)
let timer: ReturnType<typeof setTimeout> | undefined

/** Swallows taps for a moment, so that the second of a double tap cannot hit what the first one uncovered. */
export function raiseTapShield(): void {
  raised.set(true)
  clearTimeout(timer)
  timer = setTimeout(() => raised.set(false), DOUBLE_TAP_MS)
}

/** Render it last, so that it lies over everything. */
export function TapShield(): ReactElement | null {
  if (!useStore(raised)) return null
  return <View aria-hidden collapsable={false} style={StyleSheet.absoluteFill} onStartShouldSetResponder={() => true} />
}
