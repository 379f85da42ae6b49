import type { Role } from '@cargo/domain'
import type { DemoClock } from '../DemoClock'
import type { Town } from '../town/Town'
import type { BackOffice } from './BackOffice'
import type { Person } from './Switchboard'

/** What all simulated people share. */
export interface World {
  clock: DemoClock
  town: Town
  backOffice: BackOffice
  /** Signs a new simulated person in. */
  enrol(name: string, role: Role): Promise<Person>
  isVisitor(userId: string): boolean
  /** The visitors who have won an order since the start. */
  winners: Set<string>
}
