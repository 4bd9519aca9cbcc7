// Regenerates turkey.osm.pbf and epdk-stations.json from source/. Requires osmium-tool.
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { SAMPLE_DATA_DIRECTORY } from '../../scripts/paths';
import { formatOpl } from './opl';
import { readSampleSource } from './source';
import { createStations } from './stations';

const source = readSampleSource(path.join(SAMPLE_DATA_DIRECTORY, 'source'));
const stationLines = createStations(source).map((station) => JSON.stringify(station));

execFileSync(
  'osmium',
  [
    'cat',
    '--input-format=opl',
    '--output-format=pbf,add_metadata=false',
    '--generator=elektrota-sample',
    '--overwrite',
    `--output=${path.join(SAMPLE_DATA_DIRECTORY, 'turkey.osm.pbf')}`,
  ],
  { input: formatOpl(source) },
);
writeFileSync(
  path.join(SAMPLE_DATA_DIRECTORY, 'epdk-stations.json'),
  `{"source":"Elektrota sample","data":[\n${stationLines.join(',\n')}\n]}\n`,
);

console.log(
  `Wrote ${source.places.length} places, ${source.roads.length} roads and ${stationLines.length} stations`,
);
