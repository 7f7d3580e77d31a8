import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import {
  findCellId,
  formatCellId,
  getCellCenter,
  isInGridArea,
  isValidCellId,
  parseCellId,
  projectToGrid,
} from '../../protocol/grid';

const LEIPZIG_CELL_ID = 'CRS3035RES100mN3139200E4486300';

describe('EPSG:3035 grid', () => {
  it('projects the origin to the false easting and northing', () => {
    const { eastingM, northingM } = projectToGrid({ lat: 52, lon: 10 });
    assert.deepEqual([eastingM.toFixed(2), northingM.toFixed(2)], ['4321000.00', '3210000.00']);
  });

  it('names a cell by its south-west corner', () => {
    assert.equal(findCellId({ lat: 51.3397, lon: 12.3731 }), LEIPZIG_CELL_ID);
  });

  it('finds a cell again from its centre', () => {
    assert.equal(findCellId(getCellCenter(LEIPZIG_CELL_ID)), LEIPZIG_CELL_ID);
  });

  it('covers the Canary Islands, whose northing has six digits', () => {
    assert.match(findCellId({ lat: 28.1, lon: -15.4 }), /^CRS3035RES100mN\d{6}E\d{7}$/);
  });

  for (const position of [
    { lat: 40.7, lon: -74 },
    { lat: 0, lon: 0 },
    { lat: NaN, lon: 12 },
  ]) {
    it(`finds no cell at ${position.lat}, ${position.lon}`, () => {
      assert.equal(findCellId(position), null);
    });
  }

  it('accepts exactly the cells whose centre lies in its area', () => {
    for (let northingM = 99_900; northingM < 8_000_000; northingM += 100_000) {
      for (let eastingM = 99_900; eastingM < 8_000_000; eastingM += 100_000) {
        const cellId = formatCellId({ eastingM, northingM });
        assert.equal(isValidCellId(cellId), isInGridArea(getCellCenter(cellId)), cellId);
      }
    }
  });

  it('throws on a malformed cell id', () => {
    assert.throws(() => parseCellId('100mN31392E44863'), RangeError);
  });
});
