import { DETAILS_OF_QUESTION, type JobDetails, type VehicleLimits } from './details'
import { VEHICLES, type VehicleKind } from './kinds'

type Answers<Shape> = { [Name in keyof Shape]?: Shape[Name] | null }

/** The answers to these questions, without blanks. */
export function answered<Shape>(names: readonly (keyof Shape)[], answers: Answers<Shape> | null | undefined): Shape {
  const isGiven = (value: unknown): boolean => value !== null && value !== undefined && String(value) !== ''
  return Object.fromEntries(names.map((name) => [name, answers?.[name]]).filter(([, value]) => isGiven(value))) as Shape
}

export const detailNamesOf = (kind: VehicleKind): (keyof JobDetails)[] =>
  VEHICLES[kind].questions.flatMap((question) => DETAILS_OF_QUESTION[question])

/** Drops blanks, and answers left over from another kind. */
export const detailsFor = (kind: VehicleKind, answers?: Answers<JobDetails> | null): JobDetails =>
  answered(detailNamesOf(kind), answers)
export const limitsFor = (kind: VehicleKind, answers?: Answers<VehicleLimits> | null): VehicleLimits =>
  answered(VEHICLES[kind].limits, answers)
