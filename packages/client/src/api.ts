import { contract, demoEndpoints, type Endpoint, MINUTE, type ReplyOf, type Upload } from '@cargo/domain'
import type { z } from 'zod'
import { readJson, Transport, type TransportOptions } from './transport'

const endpoints = { ...contract, ...demoEndpoints }

type Part<E, Name extends string> =
  E extends Record<Name, infer Schema extends z.ZodType>
    ? Record<never, never> extends z.input<Schema>
      ? Partial<Record<Name, z.input<Schema>>>
      : Record<Name, z.input<Schema>>
    : unknown

export type CallInput<E extends Endpoint> = Part<E, 'params'> &
  Part<E, 'query'> &
  Part<E, 'body'> & {
    /** Use the same key for every attempt at one write, even after a restart. By default each call makes a new key. */
    idempotencyKey?: string
  }

type Call<E extends Endpoint> = (
  ...input: Record<never, never> extends CallInput<E> ? [input?: CallInput<E>] : [input: CallInput<E>]
) => Promise<ReplyOf<E>>

type Calls = { [Name in keyof typeof endpoints]: Call<(typeof endpoints)[Name]> }

export interface Api extends Calls {
  transport: Transport
  upload(file: Blob, name?: string): Promise<Upload>
  /** Reads an upload by the path that `upload` gave. Add `?size=thumb` for a small copy of a photo. */
  download(url: string): Promise<Blob>
}

interface AnyInput {
  params?: Record<string, string | number>
  query?: Record<string, unknown>
  body?: unknown
  idempotencyKey?: string
}

/** Keys are scoped to one user, so they need to be distinct but not secret. */
export const newIdempotencyKey = (): string =>
  [Date.now(), Math.random() * 2 ** 52, Math.random() * 2 ** 52].map((part) => Math.floor(part).toString(36)).join('-')

function pathOf(endpoint: Endpoint, { params = {}, query = {} }: AnyInput): string {
  const path = endpoint.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''))
  const given = Object.entries(query).flatMap(([name, value]): [string, string][] =>
    value === undefined ? [] : [[name, String(value)]],
  )
  return given.length > 0 ? `${path}?${new URLSearchParams(given)}` : path
}

/** These calls are never retried: the server would refuse the retry even though the first attempt had worked. */
const SINGLE_ATTEMPT: Endpoint[] = [contract.requestCode, contract.verifyCode]
const TRANSFER_TIMEOUT_MS = 2 * MINUTE

/** A typed method for each call in the contract. Sign-in calls only return tokens: write them to the store. */
export function createApi(options: TransportOptions): Api {
  const transport = new Transport(options)
  const call =
    (endpoint: Endpoint) =>
    (input: AnyInput = {}): Promise<unknown> =>
      transport.send({
        method: endpoint.method,
        path: pathOf(endpoint, input),
        body: endpoint.body && JSON.stringify(input.body ?? {}),
        headers: endpoint.idempotent && { 'idempotency-key': input.idempotencyKey ?? newIdempotencyKey() },
        isPublic: endpoint.access === 'public',
        isRepeatable: !SINGLE_ATTEMPT.includes(endpoint),
        read: readJson,
      })
  const calls = Object.fromEntries(Object.entries(endpoints).map(([name, endpoint]) => [name, call(endpoint)]))
  const transfer = { isRepeatable: true, timeoutMs: TRANSFER_TIMEOUT_MS }
  return {
    ...(calls as unknown as Calls),
    transport,
    upload(file, name = 'upload') {
      const body = new FormData()
      body.append('file', file, name)
      return transport.send({
        ...transfer,
        isBulky: true,
        method: 'POST',
        path: '/files',
        body,
        read: readJson<Upload>,
      })
    },
    download: (path) => transport.send({ ...transfer, method: 'GET', path, read: (response) => response.blob() }),
  }
}
