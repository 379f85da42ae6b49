import type { Account } from '@cargo/domain'
import { nameOf } from '../job/orders'

/** A moderator sees every number, so an account without one is deleted. */
export const accountName = ({ name, phone }: Account): string => nameOf({ name, deleted: phone === null })
