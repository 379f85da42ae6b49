import { type DataExport, toIso } from '@cargo/domain'
import type { Caller } from '../../infra/caller'
import { inPages } from '../../infra/paging'
import { getMe } from '../../market/accounts/account'
import { profileView } from '../../market/providers/profileView'
import { favouritesOf } from '../../market/shortcuts/favourites'
import { placesOf } from '../../market/shortcuts/places'
import { fileUrlOf } from '../../records/files'
import { findMessages, type MessageRow, messageView } from '../../records/orders/messages'
import { findOffers, offerView } from '../../records/orders/offers'
import { loadOrders } from '../../records/orders/orderRecord'
import { orderView } from '../../records/orders/orderView'
import { questionView, visibleQuestions } from '../../records/orders/questions'
import { findBlocks } from '../../records/people/blocks'
import { loadProfile } from '../../records/people/profiles'
import { reportView } from '../../records/reports'
import type { Context } from '../../services/context'
import { exportJobRecords } from './jobExport'

const ORDERS_PER_TURN = 100
const ROWS_PER_TURN = 250

type History = Pick<DataExport, 'orders' | 'amendments' | 'shifts' | 'proof' | 'questions'>

async function exportOrders({ db, clock }: Context, id: string): Promise<History> {
  const history: History = { orders: [], amendments: [], shifts: [], proof: [], questions: [] }
  for (const side of ['client', 'provider'] as const) {
    const own = db.selectFrom('orders').select('id').where(`${side}Id`, '=', id).orderBy('id')
    const pages = inPages<{ id: string }>(ORDERS_PER_TURN, (after, limit) =>
      own
        .where('id', '>', after?.id ?? '')
        .limit(limit)
        .execute(),
    )
    for await (const page of pages) {
      const orders = await loadOrders(db, page)
      const { amendments, shifts, proof } = await exportJobRecords(db, orders)
      history.orders.push(...orders.map((order) => orderView(order, side, clock.now())))
      history.amendments.push(...amendments)
      history.shifts.push(...shifts)
      history.proof.push(...proof)
    }
    const asked = visibleQuestions(db).where(side === 'client' ? 'orders.clientId' : 'questions.providerId', '=', id)
    history.questions = history.questions.concat((await asked.execute()).map((row) => questionView(row, id)))
  }
  return history
}

async function viewsOf<Row, View>(
  view: (row: Row) => View,
  load: (after: Row | undefined, limit: number) => Promise<Row[]>,
): Promise<View[]> {
  const views: View[] = []
  for await (const rows of inPages(ROWS_PER_TURN, load)) views.push(...rows.map(view))
  return views
}

/** Built from the same views as the app's screens, so it shows nothing of others that the app would not. */
export async function exportData(context: Context, caller: Caller): Promise<DataExport> {
  const { db } = context
  const { id } = caller
  const profile = await loadProfile(db, id)
  const reports = await db.selectFrom('reports').selectAll().where('reporterId', '=', id).orderBy('id').execute()
  const files = await db.selectFrom('files').selectAll().where('ownerId', '=', id).execute()
  return {
    exportedAt: toIso(context.clock.now()),
    user: await getMe(context, caller),
    providerProfile: profile ? await profileView(context, profile, id) : null,
    ...(await exportOrders(context, id)),
    offers: await viewsOf(offerView, (after, limit) =>
      findOffers(db, (all) =>
        all
          .where('offers.providerId', '=', id)
          .where(({ eb, refTuple, tuple }) =>
            eb(refTuple('offers.orderId', 'offers.id'), '>', tuple(after?.orderId ?? '', after?.id ?? '')),
          )
          .orderBy('offers.orderId')
          .orderBy('offers.id')
          .limit(limit),
      ),
    ),
    messages: await viewsOf(
      (message: MessageRow) => messageView(message, id),
      (after, limit) =>
        findMessages(db, (all) =>
          all
            .where('senderId', '=', id)
            .where('messages.id', '>', after?.id ?? '')
            .orderBy('messages.id')
            .limit(limit),
        ),
    ),
    places: await placesOf(db, id).execute(),
    favourites: await favouritesOf(db, id),
    blocks: await findBlocks(db, id),
    reports: reports.map(reportView),
    files: files.map((file) => ({ url: fileUrlOf(file.id), contentType: file.contentType, bytes: file.bytes })),
  }
}
