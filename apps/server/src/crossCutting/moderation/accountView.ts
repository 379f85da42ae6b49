import type { Account } from '@cargo/domain'
import { isDeleted } from '../../records/people/users'

/** A deleted account loses its name here at once, before erasure removes it. */
export const accountView = (id: string, name: string | null, phone: string | null): Account => ({
  id,
  name: isDeleted({ phone }) ? '' : (name ?? ''),
  phone,
})
