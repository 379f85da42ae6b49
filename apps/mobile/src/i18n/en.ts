import { sharedText } from '@cargo/domain'
import { common, unit } from './common'

/** Each feature's text, under the feature's name. */
export const en = {
  ...sharedText.en,
  common,
  unit,
} as const
