import { describeDatabase } from '@cargo/server/operations'
import type { Settings } from '@cargo/server/settings'

export const count = (number: number, one: string, many = `${one}s`): string =>
  `${number.toLocaleString('en')} ${number === 1 ? one : many}`

export const describePlaces = (settings: Settings): string =>
  `${describeDatabase(settings)}, with files in ${settings.S3_URL ? 'S3' : 'the data folder'}`
