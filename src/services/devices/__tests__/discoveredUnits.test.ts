import { mergeDiscoveredUnit } from '../discoveredUnits';

const UNIT = { bleId: 'a', name: 'BikeCam A', rssiDbm: -90, batteryPct: 80 };

it('appends a new unit, even with a stronger signal', () => {
  const stronger = { ...UNIT, bleId: 'b', rssiDbm: -40 };
  expect(mergeDiscoveredUnit([UNIT], stronger)).toEqual([UNIT, stronger]);
});

it('keeps the known fields that a later packet lacks', () => {
  const packet = { bleId: 'a', name: null, rssiDbm: -40, batteryPct: null };
  expect(mergeDiscoveredUnit([UNIT], packet)).toEqual([{ ...UNIT, rssiDbm: -40 }]);
});

it('returns the same list when the signal stays within its rating', () => {
  const units = [UNIT];
  expect(mergeDiscoveredUnit(units, { ...UNIT, rssiDbm: -88 })).toBe(units);
});
