import { contract } from '@cargo/domain'
import { exportData } from '../../crossCutting/privacy/dataExport'
import { FairQueue } from '../../infra/fairQueue'
import { DONE, type Router } from '../../infra/http/router'
import { jsonInTurns } from '../../infra/jsonInTurns'
import type { Context } from '../../services/context'
import { getMe, updateMe } from './account'
import { registerBrowser, registerDevice } from './devices'
import { deleteMe, signOut } from './leaving'
import { refreshSession } from './sessions'
import { requestCode, verifyCode } from './signIn'

export function accountRoutes(route: Router, context: Context): void {
  // Each holds a person's whole history in memory.
  const exports = new FairQueue({ atOnce: 2, mostPerUser: 3 })
  route(contract.requestCode, ({ body, network, language }) => requestCode(context, { ...body, network, language }))
  route(contract.verifyCode, ({ body, network, language }) => verifyCode(context, { ...body, network, language }))
  route(contract.refreshSession, ({ body }) => refreshSession(context, body.refreshToken))
  route(contract.signOut, ({ caller }) => signOut(context, caller).then(DONE))
  route(contract.getMe, ({ caller }) => getMe(context, caller))
  route(contract.updateMe, ({ caller, body }) => updateMe(context, caller, body))
  route(contract.deleteMe, ({ caller }) => deleteMe(context, caller).then(DONE))
  route(contract.exportData, async ({ caller }, reply) => {
    const json = await exports.run(caller.id, async () => jsonInTurns(await exportData(context, caller)))
    return reply.type('application/json; charset=utf-8').send(json)
  })
  route(contract.registerBrowser, ({ caller, body }) => registerBrowser(context, caller, body).then(DONE))
  route(contract.registerDevice, ({ caller, body }) => registerDevice(context, caller, body.pushToken).then(DONE))
}
