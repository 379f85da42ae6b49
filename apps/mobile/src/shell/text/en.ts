import { en as shared } from '@cargo/domain/text/en'
import { en as notifications } from '../../features/account/notifications/text/en'
import { en as profile } from '../../features/account/profile/text/en'
import { en as signIn } from '../../features/account/signIn/text/en'
import { en as update } from '../../features/account/update/text/en'
import { en as activeOrder } from '../../features/client/activeOrder/text/en'
import { en as home } from '../../features/client/home/text/en'
import { en as newOrder } from '../../features/client/newOrder/text/en'
import { en as offers } from '../../features/client/offers/text/en'
import { en as trackingLink } from '../../features/client/trackingLink/text/en'
import { en as amendments } from '../../features/job/amendments/text/en'
import { en as bill } from '../../features/job/bill/text/en'
import { en as chat } from '../../features/job/chat/text/en'
import { en as completion } from '../../features/job/completion/text/en'
import { en as favourites } from '../../features/job/favourites/text/en'
import { en as history } from '../../features/job/history/text/en'
import { en as orders } from '../../features/job/orders/text/en'
import { en as priceGuide } from '../../features/job/priceGuide/text/en'
import { en as proof } from '../../features/job/proof/text/en'
import { en as questions } from '../../features/job/questions/text/en'
import { en as review } from '../../features/job/review/text/en'
import { en as safety } from '../../features/job/safety/text/en'
import { en as shifts } from '../../features/job/shifts/text/en'
import { en as moderation } from '../../features/moderator/text/en'
import { en as activeJob } from '../../features/provider/activeJob/text/en'
import { en as bidder } from '../../features/provider/bidder/text/en'
import { en as calendar } from '../../features/provider/calendar/text/en'
import { en as earnings } from '../../features/provider/earnings/text/en'
import { en as feed } from '../../features/provider/feed/text/en'
import { en as sharing } from '../../features/provider/positionReporting/text/en'
import { en as verification } from '../../features/provider/verification/text/en'
import { en as location } from '../../features/shared/location/text/en'
import { en as places } from '../../features/shared/places/text/en'
import { en as savedPlaces } from '../../features/shared/savedPlaces/text/en'
import { en as uploads } from '../../features/shared/uploads/text/en'
import { en as vehicleDetails } from '../../features/shared/vehicleDetails/text/en'
import { en as general } from '../../i18n/text/en'
import { en as map } from '../../map/text/en'

/** Each feature's text, under the feature's name. */
export const en = {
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
