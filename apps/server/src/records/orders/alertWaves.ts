import { v7 as uuid } from 'uuid'
import { codecOf, type Row } from '../codec'
import type { Transaction } from '../transaction'

const alertWaves = codecOf<'alertWaves'>({ providerIds: 'json' })

export async function queueAlertWaves(tx: Transaction, orderId: string, waves: string[][]): Promise<void> {
  const rows = waves.map((providerIds) => alertWaves.encode({ id: uuid(), orderId, providerIds }))
  await tx.db.insertInto('alertWaves').values(rows).execute()
  tx.publish({ type: 'alertsQueued' })
}

/** Removes the oldest wave and gives it. Gives nothing if there is none, or if another server took it first. */
export async function takeAlertWave({ db }: Transaction): Promise<Row<'alertWaves'> | undefined> {
  const oldest = db.selectFrom('alertWaves').select('id').orderBy('id').limit(1)
  const wave = await db.deleteFrom('alertWaves').where('id', '=', oldest).returningAll().executeTakeFirst()
  return wave && alertWaves.decode(wave)
}
