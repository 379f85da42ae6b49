import { Readable } from 'node:stream'
import type { ReadableStream } from 'node:stream/web'
import { SECOND } from '@cargo/domain'
import { AwsClient } from 'aws4fetch'
import { XMLParser } from 'fast-xml-parser'
import type { Storage } from './storage'

const ANSWER_MS = 30 * SECOND
const RETRIES = 3

/** The store was not reached, or turned the request down. */
export class S3Error extends Error {
  readonly code: string

  constructor(
    message: string,
    readonly status?: number,
    options?: ErrorOptions,
  ) {
    super(message, options)
    this.code = status === undefined || status === 429 || status >= 500 ? 'S3_UNAVAILABLE' : 'S3_REFUSED'
  }
}

interface Listing {
  ListBucketResult: { Contents?: { Key: string }[]; NextContinuationToken?: string }
}

const xml = new XMLParser({ parseTagValue: false, isArray: (name) => name === 'Contents' })

/** `address` is `https://KEY:SECRET@host/bucket?region=…`, with an optional folder after the bucket. */
export function s3Storage(address: string): Storage {
  const { origin, pathname, username, password, searchParams } = new URL(address)
  const [bucket, ...folders] = pathname.split('/').filter(Boolean)
  const prefix = folders.map((folder) => `${folder}/`).join('')
  const client = new AwsClient({
    accessKeyId: decodeURIComponent(username),
    secretAccessKey: decodeURIComponent(password),
    service: 's3',
    region: searchParams.get('region') ?? undefined,
    retries: RETRIES,
  })

  /** The time limit ends with the reply's head, since a download goes at the pace of the phone that reads it. */
  async function send(method: string, path: string, body?: Buffer): Promise<Response> {
    const patience = new AbortController()
    const timer = setTimeout(() => patience.abort(), ANSWER_MS)
    const response = await client
      .fetch(`${origin}/${bucket}${path}`, { method, body, signal: patience.signal })
      .catch((error: Error) => {
        throw new S3Error(`no answer from ${origin}`, undefined, { cause: error.cause ?? error })
      })
      .finally(() => clearTimeout(timer))
    if (response.ok) return response
    const code = xml.parse(await response.text())?.Error?.Code ?? response.statusText
    throw new S3Error(`${origin} answered ${response.status} ${code}`, response.status)
  }

  return {
    put: async (key, bytes) => void (await (await send('PUT', `/${prefix}${key}`, bytes)).text()),
    get: async (key) => Readable.fromWeb((await send('GET', `/${prefix}${key}`)).body as ReadableStream),
    remove: async (key) => void (await (await send('DELETE', `/${prefix}${key}`)).text()),
    async *keys() {
      const query = new URLSearchParams({ 'list-type': '2', prefix: decodeURIComponent(prefix) })
      for (;;) {
        const page = (xml.parse(await (await send('GET', `?${query}`)).text()) as Listing).ListBucketResult
        const keys = (page.Contents ?? []).map(({ Key }) => Key.slice(Key.lastIndexOf('/') + 1))
        // A folder made in a provider's console is an object with no name of its own.
        yield* keys.filter((key) => key !== '' && !key.startsWith('.'))
        if (!page.NextContinuationToken) return
        query.set('continuation-token', page.NextContinuationToken)
      }
    },
  }
}
