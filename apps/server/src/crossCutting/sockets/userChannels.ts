import { setImmediate as nextTurn } from 'node:timers/promises'
import { channels, type UserEvent } from '@cargo/domain'
import { MultiMap } from '../../infra/multiMap'
import type { Peer } from './peer'

/** About 2 ms of writing. */
const USERS_PER_TURN = 100

/** Each user's sockets, which all hear the `user` channel. */
export class UserChannels {
  readonly peers = new MultiMap<string, Peer>()

  /** The first are told at once. The rest of a crowd follow in turns, so that other work goes on in between. */
  async tell<Recipient extends { userId: string }>(
    recipients: Recipient[],
    eventFor: (recipient: Recipient) => UserEvent,
  ): Promise<void> {
    let told = 0
    for (const recipient of recipients) {
      const peers = this.peers.get(recipient.userId)
      if (peers.size === 0) continue
      for (const peer of peers)
        peer.send({ type: 'event', channel: channels.user(recipient.userId), ...eventFor(recipient) })
      if (++told % USERS_PER_TURN === 0) await nextTurn()
    }
  }

  tellChanged(userIds: (string | null)[], orderId: string | null, onlyFeed?: true): void {
    const recipients = userIds.flatMap((userId) => (userId ? [{ userId }] : []))
    void this.tell(recipients, () => ({ name: 'changed', data: { orderId, onlyFeed } }))
  }
}
