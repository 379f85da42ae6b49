import { ru as shared } from '@cargo/domain/text/ru'
import { ru as notifications } from '../../features/account/notifications/text/ru'
import { ru as profile } from '../../features/account/profile/text/ru'
import { ru as signIn } from '../../features/account/signIn/text/ru'
import { ru as update } from '../../features/account/update/text/ru'
import { ru as activeOrder } from '../../features/client/activeOrder/text/ru'
import { ru as home } from '../../features/client/home/text/ru'
import { ru as newOrder } from '../../features/client/newOrder/text/ru'
import { ru as offers } from '../../features/client/offers/text/ru'
import { ru as trackingLink } from '../../features/client/trackingLink/text/ru'
import { ru as amendments } from '../../features/job/amendments/text/ru'
import { ru as bill } from '../../features/job/bill/text/ru'
import { ru as chat } from '../../features/job/chat/text/ru'
import { ru as completion } from '../../features/job/completion/text/ru'
import { ru as favourites } from '../../features/job/favourites/text/ru'
import { ru as history } from '../../features/job/history/text/ru'
import { ru as orders } from '../../features/job/orders/text/ru'
import { ru as priceGuide } from '../../features/job/priceGuide/text/ru'
import { ru as proof } from '../../features/job/proof/text/ru'
import { ru as questions } from '../../features/job/questions/text/ru'
import { ru as review } from '../../features/job/review/text/ru'
import { ru as safety } from '../../features/job/safety/text/ru'
import { ru as shifts } from '../../features/job/shifts/text/ru'
import { ru as moderation } from '../../features/moderator/text/ru'
import { ru as activeJob } from '../../features/provider/activeJob/text/ru'
import { ru as bidder } from '../../features/provider/bidder/text/ru'
import { ru as calendar } from '../../features/provider/calendar/text/ru'
import { ru as earnings } from '../../features/provider/earnings/text/ru'
import { ru as feed } from '../../features/provider/feed/text/ru'
import { ru as sharing } from '../../features/provider/positionReporting/text/ru'
import { ru as verification } from '../../features/provider/verification/text/ru'
import { ru as location } from '../../features/shared/location/text/ru'
import { ru as places } from '../../features/shared/places/text/ru'
import { ru as savedPlaces } from '../../features/shared/savedPlaces/text/ru'
import { ru as uploads } from '../../features/shared/uploads/text/ru'
import { ru as vehicleDetails } from '../../features/shared/vehicleDetails/text/ru'
import { ru as general } from '../../i18n/text/ru'
import { ru as map } from '../../map/text/ru'

export const ru = {
  ...shared,
  ...general,
  history,
  profile,
  chat,
  signIn,
  orders,
  notifications,
  location,
  uploads,
  map,
  activeOrder,
  home,
  newOrder,
  offers,
  questions,
  favourites,
  places,
  savedPlaces,
  vehicleDetails,
  priceGuide,
  review,
  verification,
  feed,
  bidder,
  activeJob,
  bill,
  completion,
  amendments,
  shifts,
  proof,
  trackingLink,
  earnings,
  calendar,
  sharing,
  moderation,
  safety,
  update,
} as const
