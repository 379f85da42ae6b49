import type { Command } from 'commander'

type Actions = typeof import('./geoActions')

export function geoCommand(geo: Command, getDataDir: () => string): void {
  geo.description('manage the OpenStreetMap regions behind search, routes and the map')

  /** Loads the importer only when it is used. */
  const run = async (action: (actions: Actions, dataDir: string) => Promise<void> | void): Promise<void> =>
    action(await import('./geoActions'), getDataDir())

  geo
    .command('import')
    .description('add a region, or replace the one of the same name')
    .argument('<file>', 'the path or URL of an .osm.pbf file')
    .option('--name <name>', "the region's name (default: from the file's name)")
    .action((source: string, { name }: { name?: string }) =>
      run((actions, dataDir) => actions.importAndReport({ dataDir, source, name })),
    )
  geo
    .command('list')
    .description('show the imported regions')
    .action(() => run((actions, dataDir) => actions.list(dataDir)))
  geo
    .command('remove')
    .description('delete a region')
    .argument('<name>')
    .action((name: string) => run((actions, dataDir) => actions.remove(dataDir, name)))
  geo
    .command('bundle')
    .description("write a city's streets and places as JSON, to build into the app")
    .argument('<lat,lng>', 'a point in the city, such as 43.24,76.89; put -- before a southern one')
    .argument('<file>')
    .action((point: string, file: string) => run((actions, dataDir) => actions.bundle(dataDir, point, file)))
}
