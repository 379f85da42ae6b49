import { accountEndpoints } from './accounts'
import { dealingEndpoints } from './dealing'
import { geoEndpoints } from './geo'
import { jobEndpoints } from './jobs'
import { moderationEndpoints } from './moderation'
import { orderEndpoints } from './orders'
import { oversightEndpoints } from './oversight'
import { providerEndpoints } from './providers'
import { safetyEndpoints } from './safety'
import { systemEndpoints } from './system'

export * from './accounts'
export * from './dealing'
export * from './endpoint'
export * from './geo'
export * from './jobs'
export * from './moderation'
export * from './orders'
export * from './oversight'
export * from './providers'
export * from './system'

export const contract = {
  ...systemEndpoints,
  ...accountEndpoints,
  ...providerEndpoints,
  ...orderEndpoints,
  ...dealingEndpoints,
  ...jobEndpoints,
  ...moderationEndpoints,
  ...oversightEndpoints,
  ...safetyEndpoints,
  ...geoEndpoints,
}
