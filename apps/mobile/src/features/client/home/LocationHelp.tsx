import Building from 'lucide-react-native/icons/building'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Icon, Row, Stack, space } from '../../../ui'
import { LocationNotice } from '../../shared/location/LocationNotice'
import { useLocationAccess } from '../../shared/location/locationAccess'
import { CityPicker, chooseCity } from '../../shared/places'

/** Without a position, a chosen city says where to look. */
export function LocationHelp({ cityName }: { cityName: string | null }): ReactElement {
  const { t } = useTranslation()
  const [isChoosing, setChoosing] = useState(false)
  const isAllowingEasiest = useLocationAccess() === 'notAsked' && !cityName
  const notice = (
    <Stack style={{ paddingHorizontal: space.lg, paddingVertical: space.sm }}>
      <LocationNotice purpose="client" />
    </Stack>
  )
  return (
    <>
      {isAllowingEasiest && notice}
      <Row
        title={cityName ?? t('home.chooseCity')}
        subtitle={t(cityName ? 'home.changeCity' : 'home.chooseCityHint')}
        leading={<Icon as={Building} />}
        onPress={() => setChoosing(true)}
      />
      {!isAllowingEasiest && notice}
      <CityPicker visible={isChoosing} onPick={chooseCity} onClose={() => setChoosing(false)} />
    </>
  )
}
