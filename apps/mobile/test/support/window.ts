import { act, screen } from '@testing-library/react-native'
import { DeviceEventEmitter, Platform, StyleSheet } from 'react-native'

const WINDOW = { x: 0, y: 0, width: 360, height: 740 }

const viewsAround = (node) =>
  node ? [...(typeof node.type === 'string' ? [node] : []), ...viewsAround(node.parent)] : []

/** Android's Back, or VoiceOver's gesture for it. */
export const goBack = () =>
  act(async () => {
    if (Platform.OS === 'android') DeviceEventEmitter.emit('hardwareBackPress')
    else screen.UNSAFE_getAllByProps({ role: 'dialog' }).at(-1).props.onAccessibilityEscape()
  })

/** Tells the views around a node how high the window is. */
export const layOut = (node, height = WINDOW.height) =>
  act(async () => {
    const event = { persist() {}, nativeEvent: { layout: { ...WINDOW, height } } }
    for (const view of viewsAround(node)) view.props.onLayout?.(event)
  })

/** Android watches the keyboard only from the main window's root view, and a Modal is another window. */
export const showKeyboard = (field, height) =>
  act(async () => {
    const event = { endCoordinates: { screenX: 0, screenY: WINDOW.height - height, width: WINDOW.width, height } }
    const isInModal = viewsAround(field).some(({ type }) => type === 'Modal')
    if (Platform.OS === 'ios') DeviceEventEmitter.emit('keyboardWillShow', event)
    else if (!isInModal) DeviceEventEmitter.emit('keyboardDidShow', event)
  })

/** The widest strip that any view around a node keeps free along its bottom edge. */
export const clearanceBelow = (node) =>
  Math.max(...viewsAround(node).map(({ props }) => StyleSheet.flatten(props.style)?.paddingBottom ?? 0))

export const scrolls = (node) => viewsAround(node).some(({ type }) => type === 'RCTScrollView')

/** On an iPhone a Modal stays upright unless it lists more orientations. */
export const turnsWithPhone = (node) =>
  viewsAround(node).every(({ type, props }) => type !== 'Modal' || props.supportedOrientations?.includes('landscape'))
