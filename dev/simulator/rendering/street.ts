import { createRandom } from '../rides/random';
import { VIEW_DISTANCE_M, type Painter, type Span, type Sprite } from './projection';

/** The camera faces backwards in right-hand traffic, so the rider's kerb is on the left. */
const ROAD_X: Span = [-0.9, 5.9];
const CENTER_LINE_X = 2.5;
const FACADE_X: Span = [-5.5, 10.5];
const BUILDING_LENGTH_M = 15;
const STOREY_HEIGHT_M = 3.2;
const FACADE_COLORS = ['#d9c7a8', '#c8a08c', '#e4ddd0', '#a9b7c6', '#cdb9b0', '#b9c2ae'];

/** The visible instances of an object that repeats every `spacingM`, farthest first. */
function listRepeats(travelledM: number, spacingM: number): { index: number; z: number }[] {
  const newestIndex = Math.ceil(travelledM / spacingM);
  const count = Math.ceil(VIEW_DISTANCE_M / spacingM);
  return Array.from({ length: count }, (_, offset) => {
    const index = newestIndex - count + 1 + offset;
    return { index, z: travelledM - index * spacingM };
  });
}

function drawRoad(painter: Painter, travelledM: number): string[] {
  const [left, right] = ROAD_X;
  const depth: Span = [0, 2000];
  return [
    painter.drawTop([-25, 25], 0, depth, '#b4bac4'),
    ...listRepeats(travelledM, 2).map(({ z }) =>
      painter.drawTop(FACADE_X, 0, [z, z + 0.04], '#a5acb7'),
    ),
    painter.drawTop([left - 0.2, right + 0.2], 0, depth, '#d5d9e0'),
    painter.drawTop(ROAD_X, 0, depth, '#4d5464'),
    painter.drawTop([left, left + 0.25], 0, depth, '#434a59'),
    ...listRepeats(travelledM, 7).map(({ z }) =>
      painter.drawTop([CENTER_LINE_X - 0.06, CENTER_LINE_X + 0.06], 0, [z, z + 3], '#eef1f6'),
    ),
    ...listRepeats(travelledM, 23).map(({ z }) =>
      painter.drawTop([left, left + 0.35], 0, [z, z + 0.6], '#2c3240'),
    ),
  ];
}

function drawBuilding(painter: Painter, x: number, z: number, seed: number): string[] {
  const random = createRandom(seed);
  const storeyCount = Math.floor(random(3, 6));
  const color = FACADE_COLORS[Math.floor(random(0, FACADE_COLORS.length))] ?? '';
  const height = storeyCount * STOREY_HEIGHT_M + 0.8;
  const depth: Span = [z, z + BUILDING_LENGTH_M];
  const gableX: Span = x < 0 ? [x - 12, x] : [x, x + 12];
  const windows = Array.from({ length: storeyCount * 5 }, (_, index) => {
    const bottom = Math.floor(index / 5) * STOREY_HEIGHT_M + 1.1;
    const near = z + 0.9 + (index % 5) * 3;
    return index === 2
      ? painter.drawSide(x, [0, 2.7], [near - 0.1, near + 1.4], '#5b4a42')
      : painter.drawSide(x, [bottom, bottom + 1.6], [near, near + 1.3], '#66778f');
  });
  return [
    painter.drawFront(gableX, [0, height], z, '#9d9a98'),
    painter.drawSide(x, [0, height], depth, color),
    painter.drawSide(x, [0, 0.7], depth, '#00000022'),
    painter.drawSide(x, [height - 0.5, height], depth, '#00000033'),
    ...windows,
  ];
}

/** The road and the buildings, which every sprite covers. */
export function drawBackdrop(painter: Painter, travelledM: number): string {
  const buildings = listRepeats(travelledM, BUILDING_LENGTH_M).flatMap(({ index, z }) =>
    FACADE_X.flatMap((x, sideIndex) => drawBuilding(painter, x, z, index * 2 + sideIndex)),
  );
  const treeLine = Array.from({ length: 9 }, (_, index) =>
    painter.drawDisc([index * 5 - 18, 5 + (index % 3), VIEW_DISTANCE_M + 10], 6.5, '#a3bcb0'),
  );
  return [...treeLine, ...drawRoad(painter, travelledM), ...buildings].join('');
}

export function drawTrees(painter: Painter, travelledM: number): Sprite[] {
  return listRepeats(travelledM, 13).map(({ index, z }) => {
    const x = index % 2 === 0 ? ROAD_X[0] - 2 : ROAD_X[1] + 2;
    const parts = [
      painter.drawTop([x - 0.5, x + 0.5], 0, [z - 0.5, z + 0.5], '#857c6d'),
      painter.drawFront([x - 0.11, x + 0.11], [0, 4], z, '#6b5a4c'),
      painter.drawDisc([x - 0.7, 4.2, z], 1.15, '#5f8f6b'),
      painter.drawDisc([x + 0.7, 4.3, z], 1.15, '#679873'),
      painter.drawDisc([x, 5.1, z], 1.35, '#74a57e'),
    ];
    return { z, markup: parts.join('') };
  });
}
