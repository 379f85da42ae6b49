import type { JobDetails, VehicleLimits } from '@cargo/domain'
import type { TFunction } from 'i18next'

type Line = string | false | undefined

const stated = (lines: Line[]): string[] => lines.filter((line): line is string => Boolean(line))

function accessAt(t: TFunction, end: 'pickup' | 'dropoff', details: JobDetails): Line {
  const floor = details[`${end}Floor`]
  const lift = details[`${end}Lift`]
  const access = stated([
    floor !== undefined && t('details.job.floor', { floor }),
    lift !== undefined && t(lift ? 'details.job.lift' : 'details.job.noLift'),
  ]).join(', ')
  return access && t(`details.job.${end}`, { access })
}

/** The client's answers, a short line each. */
export function describeDetails(t: TFunction, details: JobDetails): string[] {
  const { volumeM3, loaders, heightM, reachM, depthM, attachment, towedVehicle, towedModel, wheelsRoll } = details
  return stated([
    volumeM3 !== undefined && t('details.job.volumeM3', { value: volumeM3 }),
    Boolean(loaders) && t('details.loaders', { count: loaders }),
    accessAt(t, 'pickup', details),
    accessAt(t, 'dropoff', details),
    heightM !== undefined && t('details.job.heightM', { value: heightM }),
    reachM !== undefined && t('details.job.reachM', { value: reachM }),
    depthM !== undefined && t('details.job.depthM', { value: depthM }),
    attachment && t(`details.attachment.${attachment}`),
    stated([towedVehicle && t(`details.towed.${towedVehicle}`), towedModel]).join(', '),
    wheelsRoll !== undefined && t(wheelsRoll ? 'details.job.wheelsRoll' : 'details.job.wheelsLocked'),
  ])
}

/** What a provider says that their vehicle can do, a short line each. */
export function describeLimits(t: TFunction, limits: VehicleLimits): string[] {
  const { volumeM3, loaders, heightM, reachM, depthM, attachments, towedVehicles, hasWinch } = limits
  const listed = (names: string[]): { list: string } => ({ list: names.join(', ').toLowerCase() })
  return stated([
    volumeM3 !== undefined && t('details.limit.volumeM3', { value: volumeM3 }),
    loaders === 0 && t('details.limit.noLoaders'),
    Boolean(loaders) && t('details.limit.loaders', { count: loaders }),
    heightM !== undefined && t('details.limit.heightM', { value: heightM }),
    reachM !== undefined && t('details.limit.reachM', { value: reachM }),
    depthM !== undefined && t('details.limit.depthM', { value: depthM }),
    attachments && t('details.limit.attachments', listed(attachments.map((name) => t(`details.attachment.${name}`)))),
    towedVehicles && t('details.limit.towedVehicles', listed(towedVehicles.map((name) => t(`details.towed.${name}`)))),
    hasWinch !== undefined && t(hasWinch ? 'details.limit.winch' : 'details.limit.noWinch'),
  ])
}
