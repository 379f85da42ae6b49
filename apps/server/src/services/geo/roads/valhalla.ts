import { createRequire } from 'node:module'
import { join } from 'node:path'

/** The optional package's entry file, or `undefined` where it is not installed. */
export function findValhalla(): string | undefined {
  try {
    return createRequire(import.meta.url).resolve('@valhallajs/valhallajs')
  } catch {
    return undefined
  }
}

export const graphFolderOf = (regionFolder: string): string => join(regionFolder, 'roads')

const MAX_TRIP_METRES = 5_000_000
const tripLimits = {
  max_distance: MAX_TRIP_METRES,
  max_locations: 2,
  max_matrix_distance: 0,
  max_matrix_location_pairs: 0,
}

/** The package's own generator needs Python, so this states the settings. Valhalla insists on many that routes never use. */
export const valhallaConfig = (regionFolder: string): object => ({
  logging: { type: '' },
  mjolnir: {
    tile_dir: graphFolderOf(regionFolder),
    concurrency: 2,
    max_cache_size: 256 * 1024 * 1024,
    hierarchy: true,
    shortcuts: true,
    include_bicycle: false,
    include_pedestrian: false,
    data_processing: { use_admin_db: false },
  },
  loki: {
    actions: ['route', 'locate'],
    use_connectivity: false,
    service_defaults: {
      radius: 0,
      minimum_reachability: 50,
      // Further than this from any road, a point is outside the region.
      search_cutoff: 750,
      node_snap_tolerance: 5,
      street_side_tolerance: 5,
      street_side_max_distance: 1000,
      heading_tolerance: 60,
      mvt_min_zoom_road_class: [7, 7, 8, 11, 11, 12, 13, 14],
      mvt_cache_min_zoom: 11,
      mvt_max_age: '0',
    },
  },
  thor: {
    source_to_target_algorithm: 'select_optimal',
    // By default the search soon keeps to highways, and finds no way where they end at each town's streets.
    bidirectional_astar: {
      hierarchy_limits: {
        max_up_transitions: { 1: 20_000, 2: 100 },
        expand_within_distance: { 0: 1e8, 1: 20_000, 2: 5000 },
      },
    },
  },
  meili: {
    mode: 'auto',
    customizable: [],
    grid: { size: 500, cache_size: 1 },
    default: { search_radius: 50, max_search_radius: 100, breakage_distance: 2000 },
  },
  service_limits: {
    auto: tripLimits,
    truck: tripLimits,
    pedestrian: { ...tripLimits, min_multimodal_walking_distance: 0, max_multimodal_walking_distance: 0 },
    centroid: tripLimits,
    status: { allow_verbose: false },
    skadi: { max_shape: 0, min_resample: 10 },
    isochrone: { ...tripLimits, max_contours: 0, max_time_contour: 0, max_distance_contour: 0 },
    trace: {
      max_distance: 0,
      max_gps_accuracy: 0,
      max_search_radius: 0,
      max_shape: 0,
      max_alternates: 0,
      max_alternates_shape: 0,
    },
    max_exclude_locations: 0,
    max_exclude_polygons_length: 0,
    max_reachability: 100,
    max_radius: 200,
    max_timedep_distance: 0,
    max_alternates: 0,
  },
})
