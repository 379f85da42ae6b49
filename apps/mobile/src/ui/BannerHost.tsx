import Bell from 'lucide-react-native/icons/bell'
import Check from 'lucide-react-native/icons/check'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Info from 'lucide-react-native/icons/info'
import X from 'lucide-react-native/icons/x'
import { type ReactElement, type ReactNode, useLayoutEffect, useState, useSyncExternalStore } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { type Banners, banners } from '../platform/toast/banners'
import { IconButton } from './Button'
import { Icon } from './Icon'
import { useKeyboardShown } from './Insets'
import { columnStyle, Stack } from './Stack'
import { Tappable } from './Tappable'
import { raiseTapShield } from './TapShield'
import { Text } from './Text'
import { PinnedText, useLargeText } from './textScale'
import { type ColorName, makeStyles, space, useTheme } from './theme'
import { useAnnouncement } from './useAnnouncement'

const LOOKS = {
  done: { icon: Check, fill: 'goSoft', ink: 'go' },
  error: { icon: CircleAlert, fill: 'stopSoft', ink: 'stop' },
  info: { icon: Info, fill: 'surface', ink: 'ink' },
} as const

interface StripProps {
  slot: keyof Banners
  words: { title: string; message?: string }
  fill: ColorName
  children: ReactNode
}

function Strip({ slot, words, fill, children }: StripProps): ReactElement {
  const styles = useStyles()
  const { colors } = useTheme()
  const { t } = useTranslation()
  useAnnouncement([words.title, words.message].filter(Boolean).join('. '))
  // It shrinks only for the keyboard, so a run of alerts soon leaves the screen still.
  const [minHeight, setMinHeight] = useState(0)
  const isTyping = useKeyboardShown()
  // The screen moves as a banner comes, grows and goes, so a tap already on its way would hit something else.
  useLayoutEffect(() => {
    raiseTapShield()
    return raiseTapShield
  }, [minHeight])
  return (
    <View
      role="alert"
      style={[styles.strip, { backgroundColor: colors[fill] }, !isTyping && { minHeight }]}
      onLayout={({ nativeEvent }) => setMinHeight(Math.max(minHeight, Math.floor(nativeEvent.layout.height)))}
    >
      <Stack row style={[columnStyle, styles.row]}>
        <PinnedText>{children}</PinnedText>
        <IconButton icon={X} label={t('common.hideNotice')} onPress={() => banners.hide(slot)} />
      </Stack>
    </View>
  )
}

/** Takes room of its own above the screens and their dialogs, so it covers nothing and need not be closed. */
export function BannerHost(): ReactElement {
  const styles = useStyles()
  const shown = useSyncExternalStore(banners.subscribe, banners.get)
  const newsSlot = shown.news ? 'news' : 'broadcast'
  const { [newsSlot]: news, outcome } = shown
  // The keyboard and large text leave the screen little room to give.
  const isTyping = useKeyboardShown()
  const isLarge = useLargeText()
  const look = LOOKS[outcome?.kind ?? 'info']
  return (
    <>
      {news && (
        <Strip slot={newsSlot} words={news} fill="noticeSoft">
          <Tappable style={styles.content} onPress={news.open}>
            <Icon as={Bell} />
            <Stack grow>
              <Text variant="strong" numberOfLines={2}>
                {news.title}
              </Text>
              {/* A chat message can be pages long, and a tap shows the rest. */}
              <Text variant="caption" numberOfLines={isTyping || isLarge ? 1 : 3}>
                {news.message}
              </Text>
            </Stack>
          </Tappable>
        </Strip>
      )}
      {outcome && (
        <Strip slot="outcome" words={outcome} fill={look.fill}>
          <View style={styles.content}>
            <Icon as={look.icon} color={look.ink} />
            <Stack grow>
              <Text variant="strong">{outcome.title}</Text>
              {outcome.message ? <Text selectable>{outcome.message}</Text> : null}
            </Stack>
          </View>
        </Strip>
      )}
    </>
  )
}

const useStyles = makeStyles((colors) => ({
  strip: { justifyContent: 'center', borderBottomWidth: 1, borderBottomColor: colors.rule },
  row: { paddingRight: space.xs },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.lg,
    paddingVertical: space.sm,
  },
}))
