import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { HEADER_TABS, useAppNavigation } from '../../navigation/routes'
import { TAB_ICONS } from '../../navigation/tabIcons'
import { ErrorState, IconButton, LoadingState, makeStyles, Screen, Stack, useIsWide } from '../../ui'

interface DeskProps {
  title: string
  subtitle?: string
  /** For a tab that a narrow window opens from the header. */
  inHeader?: boolean
  /** What is selected, beside the list. */
  pane?: ReactNode
  children: ReactNode
}

function HeaderTabs(): ReactElement[] {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  return HEADER_TABS.map((screen) => (
    <IconButton
      key={screen}
      variant="bar"
      icon={TAB_ICONS[screen]}
      label={t(`common.tab.${screen}`)}
      onPress={() => navigation.navigate('Tabs', { screen })}
    />
  ))
}

/** The frame of each of the moderator's tabs. */
export function Desk({ title, subtitle, inHeader, pane, children }: DeskProps): ReactElement {
  const styles = useStyles()
  const wide = useIsWide()
  const actions = !wide && !inHeader && <HeaderTabs />
  return (
    <Screen wide={wide} scroll={false} title={title} subtitle={subtitle} back={inHeader && !wide} actions={actions}>
      <View style={styles.desk}>
        <View style={pane ? styles.beside : styles.alone}>{children}</View>
        {pane}
      </View>
    </Screen>
  )
}

interface DossierProps {
  title: string
  /** Beside a list, where it has no header of its own. */
  inPane?: boolean
  reading: { error: unknown; mutate(): unknown }
  footer?: ReactNode
  /** Nothing until it has loaded. */
  children: ReactNode
}

/** The frame of a person's or an order's page. */
export function Dossier({ title, inPane, reading, footer, children }: DossierProps): ReactElement {
  const styles = useStyles()
  const waiting = reading.error ? (
    <ErrorState error={reading.error} onRetry={() => reading.mutate()} />
  ) : (
    <LoadingState />
  )
  return (
    <Stack grow role="region" aria-label={title}>
      <Screen back wide={useIsWide()} title={inPane ? undefined : title} footer={footer}>
        {children ? (
          <Stack gap="lg" style={styles.page}>
            {children}
          </Stack>
        ) : (
          waiting
        )}
      </Screen>
    </Stack>
  )
}

/** Its `Side`s stand side by side where they fit. */
export function Sides({ children }: { children: ReactNode }): ReactElement {
  return (
    <Stack row wrap gap="lg" style={useStyles().sides}>
      {children}
    </Stack>
  )
}

export function Side({ children }: { children: ReactNode }): ReactElement {
  return (
    <Stack gap="lg" style={useStyles().side}>
      {children}
    </Stack>
  )
}

const useStyles = makeStyles((colors) => ({
  desk: { flex: 1, flexDirection: 'row' },
  alone: { flex: 1 },
  beside: { width: 340, borderRightWidth: 1, borderRightColor: colors.rule, backgroundColor: colors.surface },
  page: { width: '100%', maxWidth: 1040, alignSelf: 'center' },
  sides: { alignItems: 'flex-start' },
  side: { flexGrow: 1, flexShrink: 1, flexBasis: 320, minWidth: 0 },
}))
