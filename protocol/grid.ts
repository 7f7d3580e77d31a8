/** The 100 m cells of the European EPSG:3035 (ETRS89-LAEA) grid. */
import proj4 from 'proj4';

export const CELL_SIZE_M = 100;

/** WGS 84 degrees. */
export interface GeographicPoint {
  lat: number;
  lon: number;
}

/** EPSG:3035 metres. */
export interface GridPoint {
  eastingM: number;
  northingM: number;
}

/** The area of use that the EPSG registry gives for the projection, in degrees. */
const GRID_AREA = { south: 24.6, north: 84.73, west: -35.58, east: 44.83 };

export const CELL_ID_PATTERN = /^CRS3035RES100mN([1-9]\d{0,4}00)E([1-9]\d{0,4}00)$/;
/** Northings of 1,000 to 5,000 km and eastings of 3,000 to 5,000 km all lie in `GRID_AREA`. */
const CENTRAL_CELL_ID_PATTERN = /^CRS3035RES100mN[1-4]\d{4}00E[34]\d{4}00$/;

const projection = proj4(
  '+proj=laea +lat_0=52 +lon_0=10 +x_0=4321000 +y_0=3210000 +ellps=GRS80 +units=m +no_defs',
);

export function isInGridArea({ lat, lon }: GeographicPoint): boolean {
  return (
    lat >= GRID_AREA.south &&
    lat <= GRID_AREA.north &&
    lon >= GRID_AREA.west &&
    lon <= GRID_AREA.east
  );
}

export function projectToGrid({ lat, lon }: GeographicPoint): GridPoint {
  const { x, y } = projection.forward({ x: lon, y: lat });
  return { eastingM: x, northingM: y };
}

export function unprojectFromGrid({ eastingM, northingM }: GridPoint): GeographicPoint {
  const { x, y } = projection.inverse({ x: eastingM, y: northingM });
  return { lat: y, lon: x };
}

/** Returns the id of the cell that contains `point`. An id names the south-west corner. */
export function formatCellId({ eastingM, northingM }: GridPoint): string {
  const floorToCell = (valueM: number): number => Math.floor(valueM / CELL_SIZE_M) * CELL_SIZE_M;
  return `CRS3035RES100mN${floorToCell(northingM)}E${floorToCell(eastingM)}`;
}

/** Returns the cell's south-west corner. Throws a RangeError if `cellId` is malformed. */
export function parseCellId(cellId: string): GridPoint {
  const match = CELL_ID_PATTERN.exec(cellId);
  if (match === null) {
    throw new RangeError(`cellId must match ${CELL_ID_PATTERN}, received ${cellId}`);
  }
  return { northingM: Number(match[1]), eastingM: Number(match[2]) };
}

export function getCellCenter(cellId: string): GeographicPoint {
  const { eastingM, northingM } = parseCellId(cellId);
  return unprojectFromGrid({
    eastingM: eastingM + CELL_SIZE_M / 2,
    northingM: northingM + CELL_SIZE_M / 2,
  });
}

/** Returns the four corners anticlockwise, starting in the south-west. */
export function getCellCorners(cellId: string): GeographicPoint[] {
  const { eastingM: west, northingM: south } = parseCellId(cellId);
  const east = west + CELL_SIZE_M;
  const north = south + CELL_SIZE_M;
  return [
    { eastingM: west, northingM: south },
    { eastingM: east, northingM: south },
    { eastingM: east, northingM: north },
    { eastingM: west, northingM: north },
  ].map(unprojectFromGrid);
}

/** A central cell skips the costly projection. */
export function isValidCellId(cellId: string): boolean {
  return (
    CENTRAL_CELL_ID_PATTERN.test(cellId) ||
    (CELL_ID_PATTERN.test(cellId) && isInGridArea(getCellCenter(cellId)))
  );
}

/** Returns the id of the cell that contains `point`, or null outside the grid's area. */
export function findCellId(point: GeographicPoint): string | null {
  if (!isInGridArea(point)) {
    return null;
  }
  const cellId = formatCellId(projectToGrid(point));
  return isValidCellId(cellId) ? cellId : null;
}
