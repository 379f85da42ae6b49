import { z } from 'zod'
import { notedPlaceSchema, pointSchema } from '../geo/point'
import { text } from '../input/text'
import { VEHICLE_KINDS } from '../vehicles/kinds'

export const savedPlaceFormSchema = notedPlaceSchema.extend({
  label: text({ min: 1, max: 40 }),
  replaces: z.uuid().optional().describe('The id of a saved place to rename.'),
})
export type SavedPlaceForm = z.output<typeof savedPlaceFormSchema>

export const savedPlaceSchema = pointSchema.extend({
  id: z.string(),
  label: z.string(),
  address: z.string(),
  note: z.string(),
})
export type SavedPlace = z.infer<typeof savedPlaceSchema>

export const favouriteSchema = z.object({
  providerId: z.string(),
  name: z.string(),
  photoUrl: z.string().nullable(),
  vehicleKind: z.enum(VEHICLE_KINDS),
  ratingAvg: z.number(),
  ratingCount: z.int(),
})
export type Favourite = z.infer<typeof favouriteSchema>
