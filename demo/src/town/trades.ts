import { ATTACHMENTS, type JobDetails, TOWED_VEHICLES, type VehicleKind, type VehicleLimits } from '@cargo/domain'

interface Task {
  description: string
  weightKg?: number
  /** Has a drop-off. */
  carries?: true
  shiftCount?: number
  details?: JobDetails
  /** A note for each stop on the way. */
  stopNotes?: string[]
  wantsCode?: true
}

interface Trade {
  fleetSize: number
  /** How many of the fleet have a past job and a rating. The price guide needs five. */
  ratedProviders: number
  /** Its price for an hour, where a van's is 1. */
  dearness: number
  capacitiesKg: number[]
  /** The limits of the vehicle at the same index in `capacitiesKg`. */
  limits?: VehicleLimits[]
  /** What a provider asks with an offer, and what a client answers. */
  question?: [question: string, answer: string]
  /** The smallest vehicle of this kind can do every one of these tasks. */
  tasks: Task[]
}

const carry = (description: string, weightKg: number, extras?: Partial<Task>): Task => ({
  description,
  weightKg,
  carries: true,
  ...extras,
})

export const TRADES: Record<VehicleKind, Trade> = {
  lightVan: {
    fleetSize: 6,
    ratedProviders: 5,
    dearness: 0.7,
    capacitiesKg: [1500, 800, 1000],
    limits: [
      { volumeM3: 12, loaders: 2 },
      { volumeM3: 5, loaders: 1 },
      { volumeM3: 8, loaders: 2 },
    ],
    tasks: [
      carry('Washing machine, from the ground floor', 70),
      carry('Twelve boxes of books and a desk', 240, {
        details: { volumeM3: 2, loaders: 1, pickupFloor: 3, pickupLift: true },
      }),
      carry('Market stall: two tables, an awning and crates', 180),
      carry('Four winter tyres on rims', 80, { wantsCode: true }),
    ],
  },
  van: {
    fleetSize: 9,
    ratedProviders: 6,
    dearness: 1,
    capacitiesKg: [5000, 2000, 3500, 10_000],
    limits: [
      { volumeM3: 30, loaders: 4 },
      { volumeM3: 16, loaders: 2 },
      { volumeM3: 22, loaders: 3 },
      { volumeM3: 45, loaders: 6 },
    ],
    question: ['Can I park right by the door?', 'Yes, there is room for a lorry.'],
    tasks: [
      carry('One-room flat: sofa, bed, fridge and 20 boxes', 650, {
        details: { volumeM3: 12, loaders: 2, pickupFloor: 4, pickupLift: false, dropoffFloor: 7, dropoffLift: true },
        stopNotes: ['Collect a wardrobe from the garage'],
      }),
      carry('Two pallets of floor tiles; a forklift loads them', 1400, { details: { volumeM3: 3 }, wantsCode: true }),
      carry('Office move: six desks, chairs and a safe', 800, {
        details: { volumeM3: 14, loaders: 2, pickupFloor: 2, pickupLift: true },
      }),
      carry('Thirty sheets of plasterboard, keep dry', 870),
      carry('Upright piano. We have four people to lift it', 260),
      carry('Shop shelving, taken apart, up to 3 m long', 420, { shiftCount: 1 }),
      carry('Flour in 50 kg sacks, for three bakeries', 1500, {
        stopNotes: ['Leave ten sacks at the back door', 'Leave eight sacks; ring first'],
        wantsCode: true,
      }),
      carry('Eight windows in frames, carried upright', 360),
    ],
  },
  crane: {
    fleetSize: 5,
    ratedProviders: 3,
    dearness: 3,
    capacitiesKg: [50_000, 16_000, 25_000],
    limits: [
      { heightM: 48, reachM: 34 },
      { heightM: 18, reachM: 14 },
      { heightM: 30, reachM: 22 },
    ],
    question: ['Are there wires over the site?', 'None, and the ground is firm.'],
    tasks: [
      { description: 'Lift six roof slabs to the second floor', weightKg: 2800, details: { heightM: 9, reachM: 12 } },
      { description: 'Unload a 20 ft container from a trailer', weightKg: 6000 },
      { description: 'Set the steel frame of a warehouse', shiftCount: 3, details: { heightM: 14, reachM: 10 } },
    ],
  },
  excavator: {
    fleetSize: 5,
    ratedProviders: 3,
    dearness: 2.6,
    capacitiesKg: [22_000, 8000, 14_000],
    limits: [
      { depthM: 6.5, attachments: [...ATTACHMENTS] },
      { depthM: 3.5, attachments: ['bucket', 'auger'] },
      { depthM: 5, attachments: ['bucket', 'breaker'] },
    ],
    question: ['Are there cables or pipes in the ground?', 'None. We have the survey.'],
    tasks: [
      {
        description: 'Dig a 40 m trench for a water pipe, 2 m deep',
        shiftCount: 1,
        details: { depthM: 2, attachment: 'bucket' },
      },
      {
        description: 'Foundation pit for a house, 10 by 12 m',
        shiftCount: 3,
        details: { depthM: 3, attachment: 'bucket' },
      },
      { description: 'Pull out three stumps and level the ground' },
    ],
  },
  loader: {
    fleetSize: 5,
    ratedProviders: 3,
    dearness: 2,
    capacitiesKg: [6000, 3000, 5000],
    question: ['How wide is the gate?', 'Four metres.'],
    tasks: [
      { description: 'Load building rubble into three tippers' },
      { description: 'Spread gravel over a car park', shiftCount: 1 },
      { description: 'Move pallets of bricks across the site', weightKg: 1200 },
    ],
  },
  tractor: {
    fleetSize: 4,
    ratedProviders: 3,
    dearness: 1.4,
    capacitiesKg: [9000, 4000, 6000],
    question: ['Is the ground dry?', 'Yes, it has not rained for a week.'],
    tasks: [
      { description: 'Plough a vegetable plot of half a hectare' },
      { description: 'Grade the dirt road to a group of cottages', shiftCount: 1 },
      carry('A trailer of topsoil, tipped at the gate', 3500),
    ],
  },
  towTruck: {
    fleetSize: 6,
    ratedProviders: 5,
    dearness: 1.5,
    capacitiesKg: [8000, 3000, 4500],
    limits: [
      { towedVehicles: [...TOWED_VEHICLES], hasWinch: true },
      { towedVehicles: ['motorcycle', 'car', 'suv'], hasWinch: true },
      { towedVehicles: ['motorcycle', 'car', 'suv', 'van'], hasWinch: true },
    ],
    question: ['Do you have the keys?', 'Yes, and the steering is unlocked.'],
    tasks: [
      carry('Saloon car will not start. The wheels turn', 1400, {
        details: { towedVehicle: 'car', wheelsRoll: true },
        wantsCode: true,
      }),
      carry('Crossover with a broken front wheel, to a garage', 1800, {
        details: { towedVehicle: 'suv', wheelsRoll: false },
      }),
      carry('Motorcycle with a flat tyre', 220, { details: { towedVehicle: 'motorcycle', wheelsRoll: true } }),
    ],
  },
}
