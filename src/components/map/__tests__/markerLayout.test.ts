import fc from 'fast-check';

import { unprojectFromPlane } from '../../../domain/mercator';
import {
  areOverlapping,
  MAX_PLACED_MARKER_COUNT,
  placeMarkers,
  projectMarkers,
} from '../markerLayout';

const VIEWPORT = { width: 300, height: 300 };
const CAMERA = { origin: { x: 0, y: 0 }, scale: 1 };

function buildMarker(x: number, y: number, overrides = {}) {
  const position = unprojectFromPlane({ x, y });
  return { ...position, id: `${x},${y}`, kind: 'close_overtake', label: '120', ...overrides };
}

function layOutTestMarkers(markers, controlBoxes = []) {
  return placeMarkers(projectMarkers(markers), CAMERA, VIEWPORT, controlBoxes);
}

function hasOverlap(boxes) {
  return boxes.some((box, index) =>
    boxes.slice(0, index).some((other) => areOverlapping(box, other)),
  );
}

it('leaves out a marker outside the viewport', () => {
  expect(layOutTestMarkers([buildMarker(400, 100)])).toEqual([]);
});

it('shows a fall instead of an overtake at the same place', () => {
  const placed = layOutTestMarkers([
    buildMarker(100, 100),
    buildMarker(101, 100, { kind: 'fall' }),
  ]);
  expect(placed.map(({ marker }) => marker.kind)).toEqual(['fall']);
});

it('gives a lone marker a full touch target', () => {
  expect(layOutTestMarkers([buildMarker(100, 100)])[0].target).toMatchObject({
    width: 48,
    height: 48,
  });
});

it('moves the second of two colliding labels below its marker', () => {
  const [first, second] = layOutTestMarkers([buildMarker(100, 100), buildMarker(120, 100)]);
  expect(first.labelBox.top).toBeLessThan(100);
  expect(second.labelBox.top).toBeGreaterThan(100);
});

it('labels the most important marker even between two others', () => {
  const [first] = layOutTestMarkers([100, 80, 120].map((y) => buildMarker(100, y)));
  expect(first.labelBox).not.toBeNull();
});

it('drops a label that would lie under a control', () => {
  const control = { left: 90, top: 0, width: 48, height: 300 };
  expect(layOutTestMarkers([buildMarker(80, 100)], [control])[0].labelBox).toBeNull();
});

it('places a bounded number of 5,000 markers', () => {
  const markers = Array.from({ length: 5000 }, (_, index) => buildMarker(index % 300, index / 17));
  expect(layOutTestMarkers(markers)).toHaveLength(MAX_PLACED_MARKER_COUNT);
});

it('never lets two labels overlap', () => {
  const points = fc.array(fc.tuple(fc.nat(300), fc.nat(300)), { minLength: 10, maxLength: 80 });
  fc.assert(
    fc.property(points, (coordinates) => {
      const placed = layOutTestMarkers(coordinates.map(([x, y]) => buildMarker(x, y)));
      expect(hasOverlap(placed.flatMap(({ labelBox }) => labelBox ?? []))).toBe(false);
    }),
    { seed: 7 },
  );
});
