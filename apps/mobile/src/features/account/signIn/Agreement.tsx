import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Stack, space, Tappable, Text } from '../../../ui'
import { openPublicPage } from '../publicPages'

const PAGES = ['terms', 'privacy'] as const

export function Agreement(): ReactElement {
  const { t } = useTranslation()
  return (
    <Stack>
      <Text variant="caption" color="inkMuted">
        {t('signIn.agreement')}
      </Text>
      <Stack row wrap style={styles.links}>
        {PAGES.map((page) => (
          <Tappable key={page} role="link" style={styles.link} onPress={() => openPublicPage(page)}>
            <Text variant="caption" style={styles.underlined}>
              {t(`page.${page}`)}
            </Text>
          </Tappable>
        ))}
      </Stack>
    </Stack>
  )
}

const styles = StyleSheet.create({
  links: { columnGap: space.xl },
  link: { justifyContent: 'center' },
  underlined: { textDecorationLine: 'underline', fontWeight: '600' },
})
