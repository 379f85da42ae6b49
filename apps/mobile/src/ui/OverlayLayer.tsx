import { Component, type ReactElement, type ReactNode, useRef } from 'react'
import { StyleSheet, View } from 'react-native'
import { useBack } from '../platform/back/useBack'
import { outOfReach, useTakeFocus } from '../platform/focus/focus'
import { useAnnouncement } from './useAnnouncement'

interface CrashRelayProps {
  onCrash(error: Error): void
  children: ReactNode
}

class CrashRelay extends Component<CrashRelayProps, { crashed: boolean }> {
  override state = { crashed: false }

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true }
  }

  override componentDidCatch(error: Error): void {
    this.props.onCrash(error)
  }

  override render(): ReactNode {
    return this.state.crashed ? null : this.props.children
  }
}

export interface OverlayLayerProps extends CrashRelayProps {
  title: string | undefined
  /** While another screen is in front of its own, it waits unseen and keeps what was typed. */
  isShown: boolean
  isTop: boolean
  onBack(): void
}

/** One open overlay. Only the top one gets Back, the focus and the screen reader. */
export function OverlayLayer({ title, isShown, isTop, onBack, onCrash, children }: OverlayLayerProps): ReactElement {
  const view = useRef<View>(null)
  useBack(isTop, onBack)
  useTakeFocus(view, isTop)
  useAnnouncement(isTop ? title : undefined)
  return (
    <View
      ref={view}
      collapsable={false}
      style={[StyleSheet.absoluteFill, !isShown && styles.hidden]}
      {...(isTop && { role: 'dialog', 'aria-modal': true, 'aria-label': title, onAccessibilityEscape: onBack })}
      {...outOfReach(!isTop)}
    >
      <CrashRelay onCrash={onCrash}>{children}</CrashRelay>
    </View>
  )
}

const styles = StyleSheet.create({ hidden: { display: 'none' } })
