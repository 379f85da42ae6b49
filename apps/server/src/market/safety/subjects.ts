import type { ReportSubject } from '@cargo/domain'
import type { Caller } from '../../infra/caller'
import { found } from '../../infra/refusal'
import { announceChange } from '../../records/events'
import { loadViewer, sideOf, standingOf } from '../../records/orders/access'
import { hideMessage } from '../../records/orders/messages'
import { loadOrder, saveOrder, touchOrder } from '../../records/orders/orderRecord'
import { lockOrder } from '../../records/orders/orders'
import { orderView } from '../../records/orders/orderView'
import { visibleQuestions } from '../../records/orders/questions'
import { hideReview, loadReview } from '../../records/orders/reviews'
import { acquaintance } from '../../records/people/acquaintance'
import { indexPeople } from '../../records/people/searchIndex'
import { loadUser, lockUser, updateUser } from '../../records/people/users'
import type { Transaction } from '../../records/transaction'
import { releaseFiles } from '../../services/files/attachments'
import { cancelAsModerator } from '../orders/ending'
import { recomputeRating } from '../reviews/saveReview'

export interface Evidence {
  accusedId: string
  content: string
  photoIds: string[]
  /** Null for a person, who belongs to no one order. */
  orderId: string | null
}

/** What each kind of thing means to a report: who answers for it, and how it is taken down. */
interface Subject {
  /** Null unless the reporter can see it. */
  evidence(tx: Transaction, reporter: Caller, id: string): Promise<Evidence | null>
  hide(tx: Transaction, moderator: Caller, id: string): Promise<void>
}

const user: Subject = {
  async evidence({ db }, reporter, id) {
    if (!(await acquaintance(db, reporter.id, id))) return null
    const { name, photoId } = found(await loadUser(db, id))
    return { accusedId: id, content: name, photoIds: photoId ? [photoId] : [], orderId: null }
  },
  // With no name, the app asks for one at its next start.
  async hide(tx, _moderator, id) {
    const { name, removedName, photoId } = found(await lockUser(tx, 'id', id))
    await releaseFiles(tx, photoId ? [photoId] : [])
    await updateUser(tx, id, { name: '', removedName: name || removedName, photoId: null })
    await indexPeople(tx, [id])
    announceChange(tx, [id], null)
  },
}

const order: Subject = {
  async evidence({ db, now }, reporter, id) {
    const posted = await loadOrder(db, id)
    const standing = posted && standingOf(posted, await loadViewer(db, reporter))
    if (!posted || !standing) return null
    // When a client reports their own job, the report is about the provider's conduct.
    const accusedId = posted.clientId === reporter.id ? posted.providerId : posted.clientId
    const { pickup, stops, dropoff } = orderView(posted, standing, now)
    const content = [
      posted.description,
      posted.details.towedModel,
      ...[pickup, ...stops, dropoff].flatMap((place) => [place?.address, place?.note]),
    ]
      .filter(Boolean)
      .join('\n')
    if (accusedId === null) return null
    return accusedId === posted.clientId
      ? { accusedId, content, photoIds: posted.photoIds, orderId: id }
      : { accusedId, content: '', photoIds: [], orderId: id }
  },
  async hide(tx, moderator, id) {
    if (!(await lockOrder(tx, id))) return
    const posted = found(await loadOrder(tx.db, id))
    await tx.db.deleteFrom('orderPhotos').where('orderId', '=', id).execute()
    await releaseFiles(tx, posted.photoIds)
    const hidden = await saveOrder(tx, posted, {
      description: '',
      pickupDirections: { ...posted.pickupDirections, note: '' },
      dropoffDirections: { ...posted.dropoffDirections, note: '' },
      stops: posted.stops.map((stop) => ({ ...stop, note: '' })),
      details: { ...posted.details, towedModel: undefined },
    })
    if (hidden.status === 'open') await cancelAsModerator(tx, moderator, hidden, null)
  },
}

const message: Subject = {
  async evidence({ db }, reporter, id) {
    const sent = await db
      .selectFrom('messages')
      .innerJoin('orders', 'orders.id', 'messages.orderId')
      .select(['senderId', 'text', 'orderId', 'clientId', 'providerId'])
      .where('messages.id', '=', id)
      .executeTakeFirst()
    if (!sent || !sideOf(sent, reporter.id)) return null
    return { accusedId: sent.senderId, content: sent.text, photoIds: [], orderId: sent.orderId }
  },
  async hide(tx, _moderator, id) {
    const sent = await hideMessage(tx, id)
    const job = sent && (await lockOrder(tx, sent.orderId))
    if (job) await touchOrder(tx, job)
  },
}

const review: Subject = {
  async evidence({ db }, reporter, id) {
    const written = await loadReview(db, 'id', id)
    if (written?.providerId !== reporter.id) return null
    const content = `${'★'.repeat(written.stars)} ${written.text}`.trim()
    return { accusedId: written.clientId, content, photoIds: [], orderId: written.orderId }
  },
  async hide(tx, _moderator, id) {
    const written = await hideReview(tx, id)
    const job = written && (await lockOrder(tx, written.orderId))
    if (!job) return
    await recomputeRating(tx, written.providerId)
    await touchOrder(tx, job)
  },
}

const question: Subject = {
  async evidence({ db }, reporter, id) {
    const asked = await visibleQuestions(db).where('questions.id', '=', id).executeTakeFirst()
    const posted = asked && (await loadOrder(db, asked.orderId))
    if (!posted || !standingOf(posted, await loadViewer(db, reporter))) return null
    // The client reports the question. Anyone else reports the answer, once there is one.
    const isAnswer = reporter.id !== asked.clientId && asked.answer !== null
    return {
      accusedId: isAnswer ? asked.clientId : asked.providerId,
      content: (isAnswer && asked.answer) || asked.text,
      photoIds: [],
      orderId: asked.orderId,
    }
  },
  async hide(tx, _moderator, id) {
    const asked = await tx.db.deleteFrom('questions').where('id', '=', id).returning('orderId').executeTakeFirst()
    const posted = asked && (await lockOrder(tx, asked.orderId))
    if (posted) await touchOrder(tx, posted)
  },
}

export const SUBJECTS: Record<ReportSubject, Subject> = { user, order, message, review, question }
