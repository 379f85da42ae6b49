import type { Engine } from '../engines'
import { applications } from './0007/applications'
import { bidding } from './0007/bidding'
import { figures } from './0007/figures'
import { moderation } from './0007/moderation'
import { places } from './0007/places'
import { proofs } from './0007/proofs'
import { routes } from './0007/routes'
import { settling } from './0007/settling'
import { timeline } from './0007/timeline'

export function looseEnds({ setting }: Engine): string {
  const isSqlite = setting === 'DATA_DIR'
  return [
    places,
    moderation,
    bidding(isSqlite),
    settling,
    applications,
    figures(isSqlite),
    proofs,
    timeline,
    routes,
  ].join(';')
}
