import { NavigationContext, NavigationRouteContext } from '@react-navigation/native'
import { type ContextType, createContext, type ReactElement, type ReactNode, use, useMemo, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { outOfReach } from '../platform/focus/focus'
import { OverlayLayer, type OverlayLayerProps } from './OverlayLayer'

interface Layer extends Omit<OverlayLayerProps, 'isTop'> {
  navigation: ContextType<typeof NavigationContext>
  route: ContextType<typeof NavigationRouteContext>
}

interface Layers {
  /** A new layer goes on top, and a known one keeps its place. */
  put(id: string, layer: Layer): void
  remove(id: string): void
}

const LayersContext = createContext<Layers | null>(null)

export function useLayers(): Layers {
  const layers = use(LayersContext)
  if (!layers) throw new Error('An overlay needs an OverlayHost')
  return layers
}

/**
 * Draws every open overlay over its children, in the app's own window. React Native's Modal is not used:
 * iOS refuses one while another Modal, a picker or a share sheet is open or closing, and its unseen view then takes
 * every touch. On Android it is a second window, and the keyboard is reported only for the first.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const [open, setOpen] = useState<ReadonlyMap<string, Layer>>(new Map())
  const layers = useMemo<Layers>(
    () => ({
      put: (id, layer) => setOpen((before) => new Map(before).set(id, layer)),
      remove: (id) => setOpen((before) => new Map([...before].filter(([other]) => other !== id))),
    }),
    [],
  )
  const top = [...open.values()].findLast(({ isShown }) => isShown)
  return (
    <LayersContext value={layers}>
      <View collapsable={false} style={styles.fill}>
        <View collapsable={false} style={styles.fill} {...outOfReach(top !== undefined)}>
          {children}
        </View>
        {[...open].map(([id, layer]) => (
          <NavigationContext key={id} value={layer.navigation}>
            <NavigationRouteContext value={layer.route}>
              <OverlayLayer {...layer} isTop={layer === top} />
            </NavigationRouteContext>
          </NavigationContext>
        ))}
      </View>
    </LayersContext>
  )
}

const styles = StyleSheet.create({ fill: { flex: 1 } })
