import type { Painter, Point, Span, Sprite } from './projection';

const TYRE_COLOR = '#171b24';
const GLASS_COLOR = '#2a364d';
const SHADE_COLOR = '#17203330';
const WHEEL_RADIUS_M = 0.32;

/** Lengths are in metres. */
export interface VehicleModel {
  color: string;
  width: number;
  length: number;
  bodyHeight: number;
  roofHeight: number;
  /** From the front bumper to the foot of the windscreen. */
  bonnetLength: number;
}

export interface Vehicle extends VehicleModel {
  /** The side that is nearest to the rider. */
  x: number;
  /** The front bumper. */
  z: number;
  areIndicatorsOn?: boolean;
}

function drawWheel(painter: Painter, x: number, z: number): string[] {
  const listRimPoints = (rimX: number, radiusM: number): Point[] =>
    Array.from({ length: 24 }, (_, index) => [
      rimX,
      WHEEL_RADIUS_M + radiusM * Math.sin((index * Math.PI) / 12),
      z + radiusM * Math.cos((index * Math.PI) / 12),
    ]);
  return [
    painter.drawPolygon(listRimPoints(x, WHEEL_RADIUS_M), TYRE_COLOR),
    painter.drawPolygon(listRimPoints(x, WHEEL_RADIUS_M * 0.55), '#aab2c0'),
  ];
}

function drawCabin(painter: Painter, vehicle: Vehicle): string[] {
  const { x, z, width, length, color, bodyHeight, roofHeight, bonnetLength } = vehicle;
  const [footZ, roofZ, rearZ] = [z + bonnetLength, z + bonnetLength + 0.5, z + length];
  const listFrontCorners = (inset: number): Point[] => [
    [x + 0.04 + inset, bodyHeight + inset, footZ],
    [x + 0.2 + inset, roofHeight - inset, roofZ],
    [x + width - 0.2 - inset, roofHeight - inset, roofZ],
    [x + width - 0.04 - inset, bodyHeight + inset, footZ],
  ];
  const listSideCorners = (inset: number): Point[] => [
    [x + 0.04, bodyHeight + inset, footZ + inset * 3],
    [x + 0.2, roofHeight - inset, roofZ + inset * 2],
    [x + 0.2, roofHeight - inset, rearZ - 0.5 - inset * 3],
    [x + 0.04, bodyHeight + inset, rearZ - inset * 6],
  ];
  // Seen from the front, the driver of a left-hand-drive vehicle sits on the right.
  const driverX = x + width * 0.7;
  const headY = roofHeight - 0.3;
  const mirrorY: Span = [bodyHeight + 0.04, bodyHeight + 0.18];
  return [
    painter.drawPolygon(listSideCorners(0), color),
    painter.drawPolygon(listSideCorners(0), SHADE_COLOR),
    painter.drawPolygon(listSideCorners(0.07), GLASS_COLOR),
    painter.drawPolygon(listFrontCorners(0), color),
    painter.drawPolygon(listFrontCorners(0.07), GLASS_COLOR),
    painter.drawDisc([driverX, headY, roofZ], 0.11, '#4c5b78'),
    painter.drawFront(
      [driverX - 0.22, driverX + 0.22],
      [bodyHeight + 0.08, headY - 0.1],
      roofZ,
      '#4c5b78',
      0.08,
    ),
    painter.drawFront([x - 0.17, x + 0.04], mirrorY, footZ, TYRE_COLOR, 0.05),
    painter.drawFront([x + width - 0.04, x + width + 0.17], mirrorY, footZ, TYRE_COLOR, 0.05),
  ];
}

function drawNose(painter: Painter, vehicle: Vehicle): string[] {
  const { x, z, width, color, bodyHeight, areIndicatorsOn } = vehicle;
  const center = x + width / 2;
  const lampY: Span = [bodyHeight - 0.3, bodyHeight - 0.15];
  const lampColor = areIndicatorsOn ? '#ff9d1e' : '#ffe9a8';
  return [
    painter.drawFront([x, x + width], [0.2, bodyHeight - 0.04], z, color, 0.12),
    painter.drawFront([x + 0.1, x + 0.46], lampY, z, lampColor, 0.07),
    painter.drawFront([x + width - 0.46, x + width - 0.1], lampY, z, lampColor, 0.07),
    painter.drawFront([x + 0.54, x + width - 0.54], lampY, z, GLASS_COLOR, 0.05),
    painter.drawFront([x + 0.16, x + width - 0.16], [0.24, 0.33], z, GLASS_COLOR, 0.04),
    painter.drawFront([center - 0.28, center + 0.28], [0.36, 0.5], z, GLASS_COLOR, 0.02),
    painter.drawFront([center - 0.27, center + 0.27], [0.37, 0.49], z, '#ffffff', 0.015),
    painter.drawFront([center - 0.27, center - 0.22], [0.37, 0.49], z, '#2f59d6'),
  ];
}

/** Draws the front and the near side of a vehicle that is to the right of the camera's axis. */
export function drawVehicle(painter: Painter, vehicle: Vehicle): Sprite {
  const { x, z, width, length, color, bodyHeight, bonnetLength } = vehicle;
  const frontAxleZ = z + 0.75;
  const sideProfile: Point[] = [
    [x + 0.02, 0.22, z - 0.02],
    [x + 0.02, bodyHeight - 0.1, z - 0.02],
    [x + 0.02, bodyHeight, z + bonnetLength],
    [x + 0.02, bodyHeight, z + length],
    [x + 0.02, 0.22, z + length],
  ];
  const parts = [
    painter.drawTop([x - 0.08, x + width + 0.08], 0, [z + 0.1, z + length], '#00000055'),
    painter.drawFront([x + 0.02, x + 0.26], [0, 0.5], frontAxleZ - 0.1, TYRE_COLOR, 0.06),
    painter.drawFront([x + width - 0.26, x + width], [0, 0.5], frontAxleZ - 0.1, TYRE_COLOR, 0.06),
    painter.drawFront(
      [x + 0.02, x + width - 0.02],
      [0.5, bodyHeight + 0.01],
      z + bonnetLength,
      color,
    ),
    ...drawCabin(painter, vehicle),
    painter.drawPolygon(sideProfile, color),
    painter.drawPolygon(sideProfile, SHADE_COLOR),
    ...drawWheel(painter, x, z + length - 0.8),
    ...drawWheel(painter, x, frontAxleZ),
    ...drawNose(painter, vehicle),
  ];
  return { z, markup: z + length > 0 ? parts.join('') : '' };
}
