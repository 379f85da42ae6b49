import { sharedText } from '@cargo/domain'
import { en as activeJob } from '../features/activeJob/text/en'
import { en as activeOrder } from '../features/activeOrder/text/en'
import { en as amendments } from '../features/amendments/text/en'
import { en as bill } from '../features/bill/text/en'
import { en as calendar } from '../features/calendar/text/en'
import { en as chat } from '../features/chat/text/en'
import { en as details } from '../features/details/text/en'
import { en as earnings } from '../features/earnings/text/en'
import { en as favourites } from '../features/favourites/text/en'
import { en as feed } from '../features/feed/text/en'
import { en as history } from '../features/history/text/en'
import { en as home } from '../features/home/text/en'
import { en as moderation } from '../features/moderation/text/en'
import { en as newOrder } from '../features/newOrder/text/en'
import { en as notifications } from '../features/notifications/text/en'
import { en as offers } from '../features/offers/text/en'
import { en as orderDetail } from '../features/orderDetail/text/en'
import { en as orders } from '../features/orders/text/en'
import { en as places } from '../features/places/text/en'
import { en as priceGuide } from '../features/priceGuide/text/en'
import { en as profile } from '../features/profile/text/en'
import { en as proof } from '../features/proof/text/en'
import { en as questions } from '../features/questions/text/en'
import { en as review } from '../features/review/text/en'
import { en as safety } from '../features/safety/text/en'
import { en as savedPlaces } from '../features/savedPlaces/text/en'
import { en as sharing } from '../features/sharing/text/en'
import { en as shifts } from '../features/shifts/text/en'
import { en as signIn } from '../features/signIn/text/en'
import { en as tracking } from '../features/tracking/text/en'
import { en as update } from '../features/update/text/en'
import { en as uploads } from '../features/uploads/text/en'
import { en as verification } from '../features/verification/text/en'
import { en as map } from '../platform/map/text/en'
import { en as general } from './text/en'

/** Each feature's text, under the feature's name. */
export const en = {
  ...sharedText.en,
  ...general,
  history,
  profile,
  chat,
  signIn,
  orders,
  notifications,
  tracking,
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
  details,
  priceGuide,
  review,
  verification,
  feed,
  orderDetail,
  activeJob,
  bill,
  amendments,
  shifts,
  proof,
  sharing,
  earnings,
  calendar,
  moderation,
  safety,
  update,
} as const
