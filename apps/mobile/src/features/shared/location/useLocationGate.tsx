import { type Point, SECOND } from '@cargo/domain'
import { type ReactNode, useEffect, useState } from 'react'
import type { LocationAccess } from '../../../platform/location/types'
import { LocationPrompt, type Obstacle } from './LocationPrompt'
import {
  checkAccess,
  isUsable,
  type LocationPurpose,
  locationSource,
  requestAccess,
  useLocationAccess,
} from './locationAccess'

export interface LocationGate {
  /** Resolves to true once location is usable, and to false if the user gives up. */
  ensure(): Promise<boolean>
  /** The position now. On null the user has already been told why. */
  locate(): Promise<Point | null>
  prompt: ReactNode
}

interface Question {
  obstacle: Obstacle
  answer(isAllowed: boolean): void
}

const FIX_TIMEOUT_MS = 15 * SECOND

const obstacleOf = (access: LocationAccess): Obstacle =>
  access === 'checking' || access === 'granted' ? 'notAsked' : access

function findPosition(): Promise<Point | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), FIX_TIMEOUT_MS)
    locationSource()
      .locate()
      .then(
        ({ lat, lng }) => resolve({ lat, lng }),
        () => resolve(null),
      )
      .finally(() => clearTimeout(timer))
  })
}

/** Obtains location access before an action that needs the position. */
export function useLocationGate(purpose: LocationPurpose): LocationGate {
  const isAllowed = isUsable(useLocationAccess(), purpose)
  const [question, setQuestion] = useState<Question | null>(null)

  // The action goes on by itself when the user comes back from the settings.
  useEffect(() => {
    if (isAllowed && question && question.obstacle !== 'noFix') question.answer(true)
  }, [isAllowed, question])

  const show = (obstacle: Obstacle): Promise<boolean> =>
    new Promise<boolean>((answer) => setQuestion({ obstacle, answer })).finally(() => setQuestion(null))

  async function ask(): Promise<void> {
    const access = await requestAccess()
    if (isUsable(access, purpose)) return
    // Android would ask again after one refusal, but the user has just answered.
    const obstacle = access === 'notAsked' ? 'denied' : obstacleOf(access)
    setQuestion((open) => open && { ...open, obstacle })
  }

  async function ensure(): Promise<boolean> {
    const access = await checkAccess()
    return isUsable(access, purpose) || show(obstacleOf(access))
  }

  async function locate(): Promise<Point | null> {
    if (!(await ensure())) return null
    const position = await findPosition()
    if (!position) void show('noFix')
    return position
  }

  const prompt = question && (
    <LocationPrompt obstacle={question.obstacle} purpose={purpose} onAsk={ask} onClose={() => question.answer(false)} />
  )
  return { ensure, locate, prompt }
}
