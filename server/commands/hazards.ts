import path from 'node:path';

import { z } from 'zod';

import { getCellCenter, getCellCorners } from '../../protocol/grid';
import type { Database } from '../database/database';
import { type HazardSpot, readHazardSpotPages, TIME_BANDS } from '../database/hazardSpots';
import { InvalidInputError, parseInput } from '../validation';
import { formatCsvFile, formatCsvRows, writeFileAtomically } from './outputFiles';

interface FileFormat {
  header: string;
  formatPage(spots: HazardSpot[]): string;
  pageSeparator: string;
  footer: string;
}

const filterSchema = z.object({
  quarter: z
    .string()
    .regex(/^\d{4}-Q[1-4]$/, 'must be a quarter such as 2026-Q3')
    .optional(),
  timeBand: z.enum(TIME_BANDS).optional(),
});

const COUNT_COLUMNS = [
  'closeCount',
  'overtakeCount',
  'fallCount',
  'closeShare',
  'sampleSize',
] as const;

/** Six decimals are about 10 cm. */
function roundDegrees(degrees: number): number {
  return Math.round(degrees * 1e6) / 1e6;
}

function createCsvRow(spot: HazardSpot): (string | number | null)[] {
  const { lat, lon } = getCellCenter(spot.cellId);
  const counts = COUNT_COLUMNS.map((column) => spot[column]);
  return [spot.cellId, roundDegrees(lat), roundDegrees(lon), ...counts];
}

function formatFeature(spot: HazardSpot): string {
  const corners = getCellCorners(spot.cellId).map(({ lat, lon }) => [lon, lat].map(roundDegrees));
  return JSON.stringify({
    type: 'Feature',
    geometry: { type: 'Polygon', coordinates: [[...corners, corners[0]]] },
    properties: spot,
  });
}

const FORMATS_BY_EXTENSION: Record<string, FileFormat> = {
  '.csv': {
    header: formatCsvFile(['cellId', 'lat', 'lon', ...COUNT_COLUMNS]),
    formatPage: (spots) => formatCsvRows(spots.map(createCsvRow)),
    pageSeparator: '',
    footer: '',
  },
  '.geojson': {
    header: '{"type":"FeatureCollection","features":[\n',
    formatPage: (spots) => spots.map(formatFeature).join(',\n'),
    pageSeparator: ',\n',
    footer: '\n]}\n',
  },
};

/** Streams the spots to `outputPath`, whose extension selects the format. Returns their count. */
export async function exportHazards(
  database: Database,
  outputPath: string,
  options: { quarter?: string; timeBand?: string } = {},
): Promise<number> {
  const filter = parseInput(filterSchema, options, 'options');
  const format = FORMATS_BY_EXTENSION[path.extname(outputPath).toLowerCase()];
  if (format === undefined) {
    throw new InvalidInputError('output', `must end in .csv or .geojson, received ${outputPath}`);
  }

  let spotCount = 0;
  const generateChunks = async function* (): AsyncGenerator<string> {
    yield format.header;
    for await (const spots of readHazardSpotPages(database, filter)) {
      yield (spotCount === 0 ? '' : format.pageSeparator) + format.formatPage(spots);
      spotCount += spots.length;
    }
    yield format.footer;
  };
  await writeFileAtomically(outputPath, generateChunks());
  return spotCount;
}
