import { kk as shared } from '@cargo/domain/text/kk'
import { kk as notifications } from '../../features/account/notifications/text/kk'
import { kk as profile } from '../../features/account/profile/text/kk'
import { kk as signIn } from '../../features/account/signIn/text/kk'
import { kk as update } from '../../features/account/update/text/kk'
import { kk as activeOrder } from '../../features/client/activeOrder/text/kk'
import { kk as home } from '../../features/client/home/text/kk'
import { kk as newOrder } from '../../features/client/newOrder/text/kk'
import { kk as offers } from '../../features/client/offers/text/kk'
import { kk as trackingLink } from '../../features/client/trackingLink/text/kk'
import { kk as amendments } from '../../features/job/amendments/text/kk'
import { kk as bill } from '../../features/job/bill/text/kk'
import { kk as chat } from '../../features/job/chat/text/kk'
import { kk as completion } from '../../features/job/completion/text/kk'
import { kk as favourites } from '../../features/job/favourites/text/kk'
import { kk as history } from '../../features/job/history/text/kk'
import { kk as orders } from '../../features/job/orders/text/kk'
import { kk as priceGuide } from '../../features/job/priceGuide/text/kk'
import { kk as proof } from '../../features/job/proof/text/kk'
import { kk as questions } from '../../features/job/questions/text/kk'
import { kk as review } from '../../features/job/review/text/kk'
import { kk as safety } from '../../features/job/safety/text/kk'
import { kk as shifts } from '../../features/job/shifts/text/kk'
import { kk as moderation } from '../../features/moderator/text/kk'
import { kk as activeJob } from '../../features/provider/activeJob/text/kk'
import { kk as bidder } from '../../features/provider/bidder/text/kk'
import { kk as calendar } from '../../features/provider/calendar/text/kk'
import { kk as earnings } from '../../features/provider/earnings/text/kk'
import { kk as feed } from '../../features/provider/feed/text/kk'
import { kk as sharing } from '../../features/provider/positionReporting/text/kk'
import { kk as verification } from '../../features/provider/verification/text/kk'
import { kk as location } from '../../features/shared/location/text/kk'
import { kk as places } from '../../features/shared/places/text/kk'
import { kk as savedPlaces } from '../../features/shared/savedPlaces/text/kk'
import { kk as uploads } from '../../features/shared/uploads/text/kk'
import { kk as vehicleDetails } from '../../features/shared/vehicleDetails/text/kk'
import { kk as general } from '../../i18n/text/kk'
import { kk as map } from '../../map/text/kk'

export const kk = {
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
