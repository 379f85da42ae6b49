import { z } from 'zod'
import { wholeNumber } from '../input/wholeNumber'
import { LIMITS } from '../limits'

/** One HTTP call. The server's routes, the client's methods and the OpenAPI document all derive from these. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'
  path: string
  summary: string
  /** A call needs sign-in unless it says otherwise. */
  access?: 'public' | 'moderator'
  /** Takes an `Idempotency-Key` header. */
  idempotent?: true
  params?: z.ZodType
  query?: z.ZodType
  body?: z.ZodType
  reply: z.ZodType
}

export type Endpoints = Record<string, Endpoint>

export type ReplyOf<E extends Endpoint> = z.output<E['reply']>

export const idParams = z.object({ id: z.uuid() })

export const userParams = z.object({ userId: z.uuid() })

export const done = z.object({ ok: z.literal(true) })

export const pageQuery = z.object({
  cursor: z
    .string()
    .regex(/^[\w-]{1,80}$/)
    .optional(),
  limit: wholeNumber({ min: 1, max: LIMITS.pageSize }).default(50),
})
export type PageQuery = z.output<typeof pageQuery>

export interface Page<Item> {
  items: Item[]
  next?: string
}

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), next: z.string().optional().describe('Pass it back as `cursor`.') })
