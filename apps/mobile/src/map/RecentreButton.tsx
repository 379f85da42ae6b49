import LocateFixed from 'lucide-react-native/icons/locate-fixed'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { IconButton, space } from '../ui'

/** Lies over a map's corner, `above` whatever covers its bottom edge. */
export function RecentreButton({ above, onPress }: { above: number; onPress(): void }): ReactElement {
  const { t } = useTranslation()
  return (
    <View style={{ position: 'absolute', right: space.md, bottom: above + space.md }}>
      <IconButton icon={LocateFixed} variant="plate" label={t('map.recentre')} onPress={onPress} />
    </View>
  )
}
