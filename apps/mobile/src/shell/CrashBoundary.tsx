import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { Component, type ReactNode } from 'react'
import { i18n } from '../i18n'
import { EmptyState, Screen } from '../ui'

interface CrashBoundaryProps {
  back?: boolean
  children: ReactNode
}

/** Keeps a crash to its own screen, and offers a way on. */
export class CrashBoundary extends Component<CrashBoundaryProps, { crashed: boolean }> {
  override state = { crashed: false }

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true }
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children
    return (
      <Screen title={i18n.t('common.appName')} back={this.props.back}>
        <EmptyState
          icon={TriangleAlert}
          title={i18n.t('common.crashed.title')}
          message={i18n.t('common.crashed.message')}
          action={{ label: i18n.t('common.retry'), onPress: () => this.setState({ crashed: false }) }}
        />
      </Screen>
    )
  }
}
