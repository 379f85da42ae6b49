import { contract } from '@cargo/domain'
import { FairQueue } from '../../infra/fairQueue'
import { DONE, type Router } from '../../infra/http/router'
import { jsonBuffer } from '../../infra/jsonBuffer'
import type { Context } from '../../services/context'
import { exportData } from './dataExport'
import { deleteMe } from './deletion'

export function privacyRoutes(route: Router, context: Context): void {
  // Few exports run at once, because each holds a person's whole history in memory.
  const exports = new FairQueue({ atOnce: 2, mostPerUser: 3 })
  route(contract.deleteMe, ({ caller }) => deleteMe(context, caller).then(DONE))
  route(contract.exportData, async ({ caller }, reply) => {
    const json = await exports.run(caller.id, async () => jsonBuffer(await exportData(context, caller)))
    return reply.type('application/json; charset=utf-8').send(json)
  })
}
