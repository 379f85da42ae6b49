import { NavigationContext } from '@react-navigation/native'
import ArrowLeft from 'lucide-react-native/icons/arrow-left'
import { type ReactElement, type ReactNode, type Ref, use } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { IconButton } from './Button'
import { Overlay } from './Overlay'
import { Column, columnStyle, Stack } from './Stack'
import { scrolling } from './scrolling'
import { Text } from './Text'
import { PinnedText } from './textScale'
import { makeStyles, space } from './theme'

interface HeaderProps {
  title: string
  subtitle?: string
  /** Shows the way back. `onBack` does too, and replaces what it does. */
  back?: boolean
  onBack?(): void
  actions?: ReactNode
  /** Uses the whole window, not the column. */
  wide?: boolean
}

export function Header({ title, subtitle, back, onBack, actions, wide }: HeaderProps): ReactElement {
  const styles = useStyles()
  const { t } = useTranslation()
  const navigation = use(NavigationContext)
  const goBack = onBack ?? (back ? () => navigation?.goBack() : undefined)
  return (
    <View style={[styles.header, { paddingTop: useSafeAreaInsets().top }]}>
      <Stack row style={[styles.headerRow, !wide && columnStyle]}>
        {goBack && <IconButton icon={ArrowLeft} variant="bar" label={t('common.back')} onPress={goBack} />}
        <Stack grow style={goBack ? styles.titleAfterBack : styles.title}>
          <PinnedText>
            <Text variant="title" color="onBar" heading numberOfLines={2}>
              {title}
            </Text>
            {subtitle ? (
              <Text variant="caption" color="onBarMuted" numberOfLines={2}>
                {subtitle}
              </Text>
            ) : null}
          </PinnedText>
        </Stack>
        {actions}
      </Stack>
    </View>
  )
}

/** Holds the main action on the bottom edge, clear of the home bar. */
export function Footer({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles()
  return (
    <View style={[styles.footer, { paddingBottom: useSafeAreaInsets().bottom }]}>
      <Column gap="sm" style={styles.footerColumn}>
        <PinnedText>{children}</PinnedText>
      </Column>
    </View>
  )
}

interface ScreenProps extends Partial<HeaderProps> {
  footer?: ReactNode
  /** Turn it off for a list or a map, which then fills the screen. */
  scroll?: boolean
  padded?: boolean
  scrollRef?: Ref<ScrollView>
  children: ReactNode
}

export function Screen(props: ScreenProps): ReactElement {
  const { title, footer, scroll = true, padded = true, scrollRef, children, ...header } = props
  const styles = useStyles()
  const { bottom } = useSafeAreaInsets()
  return (
    <View style={styles.screen}>
      {title !== undefined && <Header title={title} {...header} />}
      {scroll ? (
        <ScrollView
          ref={scrollRef}
          {...scrolling}
          contentContainerStyle={[styles.fill, { paddingBottom: footer ? 0 : bottom }]}
        >
          <Stack gap="lg" pad={padded} style={[styles.fill, !header.wide && columnStyle]}>
            {children}
          </Stack>
        </ScrollView>
      ) : (
        <Stack grow>{children}</Stack>
      )}
      {footer ? <Footer>{footer}</Footer> : null}
    </View>
  )
}

/** A screen over the current one, for a picker or a viewer. Render it only while it is open. */
export function ModalScreen({ onClose, ...screen }: ScreenProps & { onClose(): void }): ReactElement {
  return (
    <Overlay title={screen.title} onBack={onClose}>
      <Screen onBack={onClose} {...screen} />
    </Overlay>
  )
}

const useStyles = makeStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  fill: { flexGrow: 1 },
  header: { backgroundColor: colors.bar },
  headerRow: { minHeight: 56, padding: space.xs },
  title: { paddingHorizontal: space.md },
  titleAfterBack: { paddingHorizontal: space.xs },
  footer: { backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.rule },
  footerColumn: { paddingHorizontal: space.lg, paddingVertical: space.md },
}))
