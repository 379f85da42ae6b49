import { applyMarkerFrame, blur, decodeMarkerFrame, distanceKm, SECOND, VEHICLE_KINDS } from '@cargo/domain'
import fc from 'fast-check'
import { afterEach, beforeEach, expect, test, vi } from 'vitest'
import { Peer } from '../../src/crossCutting/sockets/peer'
import { GROUP_SIZE, MAP_TURN_MS, RegionWatchers } from '../../src/crossCutting/sockets/regionWatchers'

import { MarkerMap } from '../../src/services/presence/markerMap'
import { north, TOWN } from '../support'

// Thousands of providers and a reader who stalls on cue need a moved clock, so the sockets here are scripted.

beforeEach(() => void vi.useFakeTimers({ toFake: ['performance'] }))
afterEach(() => void vi.useRealTimers())

const SLACK_KM = 0.003
const LISTING = { vehicleKind: 'crane', ratingAvg: 4.5, ratingCount: 2, shiftRate: 50_000 }
const byId = (a, b) => a.id - b.id

function setUp() {
  const markers = new MarkerMap()
  const cover = vi.fn()
  const regions = new RegionWatchers({ presence: { markers, cover }, log: { error() {} } })
  function watcher(center = TOWN, filter = 'all') {
    const [held, frames] = [new Map(), []]
    const socket = { terminate: vi.fn(), send() {} }
    const stream = {
      write(bytes) {
        frames.push({ at: performance.now(), size: bytes.length })
        applyMarkerFrame(held, decodeMarkerFrame(Uint8Array.from(bytes.subarray(bytes[1] < 126 ? 2 : 4)).buffer))
      },
      cork() {},
      uncork() {},
    }
    const peer = new Peer(socket, stream, { id: 'someone' })
    regions.watch(peer, 'region', filter, center)
    return { peer, socket, stream, frames, center, filter, held: () => [...held.values()].sort(byId) }
  }
  function pass(ms, eachTurn = () => {}) {
    for (let passed = 0; passed < ms; passed += MAP_TURN_MS) {
      eachTurn()
      vi.advanceTimersByTime(MAP_TURN_MS)
      regions.serveDue()
    }
  }
  const put = (id, point, listing) =>
    markers.put({ id: String(id), ...LISTING, ...listing, ...blur(point) }, `owner ${id}`)

  const polled = ({ center, filter }) => JSON.parse(markers.nearestAsJson(center, filter)).items
  return { markers, cover, regions, watcher, pass, put, polled }
}

function randomsFrom(seed) {
  const values = fc.sample(fc.noBias(fc.integer({ min: 0, max: 99_999 })), { seed, numRuns: 30_011 })
  let used = 0
  return () => values[used++ % values.length] / 100_000
}

test.for([
  ['a dense centre', TOWN, 0.03],
  ['a thin country', TOWN, 0.6],
  ['one crowded yard', TOWN, 0.002],
  ['the date line', { lat: -16.8, lng: 180 }, 0.1],
  ['the equator at Greenwich', { lat: 0, lng: 0 }, 0.1],
])('through any changes in %s, each watcher holds the nearest 200 within 2 s', ([, middle, degrees]) => {
  const { markers, watcher, pass, put, polled } = setUp()
  const random = randomsFrom(1)
  const around = ({ lat, lng }, width) => ({
    lat: lat + (random() - 0.5) * width,
    lng: ((lng + (random() - 0.5) * width + 540) % 360) - 180,
  })
  const truth = new Map()
  const watchers = ['all', 'all', 'crane', 'van'].map((filter) => watcher(around(middle, degrees), filter))
  for (let round = 0; round < 8; round++) {
    for (let change = 0; change < 800; change++) {
      // Ids fill all 32 bits.
      const id = Math.floor(random() * 1000) * 4_294_967
      const [before, choice] = [truth.get(id), random()]
      const next = before && choice < 0.7 ? { ...before, ...around(before, 0.004) } : { ...around(middle, degrees) }
      if (!before || choice > 0.9) next.vehicleKind = VEHICLE_KINDS[Math.floor(random() * 3)]
      if (choice < 0.05) next.shiftRate = change
      // Below 0.1 it leaves, and below 0.05 it is back at once under the same id.
      if (choice < 0.1) markers.hide(String(id))
      if (choice < 0.1) truth.delete(id)
      if (choice >= 0.05 && choice < 0.1) continue
      truth.set(id, { ...LISTING, ...before, ...next, ...blur(next) })
      put(id, next, truth.get(id))
    }
    pass(2 * SECOND)
    for (const one of watchers) {
      const found = polled(one)
      expect(one.held()).toEqual([...found].sort(byId))
      const kms = [...truth.values()]
        .filter(({ vehicleKind }) => one.filter === 'all' || vehicleKind === one.filter)
        .map((marker) => distanceKm(one.center, marker))
        .sort((a, b) => a - b)
      const gaps = kms
        .slice(0, 200)
        .map((km, rank) => Math.abs(Math.min(15, km) - (found[rank] ? distanceKm(one.center, found[rank]) : 15)))
      expect(found.length).toBeLessThanOrEqual(gaps.length)
      expect(Math.max(0, ...gaps)).toBeLessThan(SLACK_KM)
    }
  }
})

test('a watcher gets at most 5 KB/s, though every marker is replaced and they subscribe ten times a second', () => {
  const { markers, regions, watcher, pass, put } = setUp()
  const [steady, restless] = [watcher(), watcher()]
  let next = 0
  pass(30 * SECOND, () => {
    for (let count = 0; count < 300; count++) {
      markers.hide(String(next - 300))
      put(next++, TOWN)
    }
    regions.unwatch(restless.peer)
    regions.watch(restless.peer, 'region', 'all', TOWN)
  })
  for (const { frames, held } of [steady, restless]) {
    expect(held()).toHaveLength(200)
    expect(frames.length).toBeGreaterThan(15)
    const rates = frames.slice(1).map(({ at }, index) => frames[index].size / ((at - frames[index].at) / SECOND))
    expect(Math.max(...rates)).toBeLessThanOrEqual(5000)
  }
})

test('a full page of markers with the longest numbers is whole', () => {
  const { put, polled } = setUp()
  const center = { lat: -89.999, lng: -179.999 }
  const [vehicleKind] = [...VEHICLE_KINDS].sort((a, b) => b.length - a.length)
  const listing = { vehicleKind, ratingAvg: 4.333333333333333, ratingCount: 2 ** 32 - 1, shiftRate: 10_000_000 }
  const ids = Array.from({ length: 200 }, (_, index) => String(2 ** 32 - 200 + index))
  for (const id of ids) put(id, center, listing)
  expect(polled({ center, filter: 'all' })).toEqual(ids.map((id) => ({ id, ...center, ...listing })))
})

test('a move costs 7 bytes, and what happens far away costs nothing', () => {
  const { watcher, pass, put } = setUp()
  for (let id = 0; id < 200; id++) put(id, north(1))
  const { frames } = watcher()
  put(200, north(3))
  pass(3 * SECOND)
  put(200, north(2))
  put(0, north(0.8))
  pass(3 * SECOND)
  expect(frames.map(({ size }) => size)).toEqual([5 + 200 * 23, 3 + 7])
})

test('a reader who falls behind is sent no map until they catch up, and then lacks nothing', () => {
  const { markers, watcher, pass, put, polled } = setUp()
  put(1, TOWN)
  put(2, TOWN)
  const slow = watcher()
  slow.stream.writableNeedDrain = true
  pass(10 * SECOND, () => put(1, north(performance.now() / SECOND)))
  markers.hide('2')
  expect(slow.frames).toHaveLength(1)
  slow.stream.writableNeedDrain = false
  pass(MAP_TURN_MS)
  expect([slow.frames.length, slow.held()]).toEqual([2, polled(slow)])
})

test('a reader a megabyte behind is dropped', () => {
  const { peer, socket, stream } = setUp().watcher()
  stream.writableLength = 1024 * 1024 + 1
  peer.send({ type: 'heartbeat' })
  expect(socket.terminate).toHaveBeenCalled()
})

test('watchers who came together are served in turns, and their region is kept covered', () => {
  const { cover, watcher, pass, put } = setUp()
  const watchers = Array.from({ length: 2 * GROUP_SIZE }, () => watcher())
  put(1, TOWN)
  const served = new Set()
  pass(2 * SECOND, () => served.add(watchers.filter(({ held }) => held().length > 0).length))
  expect([...served]).toEqual([0, GROUP_SIZE, 2 * GROUP_SIZE])
  pass(30 * SECOND)
  expect(cover).toHaveBeenCalledTimes(watchers.length)
})
