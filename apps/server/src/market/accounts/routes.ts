import { contract } from '@cargo/domain'
import { DONE, type Router } from '../../infra/http/router'

import type { Context } from '../../services/context'
import { getMe, updateMe } from './account'
import { registerBrowser, registerDevice } from './devices'
import { signOut } from './leaving'
import { refreshSession } from './sessions'
import { requestCode, verifyCode } from './signIn'

export function accountRoutes(route: Router, context: Context): void {
  route(contract.requestCode, ({ body, network, language }) => requestCode(context, { ...body, network, language }))
  route(contract.verifyCode, ({ body, network, language }) => verifyCode(context, { ...body, network, language }))
  route(contract.refreshSession, ({ body }) => refreshSession(context, body.refreshToken))
  route(contract.signOut, ({ caller }) => signOut(context, caller).then(DONE))
  route(contract.getMe, ({ caller }) => getMe(context, caller))
  route(contract.updateMe, ({ caller, body }) => updateMe(context, caller, body))
  route(contract.registerBrowser, ({ caller, body }) => registerBrowser(context, caller, body).then(DONE))
  route(contract.registerDevice, ({ caller, body }) => registerDevice(context, caller, body.pushToken).then(DONE))
}
