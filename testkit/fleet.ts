import { KM_PER_DEGREE, kmPerDegreeEast, type Point, VEHICLE_KINDS, type VehicleKind } from '@cargo/domain'
import { type Random, seeded } from './random'

export interface City extends Point {
  name: string
  /** Thousands of people, roughly. */
  size: number
}

/** Kazakhstan's largest cities, the densest first. */
export const CITIES: City[] = (
  [
    ['Almaty', 43.24, 76.91, 2200],
    ['Astana', 51.16, 71.45, 1400],
    ['Shymkent', 42.32, 69.6, 1200],
    ['Aktobe', 50.28, 57.17, 570],
    ['Karaganda', 49.8, 73.1, 520],
    ['Taraz', 42.9, 71.37, 430],
    ['Oskemen', 49.95, 82.62, 370],
    ['Pavlodar', 52.28, 76.96, 370],
    ['Semey', 50.42, 80.25, 330],
    ['Atyrau', 47.11, 51.9, 320],
    ['Kyzylorda', 44.85, 65.5, 280],
    ['Aktau', 43.65, 51.18, 280],
    ['Kostanay', 53.21, 63.63, 270],
    ['Oral', 51.23, 51.38, 260],
    ['Turkistan', 43.3, 68.26, 230],
    ['Petropavl', 54.87, 69.15, 220],
    ['Kokshetau', 53.28, 69.39, 180],
    ['Temirtau', 50.06, 72.96, 180],
    ['Taldykorgan', 45.02, 78.37, 170],
    ['Ekibastuz', 51.72, 75.32, 130],
  ] as const
).map(([name, lat, lng, size]) => ({ name, lat, lng, size }))

export interface Spot extends Point {
  city: City
}

export interface Vehicle extends Spot {
  vehicleKind: VehicleKind
  ratingAvg: number
  ratingCount: number
  shiftRate: number
  /** Radians from north. */
  heading: number
  kmh: number
}

const ALL_PEOPLE = CITIES.reduce((sum, { size }) => sum + size, 0)
/** Markets, depots and stations, around which this share of a city's traffic gathers. */
const HUBS = { perCity: 8, share: 0.4, spreadKm: 0.8 }

/** One standard deviation: 5.9 km in Almaty, and 1.4 km in the smallest city. */
const spreadKm = ({ size }: City): number => Math.sqrt(size) / 8

const shifted = ({ lat, lng }: Point, km: number, heading: number): Point => ({
  lat: lat + (km * Math.cos(heading)) / KM_PER_DEGREE,
  lng: lng + (km * Math.sin(heading)) / kmPerDegreeEast(lat),
})

/** Where people and vehicles are: in cities by their size, thinning out from the centre, and thick around hubs. */
export class Country {
  readonly random: Random
  private readonly hubs: Map<City, Point[]>

  constructor(seed: number) {
    this.random = seeded(seed)
    const hubsOf = (city: City): Point[] => Array.from({ length: HUBS.perCity }, () => this.near(city, spreadKm(city)))
    this.hubs = new Map(CITIES.map((city) => [city, hubsOf(city)]))
  }

  spot(city: City = this.city()): Spot {
    const isAtHub = this.random.next() < HUBS.share
    const hub = this.random.pick(this.hubs.get(city) ?? [city])
    return { city, ...(isAtHub ? this.near(hub, HUBS.spreadKm) : this.near(city, spreadKm(city))) }
  }

  spots(count: number): Spot[] {
    return Array.from({ length: count }, () => this.spot())
  }

  fleet(count: number): Vehicle[] {
    const { next, below, pick } = this.random
    return this.spots(count).map((spot) => ({
      ...spot,
      vehicleKind: pick(VEHICLE_KINDS),
      ratingAvg: (350 + below(151)) / 100,
      ratingCount: 1 + below(400),
      shiftRate: 1000 * (20 + below(130)),
      heading: 2 * Math.PI * next(),
      kmh: 25 + 35 * next(),
    }))
  }

  /** Moves a vehicle on, in place. It turns a corner now and then. */
  drive(vehicle: Vehicle, seconds: number): void {
    if (this.random.next() < seconds / 60) vehicle.heading += this.random.pick([-Math.PI / 2, Math.PI / 2])
    Object.assign(vehicle, shifted(vehicle, (vehicle.kmh * seconds) / 3600, vehicle.heading))
  }

  private city(): City {
    let rest = this.random.next() * ALL_PEOPLE
    for (const city of CITIES) {
      rest -= city.size
      if (rest < 0) return city
    }
    return this.city()
  }

  /** Normally distributed in both directions. */
  private near(center: Point, deviationKm: number): Point {
    const km = deviationKm * Math.sqrt(-2 * Math.log(1 - this.random.next()))
    return shifted(center, km, 2 * Math.PI * this.random.next())
  }
}
