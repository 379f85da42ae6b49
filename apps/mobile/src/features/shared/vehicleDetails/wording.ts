import type { JobDetails, VehicleLimits } from '@cargo/domain'
import type { TFunction } from 'i18next'

type Line = string | false | undefined

const stated = (lines: Line[]): string[] => lines.filter((line): line is string => Boolean(line))

function accessAt(t: TFunction, end: 'pickup' | 'dropoff', details: JobDetails): Line {
  const floor = details[`${end}Floor`]
  const lift = details[`${end}Lift`]
  const access = stated([
    floor !== undefined && t('vehicleDetails.job.floor', { floor }),
    lift !== undefined && t(lift ? 'vehicleDetails.job.lift' : 'vehicleDetails.job.noLift'),
  ]).join(', ')
  return access && t(`vehicleDetails.job.${end}`, { access })
}

/** The client's answers, a short line each. */
export function describeDetails(t: TFunction, details: JobDetails): string[] {
  const { volumeM3, loaders, heightM, reachM, depthM, attachment, towedVehicle, towedModel, wheelsRoll } = details
  return stated([
    volumeM3 !== undefined && t('vehicleDetails.job.volumeM3', { value: volumeM3 }),
    Boolean(loaders) && t('vehicleDetails.loaders', { count: loaders }),
    accessAt(t, 'pickup', details),
    accessAt(t, 'dropoff', details),
    heightM !== undefined && t('vehicleDetails.job.heightM', { value: heightM }),
    reachM !== undefined && t('vehicleDetails.job.reachM', { value: reachM }),
    depthM !== undefined && t('vehicleDetails.job.depthM', { value: depthM }),
    attachment && t(`vehicleDetails.attachment.${attachment}`),
    stated([towedVehicle && t(`vehicleDetails.towed.${towedVehicle}`), towedModel]).join(', '),
    wheelsRoll !== undefined && t(wheelsRoll ? 'vehicleDetails.job.wheelsRoll' : 'vehicleDetails.job.wheelsLocked'),
  ])
}

/** What a provider says that their vehicle can do, a short line each. */
export function describeLimits(t: TFunction, limits: VehicleLimits): string[] {
  const { volumeM3, loaders, heightM, reachM, depthM, attachments, towedVehicles, hasWinch } = limits
  const listed = (names: string[]): { list: string } => ({ list: names.join(', ').toLowerCase() })
  return stated([
    volumeM3 !== undefined && t('vehicleDetails.limit.volumeM3', { value: volumeM3 }),
    loaders === 0 && t('vehicleDetails.limit.noLoaders'),
    Boolean(loaders) && t('vehicleDetails.limit.loaders', { count: loaders }),
    heightM !== undefined && t('vehicleDetails.limit.heightM', { value: heightM }),
    reachM !== undefined && t('vehicleDetails.limit.reachM', { value: reachM }),
    depthM !== undefined && t('vehicleDetails.limit.depthM', { value: depthM }),
    attachments &&
      t('vehicleDetails.limit.attachments', listed(attachments.map((name) => t(`vehicleDetails.attachment.${name}`)))),
    towedVehicles &&
      t('vehicleDetails.limit.towedVehicles', listed(towedVehicles.map((name) => t(`vehicleDetails.towed.${name}`)))),
    hasWinch !== undefined && t(hasWinch ? 'vehicleDetails.limit.winch' : 'vehicleDetails.limit.noWinch'),
  ])
}
