import type { VehicleKind } from '@cargo/domain'

interface Task {
  description: string
  weightKg?: number
  /** Has a drop-off. */
  carries?: true
  shiftCount?: number
}

interface Trade {
  fleetSize: number
  /** Its price for an hour, where a van's is 1. */
  dearness: number
  capacitiesKg: number[]
  /** None is heavier than the smallest capacity, so that every vehicle of the kind can take it. */
  tasks: Task[]
}

const carry = (description: string, weightKg: number): Task => ({ description, weightKg, carries: true })

export const TRADES: Record<VehicleKind, Trade> = {
  lightVan: {
    fleetSize: 6,
    dearness: 0.7,
    capacitiesKg: [1500, 800, 1000],
    tasks: [
      carry('Washing machine, from the ground floor', 70),
      carry('Twelve boxes of books and a desk', 240),
      carry('Market stall: two tables, an awning and crates', 180),
      carry('Four winter tyres on rims', 80),
    ],
  },
  van: {
    fleetSize: 9,
    dearness: 1,
    capacitiesKg: [5000, 2000, 3500, 10_000],
    tasks: [
      carry('One-room flat: sofa, bed, fridge and 20 boxes', 650),
      carry('Two pallets of floor tiles; a forklift loads them', 1400),
      carry('Office move: six desks, chairs and a safe', 800),
      carry('Thirty sheets of plasterboard, keep dry', 870),
      carry('Upright piano. We have four people to lift it', 260),
      carry('Shop shelving, taken apart, up to 3 m long', 420),
      carry('Flour in 50 kg sacks, for a bakery', 1500),
      carry('Eight windows in frames, carried upright', 360),
    ],
  },
  crane: {
    fleetSize: 5,
    dearness: 3,
    capacitiesKg: [50_000, 16_000, 25_000],
    tasks: [
      { description: 'Lift six roof slabs to the second floor', weightKg: 2800 },
      { description: 'Unload a 20 ft container from a trailer', weightKg: 6000 },
      { description: 'Set the steel frame of a warehouse', shiftCount: 3 },
    ],
  },
  excavator: {
    fleetSize: 5,
    dearness: 2.6,
    capacitiesKg: [22_000, 8000, 14_000],
    tasks: [
      { description: 'Dig a 40 m trench for a water pipe, 2 m deep', shiftCount: 1 },
      { description: 'Foundation pit for a house, 10 by 12 m', shiftCount: 2 },
      { description: 'Pull out three stumps and level the ground' },
    ],
  },
  loader: {
    fleetSize: 5,
    dearness: 2,
    capacitiesKg: [6000, 3000, 5000],
    tasks: [
      { description: 'Load building rubble into three tippers' },
      { description: 'Spread gravel over a car park', shiftCount: 1 },
      { description: 'Move pallets of bricks across the site', weightKg: 1200 },
    ],
  },
  tractor: {
    fleetSize: 4,
    dearness: 1.4,
    capacitiesKg: [9000, 4000, 6000],
    tasks: [
      { description: 'Plough a vegetable plot of half a hectare' },
      { description: 'Grade the dirt road to a group of cottages', shiftCount: 1 },
      carry('A trailer of topsoil, tipped at the gate', 3500),
    ],
  },
  towTruck: {
    fleetSize: 6,
    dearness: 1.5,
    capacitiesKg: [8000, 3000, 4500],
    tasks: [
      carry('Saloon car will not start. The wheels turn', 1400),
      carry('Crossover with a broken front wheel, to a garage', 1800),
      carry('Motorcycle with a flat tyre', 220),
    ],
  },
}
