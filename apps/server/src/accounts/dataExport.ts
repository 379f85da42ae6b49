import { type DataExport, toIso } from '@cargo/domain'
import { messageView } from '../chat/chat'
import type { Caller, Context } from '../context'
import { fileUrlOf } from '../files/fileUrl'
import { exportJobRecords } from '../jobs/dataExport'
import { offersWithProviders, offerView } from '../offers/offerRecord'
import { loadOrders } from '../orders/orderRecord'
import { orderView } from '../orders/orderView'
import { loadProfile } from '../providers/profileRecord'
import { profileView } from '../providers/profileView'
import { questionView, visibleQuestions } from '../questions/questions'
import { allBlocks } from '../safety/blocks'
import { reportView } from '../safety/reports'
import { favouritesOf } from '../shortcuts/favourites'
import { placesOf } from '../shortcuts/places'
import { getMe } from './account'

/** Built from the same views as the app's screens, so it shows nothing of others that the app would not. */
export async function exportData(context: Context, caller: Caller): Promise<DataExport> {
  const { db } = context
  const { id } = caller
  const now = context.clock.now()
  const profile = await loadProfile(db, id)
  const orders = await loadOrders(db, (all) =>
    all.where((order) => order('orders.clientId', '=', id).or('orders.providerId', '=', id)).orderBy('orders.id'),
  )
  const offers = await offersWithProviders(db).where('offers.providerId', '=', id).orderBy('offers.id').execute()
  const messages = await db.selectFrom('messages').selectAll().where('senderId', '=', id).orderBy('id').execute()
  const reports = await db.selectFrom('reports').selectAll().where('reporterId', '=', id).orderBy('id').execute()
  const files = await db.selectFrom('files').selectAll().where('ownerId', '=', id).execute()
  const questions = await visibleQuestions(db)
    .where((question) => question('questions.providerId', '=', id).or('orders.clientId', '=', id))
    .execute()
  return {
    exportedAt: toIso(now),
    user: await getMe(context, caller),
    providerProfile: profile ? await profileView(context, profile, id) : null,
    orders: orders.map((order) => orderView(order, order.clientId === id ? 'client' : 'provider', now)),
    offers: offers.map(offerView),
    messages: messages.map((message) => messageView(message, id)),
    questions: questions.map((question) => questionView(question, id)),
    ...(await exportJobRecords(db, id, orders)),
    places: await placesOf(db, id).execute(),
    favourites: await favouritesOf(db, id),
    blocks: await allBlocks(db, id),
    reports: reports.map(reportView),
    files: files.map((file) => ({ url: fileUrlOf(file.id), contentType: file.contentType, bytes: file.bytes })),
  }
}
