import { type Api, ApiError, createApi } from '@cargo/client'
import type { Tokens } from '@cargo/domain'
import { type History, isInconclusive } from '../history'
import type { Stage } from '../stage/stage'

export interface World {
  stage: Stage
  history: History
}

export interface Account {
  id: string
  api: Api
  tokens: Tokens
}

export const newPhone = ({ history }: World): string => `+7701${2_000_000 + history.unique()}`

/** By a code from the relay. Null when a fault got in the way: neither call can be repeated. */
export async function signIn({ stage, history }: World, phone: string): Promise<Account | null> {
  const api = createApi({ baseUrl: stage.balancer.url })
  try {
    await api.requestCode({ body: { phone } })
    const { user, ...tokens } = await api.verifyCode({ body: { phone, code: stage.relay.codes.get(phone) ?? '' } })
    history.record({ kind: 'signIn', phone, userId: user.id, outcome: 'acknowledged', answer: user.id })
    await api.transport.tokens.write(tokens)
    return { id: user.id, api, tokens }
  } catch (error) {
    if (isInconclusive(error)) return null
    if (!(error instanceof ApiError)) throw error
    history.record({ kind: 'signIn', phone, userId: '', outcome: 'refused', answer: error.code })
    return null
  }
}
