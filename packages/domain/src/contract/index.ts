import { accountEndpoints } from './accounts'
import { geoEndpoints } from './geo'
import { moderationEndpoints } from './moderation'
import { orderEndpoints } from './orders'
import { providerEndpoints } from './providers'
import { safetyEndpoints } from './safety'
import { systemEndpoints } from './system'

export * from './accounts'
export * from './endpoint'
export * from './geo'
export * from './moderation'
export * from './orders'
export * from './providers'
export * from './system'

export const contract = {
  ...systemEndpoints,
  ...accountEndpoints,
  ...providerEndpoints,
  ...orderEndpoints,
  ...moderationEndpoints,
  ...safetyEndpoints,
  ...geoEndpoints,
}
