import type { VehicleKind } from '@cargo/domain'
import type { Person } from './Switchboard'

export interface Provider extends Person {
  kind: VehicleKind
  /** The ratio of this provider's prices to the going rate. */
  markup: number
  /** One of each kind asks a question with each offer, and the cheapest asks for more once the job has begun. */
  habit?: 'asks' | 'haggles'
}
