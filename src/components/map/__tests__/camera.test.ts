import { buildRoutePoint } from '../../../../test/rideFixtures';
import { calculatePlaneBounds, projectToPlane } from '../../../domain/mercator';
import {
  calculateScaleBar,
  fitCamera,
  isWithinOverscan,
  OVERSCAN,
  panCamera,
  toScreenPoint,
  zoomCamera,
} from '../camera';

const VIEWPORT = { width: 300, height: 220 };
const INSETS = { top: 10, right: 10, bottom: 10, left: 10 };
const [SOUTH, NORTH] = [0, 4000].map((distanceM) => projectToPlane(buildRoutePoint(distanceM)));
const CAMERA = fitCamera(calculatePlaneBounds([SOUTH, NORTH]), VIEWPORT, INSETS);

function expectAt(camera, planePoint, x: number, y: number) {
  expect(toScreenPoint(planePoint, camera)).toEqual({ x: expect.closeTo(x), y: expect.closeTo(y) });
}

it('fits the bounds between the insets, north up', () => {
  expectAt(CAMERA, NORTH, 150, 10);
  expectAt(CAMERA, SOUTH, 150, 210);
});

it('centres a single position', () => {
  expectAt(fitCamera({ min: SOUTH, max: SOUTH }, VIEWPORT, INSETS), SOUTH, 150, 110);
});

it('moves the content with the finger', () => {
  expectAt(panCamera(CAMERA, { x: 20, y: -5 }), NORTH, 170, 5);
});

it('zooms around the focus', () => {
  const zoomed = zoomCamera(CAMERA, 2, { x: 150, y: 10 });
  expectAt(zoomed, NORTH, 150, 10);
  expectAt(zoomed, SOUTH, 150, 410);
});

it('stops zooming in at a limit', () => {
  const closest = zoomCamera(CAMERA, 1e9, { x: 0, y: 0 });
  expect(zoomCamera(closest, 2, { x: 0, y: 0 }).scale).toBe(closest.scale);
});

it('gives the scale bar a round length that is true on the ground', () => {
  expect(calculateScaleBar(CAMERA, VIEWPORT, 64)).toEqual({
    lengthM: 1000,
    width: expect.closeTo(50, 1),
  });
});

it.each([
  ['a drag within the overscan', panCamera(CAMERA, { x: OVERSCAN - 1, y: 0 }), true],
  ['a drag beyond the overscan', panCamera(CAMERA, { x: 0, y: -OVERSCAN - 1 }), false],
  ['zooming out by half', zoomCamera(CAMERA, 0.5, { x: 0, y: 0 }), false],
])('tells whether the drawing still covers the viewport after %s', (_name, camera, expected) => {
  expect(isWithinOverscan(camera, CAMERA, VIEWPORT)).toBe(expected);
});
