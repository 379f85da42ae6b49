import { sharedText } from '@cargo/domain'
import { ru as activeJob } from '../features/activeJob/text/ru'
import { ru as activeOrder } from '../features/activeOrder/text/ru'
import { ru as amendments } from '../features/amendments/text/ru'
import { ru as bill } from '../features/bill/text/ru'
import { ru as calendar } from '../features/calendar/text/ru'
import { ru as chat } from '../features/chat/text/ru'
import { ru as details } from '../features/details/text/ru'
import { ru as earnings } from '../features/earnings/text/ru'
import { ru as favourites } from '../features/favourites/text/ru'
import { ru as feed } from '../features/feed/text/ru'
import { ru as history } from '../features/history/text/ru'
import { ru as home } from '../features/home/text/ru'
import { ru as moderation } from '../features/moderation/text/ru'
import { ru as newOrder } from '../features/newOrder/text/ru'
import { ru as notifications } from '../features/notifications/text/ru'
import { ru as offers } from '../features/offers/text/ru'
import { ru as orderDetail } from '../features/orderDetail/text/ru'
import { ru as orders } from '../features/orders/text/ru'
import { ru as places } from '../features/places/text/ru'
import { ru as priceGuide } from '../features/priceGuide/text/ru'
import { ru as profile } from '../features/profile/text/ru'
import { ru as proof } from '../features/proof/text/ru'
import { ru as questions } from '../features/questions/text/ru'
import { ru as review } from '../features/review/text/ru'
import { ru as safety } from '../features/safety/text/ru'
import { ru as savedPlaces } from '../features/savedPlaces/text/ru'
import { ru as sharing } from '../features/sharing/text/ru'
import { ru as shifts } from '../features/shifts/text/ru'
import { ru as signIn } from '../features/signIn/text/ru'
import { ru as tracking } from '../features/tracking/text/ru'
import { ru as update } from '../features/update/text/ru'
import { ru as uploads } from '../features/uploads/text/ru'
import { ru as verification } from '../features/verification/text/ru'
import { ru as map } from '../platform/map/text/ru'
import { ru as general } from './text/ru'

export const ru = {
  ...sharedText.ru,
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
