import { existsSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_DIRECTORY, SAMPLE_DATA_DIRECTORY } from './paths';
import { runServerCommand, type ServerInstallation } from './serverProcess';

/** ELEKTROTA_DATA_DIRECTORY if it is set, otherwise the sample. */
export function getDataDirectory(): string {
  const directory = path.resolve(process.env.ELEKTROTA_DATA_DIRECTORY || SAMPLE_DATA_DIRECTORY);
  if (!existsSync(path.join(directory, 'turkey.osm.pbf'))) {
    throw new Error(`ELEKTROTA_DATA_DIRECTORY is ${directory}, which has no turkey.osm.pbf`);
  }
  return directory;
}

/** The options of `import-osm` that add the terrain grid, if `dataDirectory` has one. */
export function getElevationOptions(dataDirectory: string): string[] {
  const elevationPath = path.join(dataDirectory, 'elevation/turkey_elevation.bil');
  return existsSync(elevationPath) ? ['--elevation', elevationPath] : [];
}

export function importRoutingData(installation: ServerInstallation, dataDirectory: string): void {
  runServerCommand(
    installation,
    'import-osm',
    ...getElevationOptions(dataDirectory),
    path.join(dataDirectory, 'turkey.osm.pbf'),
  );
}

/** Imports the stations of `dataDirectory`, and the catalogue and tariffs of server/data. */
export function importDatabaseData(installation: ServerInstallation, dataDirectory: string): void {
  const stationsPath = path.join(dataDirectory, 'epdk-stations.json');
  runServerCommand(installation, 'import-stations', '--format', 'epdk', stationsPath);
  for (const table of ['vehicle-models', 'tariffs']) {
    const csvPath = path.join(PROJECT_DIRECTORY, `server/data/${table}.csv`);
    runServerCommand(installation, `import-${table}`, csvPath);
  }
}
