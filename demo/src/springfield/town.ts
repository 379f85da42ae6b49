import type { Place } from '@cargo/domain'
import { type Building, buildBuildings } from './buildings'
import { bend, toPoint } from './geometry'
import { buildStreets } from './streetNetwork'
import type { Street } from './streetPlan'

export const TOWN_NAME = 'Springfield'

let built: { streets: Street[]; buildings: Building[] } | undefined

export function town(): NonNullable<typeof built> {
  if (!built) {
    const streets = buildStreets()
    built = { streets, buildings: buildBuildings(streets) }
  }
  return built
}

/** Every address in town, starting with the centre. Each can be reached by road. */
export const springfieldAddresses = (): Place[] =>
  town().buildings.map(({ number, street, middle }) => ({
    address: `${number} ${street}, ${TOWN_NAME}`,
    ...toPoint(bend(middle)),
  }))
