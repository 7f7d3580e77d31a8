export const FRAME_WIDTH = 960;
export const FRAME_HEIGHT = 540;
export const HORIZON_Y = 250;
export const VIEW_DISTANCE_M = 130;

const FOCAL_LENGTH = 440;
const NEAR_PLANE_M = 0.2;

/** Metres: x to the right of the image, y above the road, z behind the rider. */
export type Point = [x: number, y: number, z: number];
export type Span = [from: number, to: number];

/** Each method returns SVG markup for a shape as the camera sees it. */
export interface Painter {
  drawPolygon(points: Point[], color: string): string;
  /** A rectangle that faces the camera. */
  drawFront(x: Span, y: Span, z: number, color: string, radiusM?: number): string;
  /** A vertical rectangle along the road. */
  drawSide(x: number, y: Span, z: Span, color: string): string;
  /** A horizontal rectangle. */
  drawTop(x: Span, y: number, z: Span, color: string): string;
  /** A disc that faces the camera. */
  drawDisc(center: Point, radiusM: number, color: string): string;
}

/** A drawing, with the distance that decides what it covers. */
export interface Sprite {
  z: number;
  markup: string;
}

export function createPainter(cameraHeightM: number): Painter {
  const getScale = (z: number): number => FOCAL_LENGTH / Math.max(z, NEAR_PLANE_M);
  const project = ([x, y, z]: Point): [number, number] => [
    FRAME_WIDTH / 2 + x * getScale(z),
    HORIZON_Y + (cameraHeightM - y) * getScale(z),
  ];
  const drawPolygon = (points: Point[], color: string): string =>
    `<polygon points="${points.map(project).join(' ')}" fill="${color}"/>`;

  function drawFront(x: Span, y: Span, z: number, color: string, radiusM = 0): string {
    const [left, top] = project([x[0], y[1], z]);
    const [right, bottom] = project([x[1], y[0], z]);
    const size = `width="${right - left}" height="${bottom - top}" rx="${radiusM * getScale(z)}"`;
    return z < NEAR_PLANE_M ? '' : `<rect x="${left}" y="${top}" ${size} fill="${color}"/>`;
  }

  return {
    drawPolygon,
    drawFront,
    drawSide: (x, [bottom, top], [near, far], color) =>
      drawPolygon(
        [
          [x, bottom, near],
          [x, top, near],
          [x, top, far],
          [x, bottom, far],
        ],
        color,
      ),
    drawTop: ([left, right], y, [near, far], color) =>
      drawPolygon(
        [
          [left, y, near],
          [right, y, near],
          [right, y, far],
          [left, y, far],
        ],
        color,
      ),
    drawDisc: ([x, y, z], radiusM, color) =>
      drawFront([x - radiusM, x + radiusM], [y - radiusM, y + radiusM], z, color, radiusM),
  };
}
