import { z } from 'zod'
import { choice, fileUrl, isoTime } from '../input/common'
import { plainDigits } from '../input/digits'
import { issue } from '../input/issue'
import type { OrderStatus } from '../orders/status'

const PROOF_TYPES = ['arrived', 'loading', 'handover', 'code'] as const
export type ProofType = (typeof PROOF_TYPES)[number]

export const proofSchema = z.object({
  id: z.string(),
  orderId: z.string(),
  type: z.enum(PROOF_TYPES).describe('`loading` and `handover` are photos; `code` is the right hand-over code.'),
  photoUrl: z.string().nullable(),
  distanceKm: z
    .number()
    .nullable()
    .describe('For `arrived`: how far from the pickup the vehicle was, if that is known.'),
  at: isoTime.describe('When the server received it.'),
  late: z.boolean().describe('A photo that the server received after its stage.'),
  addedAt: isoTime.nullable().describe("When a photo was added, by the provider's clock, if that is plausible."),
})
export type Proof = z.infer<typeof proofSchema>

export const proofFormSchema = z
  .object({
    type: choice(['arrived', 'loading', 'handover']),
    photoUrl: fileUrl.optional(),
    addedAt: isoTime.optional().describe('When the photo was added, since it may have waited for signal.'),
  })
  .refine(({ type, photoUrl }) => (type === 'arrived') === !photoUrl, {
    path: ['photoUrl'],
    error: issue('photoRequired'),
  })
export type ProofForm = z.output<typeof proofFormSchema>

/** Whether the job is at this proof's own stage. See also `canProveLate`. */
export function canProve(
  type: ProofForm['type'],
  { status, dropoff }: { status: OrderStatus; dropoff: object | null },
): boolean {
  if (type === 'arrived') return status === 'enRoute'
  return status === (type === 'handover' && dropoff ? 'inTransit' : 'loading')
}

export const HANDOVER_CODE_DIGITS = 4

export const handoverCodeSchema = z
  .string()
  .overwrite((typed) => plainDigits(typed).replace(/[\s-]/g, ''))
  .refine((code) => code.length === HANDOVER_CODE_DIGITS && /^\d+$/.test(code), { error: issue('handoverCodeFormat') })
