import { MINUTE } from '@cargo/domain'
import { useEffect, useEffectEvent } from 'react'
import { drafts } from '../../../data'
import { currentRoute, type OpenRoute, openRoute } from '../../../navigation/open'
import { files } from '../../../platform/files/files'
import type { LocalFile, Picked, PickRequest } from '../../../platform/files/types'
import { getUser, whileSignedIn } from '../../../session'
import { createStore, useStore } from '../../../state/store'

const STARTED = 'uploads/picking'
/** After this long, a pick that gave nothing was abandoned. */
const LONGEST_PICK_MS = 10 * MINUTE

interface StartedPick {
  field: string
  route: OpenRoute | null
  at: number
}

/** What an interrupted pick gave, until its field is on screen again. */
const recovered = createStore<{ field: string; picked: LocalFile[] } | null>(null)
let timesClosed = 0

whileSignedIn(() => () => recovered.set(null))

function returnTo({ field, route }: StartedPick, picked: LocalFile[]): void {
  const role = getUser()?.activeRole
  if (!role) return
  recovered.set({ field, picked })
  if (route) void openRoute(role, route.name, route.params)
}

/** Android may close the app to make room for the camera, so the field is saved before the picker opens. */
export async function pickFor(field: string, request: PickRequest): Promise<Picked> {
  const started: StartedPick = { field, route: currentRoute(), at: Date.now() }
  const closedBefore = timesClosed
  drafts.write(STARTED, started)
  const picked = await files.pick(request).finally(() => drafts.remove(STARTED))
  if (timesClosed === closedBefore || picked === 'cameraRefused' || picked.length === 0) return picked
  // The document picker still answers after the screens were closed.
  returnTo(started, picked)
  return []
}

async function resumePick(): Promise<void> {
  const started = drafts.read<StartedPick>(STARTED)
  if (!files.recoverPick || !started) return
  const picked = await files.recoverPick(started.at).catch(() => [])
  if (!drafts.read(STARTED) || picked === 'restarting') return
  drafts.remove(STARTED)
  if (picked.length > 0 || Date.now() - started.at < LONGEST_PICK_MS) returnTo(started, picked)
}

/** Mounted with the app's screens. It reopens the one on which a pick was interrupted. */
export function InterruptedPick(): null {
  useEffect(() => {
    void resumePick()
    return () => void timesClosed++
  }, [])
  return null
}

/** Calls back when an interrupted pick is waiting for this field, so that whatever hides the field can open. */
export function useWhenPickReturns(field: string, onReturn: (picked: LocalFile[]) => void): void {
  const waiting = useStore(recovered)
  const tell = useEffectEvent(onReturn)
  useEffect(() => {
    if (waiting?.field === field && waiting === recovered.get()) tell(waiting.picked)
  }, [waiting, field])
}

/** Gives the field what its interrupted pick returned, once. That is nothing if the file was lost. */
export function useRecoveredFiles(field: string, take: (picked: LocalFile[]) => void): void {
  useWhenPickReturns(field, (picked) => {
    recovered.set(null)
    take(picked)
  })
}
