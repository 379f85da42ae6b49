import { sharedText } from '@cargo/domain'
import { kk as activeJob } from '../features/activeJob/text/kk'
import { kk as activeOrder } from '../features/activeOrder/text/kk'
import { kk as amendments } from '../features/amendments/text/kk'
import { kk as bill } from '../features/bill/text/kk'
import { kk as calendar } from '../features/calendar/text/kk'
import { kk as chat } from '../features/chat/text/kk'
import { kk as details } from '../features/details/text/kk'
import { kk as earnings } from '../features/earnings/text/kk'
import { kk as favourites } from '../features/favourites/text/kk'
import { kk as feed } from '../features/feed/text/kk'
import { kk as history } from '../features/history/text/kk'
import { kk as home } from '../features/home/text/kk'
import { kk as moderation } from '../features/moderation/text/kk'
import { kk as newOrder } from '../features/newOrder/text/kk'
import { kk as notifications } from '../features/notifications/text/kk'
import { kk as offers } from '../features/offers/text/kk'
import { kk as orderDetail } from '../features/orderDetail/text/kk'
import { kk as orders } from '../features/orders/text/kk'
import { kk as places } from '../features/places/text/kk'
import { kk as priceGuide } from '../features/priceGuide/text/kk'
import { kk as profile } from '../features/profile/text/kk'
import { kk as proof } from '../features/proof/text/kk'
import { kk as questions } from '../features/questions/text/kk'
import { kk as review } from '../features/review/text/kk'
import { kk as safety } from '../features/safety/text/kk'
import { kk as savedPlaces } from '../features/savedPlaces/text/kk'
import { kk as sharing } from '../features/sharing/text/kk'
import { kk as shifts } from '../features/shifts/text/kk'
import { kk as signIn } from '../features/signIn/text/kk'
import { kk as tracking } from '../features/tracking/text/kk'
import { kk as update } from '../features/update/text/kk'
import { kk as uploads } from '../features/uploads/text/kk'
import { kk as verification } from '../features/verification/text/kk'
import { kk as map } from '../platform/map/text/kk'
import { kk as general } from './text/kk'

export const kk = {
  ...sharedText.kk,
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
