import { idParams, pickLanguage } from '@cargo/domain'
import type { FastifyInstance, FastifyReply } from 'fastify'
import { z } from 'zod'
import type { Caller } from '../../infra/caller'
import { Refusal } from '../../infra/refusal'
import type { Context } from '../../services/context'
import { earningsCsv } from './earningsCsv'
import { loadReceipt } from './receipt'

/** A receipt or a CSV costs far more than other calls, so each has a smaller allowance: by default, 30 a minute. */
const CALLS_PER_DOWNLOAD = 100

const csvQuery = z.object({
  locale: z
    .string()
    .regex(/^[a-z]{2,3}(-[A-Z]{2})?$/)
    .optional()
    .describe("The spreadsheet's, such as `en-DK`."),
})

const attach = (reply: FastifyReply, name: string, type: string, content: string | Buffer): FastifyReply =>
  reply.type(type).header('content-disposition', `attachment; filename="${name}"`).send(content)

/** These routes reply with files and not JSON, so they are not in the contract. */
export function receiptRoutes(app: FastifyInstance, context: Context): void {
  const uses = Math.ceil(context.settings.REQUESTS_PER_MINUTE / CALLS_PER_DOWNLOAD)
  const waitFor = context.rateLimiter({ name: 'papers', uses, perSeconds: 60 })
  async function count(download: 'receipt' | 'csv', caller: Caller): Promise<void> {
    const retryAfterMs = await waitFor(`${download} ${caller.id}`)
    if (retryAfterMs > 0) throw new Refusal('rate_limited', { retryAfterMs })
  }
  app.get<{ Params: z.output<typeof idParams> }>(
    '/orders/:id/receipt',
    { schema: { summary: 'Download the receipt of a completed job, as a PDF', tags: ['orders'], params: idParams } },
    async ({ caller, params, headers }, reply) => {
      const receipt = await loadReceipt(context, caller, params.id, pickLanguage(headers['accept-language']))
      await count('receipt', caller)
      const { drawReceipt } = await import('./receiptPdf')
      return attach(reply, `receipt-${receipt.number}.pdf`, 'application/pdf', await drawReceipt(receipt))
    },
  )
  app.get<{ Querystring: z.output<typeof csvQuery> }>(
    '/provider/earnings.csv',
    { schema: { summary: 'Download every completed job, as CSV', tags: ['provider'], querystring: csvQuery } },
    async ({ caller, query, headers }, reply) => {
      await count('csv', caller)
      const csv = await earningsCsv(context, caller, pickLanguage(headers['accept-language']), query.locale)
      return attach(reply, 'earnings.csv', 'text/csv; charset=utf-8', csv)
    },
  )
}
