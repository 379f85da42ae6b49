import { sharedText } from '@cargo/domain'
import { en as notifications } from '../features/notifications/text/en'
import { en as orders } from '../features/orders/text/en'
import { en as signIn } from '../features/signIn/text/en'
import { en as tracking } from '../features/tracking/text/en'
import { en as uploads } from '../features/uploads/text/en'
import { common, unit } from './common'

/** Each feature's text, under the feature's name. */
export const en = {
  ...sharedText.en,
  common,
  unit,
  signIn,
  orders,
  notifications,
  tracking,
  uploads,
} as const
