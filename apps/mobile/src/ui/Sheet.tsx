import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import {
  Animated,
  type LayoutChangeEvent,
  PanResponder,
  Pressable,
  ScrollView,
  View,
  type ViewStyle,
} from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Footer } from './Screen'
import { scrolling } from './scrolling'
import { useLargeText } from './textScale'
import { makeStyles, radius, space, useIsWide } from './theme'

type Stop = 'peek' | 'half' | 'full'

export interface SheetCover {
  bottom: number
  left: number
}

interface SheetProps {
  /** The drag handle's content. It stays in view unless text is large. */
  header?: ReactNode
  footer?: ReactNode
  initial?: Stop
  /** When this changes, the sheet goes back to its initial height and to the top of its content. */
  news?: string
  /** Turn it off when the child is a list. A scrolling sheet grows no taller than what it holds. */
  scroll?: boolean
  /** How much of the map is hidden, once the sheet has come to rest. */
  onCover?(cover: SheetCover): void
  children?: ReactNode
}

const PANEL_WIDTH = 400
const HALF = 0.56
const LEAST_BODY = 0.25
/** How far a flick carries, in milliseconds at its last speed. */
const FLICK_MS = 180

const measure =
  (set: (height: number) => void) =>
  ({ nativeEvent }: LayoutChangeEvent): void => {
    // A browser reports a screen that is behind another as having no size.
    if (nativeEvent.layout.width > 0) set(Math.ceil(nativeEvent.layout.height))
  }

/** Lies over a map that fills the same parent: a draggable bottom sheet, or a side panel on a wide window. */
export function Sheet({
  header,
  footer,
  initial = 'half',
  news,
  scroll = true,
  onCover,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles()
  const { t } = useTranslation()
  const wide = useIsWide()
  // Pinned, a header in large text would leave no room for the rest.
  const headerScrolls = useLargeText() && scroll
  const insets = useSafeAreaInsets()
  const [stop, setStop] = useState(initial)
  const [room, setRoom] = useState(0)
  const [head, setHead] = useState(0)
  const [foot, setFoot] = useState(0)
  const [content, setContent] = useState(0)
  const [isScrolled, setScrolled] = useState(false)
  const list = useRef<ScrollView>(null)
  useEffect(() => {
    setStop(initial)
    if (news) list.current?.scrollTo({ y: 0, animated: false })
  }, [initial, news])

  const heights = useMemo(() => {
    const most = Math.min(scroll ? content : Infinity, Math.max(0, room - insets.top - head - foot))
    return { peek: 0, half: Math.min(most, Math.max(room * LEAST_BODY, room * HALF - head - foot)), full: most }
  }, [scroll, content, room, insets.top, head, foot])
  const { height, dragHandlers } = useDrag(heights, stop, setStop)

  const bottom = wide ? 0 : head + heights[stop] + foot
  const left = wide ? PANEL_WIDTH : 0
  const report = useEffectEvent((cover: SheetCover) => onCover?.(cover))
  useEffect(() => report({ bottom, left }), [bottom, left])

  const expanded = heights[stop] >= heights.full
  return (
    <View style={styles.room} onLayout={measure(setRoom)}>
      <View style={wide ? [styles.panel, { paddingTop: insets.top + space.lg }] : styles.sheet}>
        <View onLayout={measure(setHead)} {...(!wide && dragHandlers)} style={styles.head}>
          {!wide && (
            <Pressable
              role="button"
              aria-label={t(expanded ? 'common.collapse' : 'common.expand')}
              hitSlop={space.md}
              style={styles.handle}
              onPress={() => setStop(expanded ? 'peek' : 'full')}
            >
              <View style={styles.grip} />
            </Pressable>
          )}
          {!headerScrolls && header}
          {isScrolled && <View style={styles.edge} />}
        </View>
        <Animated.View style={wide ? styles.fill : { height, overflow: 'hidden' }}>
          {scroll ? (
            <ScrollView
              ref={list}
              {...scrolling}
              scrollEventThrottle={100}
              onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > 0)}
            >
              <View onLayout={measure(setContent)}>
                {headerScrolls && header}
                {children}
              </View>
            </ScrollView>
          ) : (
            children
          )}
        </Animated.View>
        <View onLayout={measure(setFoot)}>
          {footer ? <Footer>{footer}</Footer> : <View style={{ height: insets.bottom }} />}
        </View>
      </View>
    </View>
  )
}

interface Drag {
  height: Animated.Value
  dragHandlers: ReturnType<typeof PanResponder.create>['panHandlers']
}

function useDrag(heights: Record<Stop, number>, stop: Stop, setStop: (stop: Stop) => void): Drag {
  const [height] = useState(() => new Animated.Value(0))
  const latest = useRef({ heights, stop })
  useEffect(() => {
    latest.current = { heights, stop }
  })
  const resting = heights[stop]
  useEffect(() => slide(height, resting), [height, resting])

  const [responder] = useState(() => {
    const draggedTo = (distance: number): number => {
      const { heights, stop } = latest.current
      return Math.min(heights.full, Math.max(0, heights[stop] - distance))
    }
    const settle = (distance: number): void => {
      const { heights } = latest.current
      const gap = (candidate: Stop): number => Math.abs(heights[candidate] - draggedTo(distance))
      const nearest = (['half', 'peek', 'full'] as const).reduce((best, next) => (gap(next) < gap(best) ? next : best))
      setStop(nearest)
      slide(height, heights[nearest])
    }
    return PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onMoveShouldSetPanResponderCapture: (_, { dx, dy }) => Math.abs(dy) > 6 && Math.abs(dy) > Math.abs(dx),
      onPanResponderMove: (_, { dy }) => height.setValue(draggedTo(dy)),
      onPanResponderRelease: (_, { dy, vy }) => settle(dy + vy * FLICK_MS),
      onPanResponderTerminate: () => settle(0),
    })
  })
  return { height, dragHandlers: responder.panHandlers }
}

function slide(height: Animated.Value, toValue: number): void {
  Animated.timing(height, { toValue, duration: 180, useNativeDriver: false }).start()
}

const useStyles = makeStyles((colors) => ({
  room: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  sheet: {
    backgroundColor: colors.surface,
    borderTopLeftRadius: radius,
    borderTopRightRadius: radius,
    boxShadow: '0 -2px 12px #00000040',
  },
  panel: { flex: 1, width: PANEL_WIDTH, backgroundColor: colors.surface, boxShadow: '2px 0 12px #00000040' },
  fill: { flex: 1 },
  // Dragging with a mouse would select the header's text.
  head: { userSelect: 'none' } as ViewStyle,
  // Marks where the content slides under the header.
  edge: { position: 'absolute', right: 0, bottom: 0, left: 0, height: 1, backgroundColor: colors.rule },
  handle: { height: 24, alignItems: 'center', justifyContent: 'center' },
  grip: { width: 44, height: 4, backgroundColor: colors.outline },
}))
