import { EVENT_OFFSET_S, type RenderedClipName } from '../clipLibrary';
import type { Vehicle, VehicleModel } from './vehicle';

const RIDER_SPEED_MPS = 5.5;
const CAMERA_HEIGHT_M = 0.95;
const HALF_HANDLEBAR_M = 0.3;

const CAR: VehicleModel = {
  color: '#eceff4',
  width: 1.8,
  length: 4.3,
  bodyHeight: 0.92,
  roofHeight: 1.5,
  bonnetLength: 0.9,
};
const VAN: VehicleModel = {
  color: '#3f6aa8',
  width: 2,
  length: 5.2,
  bodyHeight: 1.2,
  roofHeight: 2.1,
  bonnetLength: 0.6,
};

/** What the camera sees at one moment. */
export interface Shot {
  travelledM: number;
  cameraHeightM: number;
  rollDegrees: number;
  vehicles: Vehicle[];
}

type Scene = (timeS: number) => Shot;

/** Rises smoothly from 0 at `startS` to 1 at `endS`. */
function easeBetween(timeS: number, startS: number, endS: number): number {
  const progress = Math.min(1, Math.max(0, (timeS - startS) / (endS - startS)));
  return progress * progress * (3 - 2 * progress);
}

/** Equals `timeS` until `startS`, and then slows down evenly to a stop within `durationS`. */
function calculateDeceleratedTimeS(timeS: number, startS: number, durationS: number): number {
  const brakingS = Math.min(durationS, Math.max(0, timeS - startS));
  return Math.min(timeS, startS) + brakingS - brakingS ** 2 / (2 * durationS);
}

function getPedalSwayDegrees(timeS: number): number {
  return 0.35 * Math.sin(timeS * 6);
}

function createOvertakeScene(model: VehicleModel, gapM: number, startM: number): Scene {
  return (timeS) => {
    const offsetM = (HALF_HANDLEBAR_M + gapM - 0.3) * easeBetween(timeS, 2.5, 7);
    const overtaker = {
      ...model,
      x: 0.3 + offsetM,
      z: 2.3 * model.width + (EVENT_OFFSET_S - timeS) * 3.4,
    };
    const follower = {
      ...CAR,
      color: '#b5483f',
      x: 0.3,
      z: 62 - 3.6 * calculateDeceleratedTimeS(timeS, 12, 3),
    };
    return {
      travelledM: startM + timeS * RIDER_SPEED_MPS,
      cameraHeightM: CAMERA_HEIGHT_M,
      rollDegrees: getPedalSwayDegrees(timeS),
      vehicles: [overtaker, follower],
    };
  };
}

function getFallShot(timeS: number): Shot {
  const fallProgress = easeBetween(timeS, EVENT_OFFSET_S - 0.4, EVENT_OFFSET_S + 0.7);
  const wobble = easeBetween(timeS, 6, 7.4) * (1 - fallProgress) * 7 * Math.sin(timeS * 11);
  const sinceImpactS = Math.max(0, timeS - EVENT_OFFSET_S - 0.7);
  const bounce = 6 * Math.exp(-4 * sinceImpactS) * Math.sin(sinceImpactS * 20);
  const travelledM = RIDER_SPEED_MPS * calculateDeceleratedTimeS(timeS, EVENT_OFFSET_S - 0.2, 1.4);
  const followerM = 6 * calculateDeceleratedTimeS(timeS, EVENT_OFFSET_S + 0.4, 3);
  const areIndicatorsOn = timeS > 11 && timeS % 0.8 < 0.4;
  return {
    travelledM: 900 + travelledM,
    cameraHeightM: CAMERA_HEIGHT_M - 0.65 * fallProgress,
    rollDegrees:
      getPedalSwayDegrees(timeS) * (1 - fallProgress) + wobble + 74 * fallProgress - bounce,
    vehicles: [
      { ...CAR, color: '#8894a8', x: 0.3, z: 19 + travelledM - followerM, areIndicatorsOn },
    ],
  };
}

export const SCENES: Record<RenderedClipName, Scene> = {
  car: createOvertakeScene(CAR, 1.2, 200),
  van: createOvertakeScene(VAN, 1.49, 520),
  fall: getFallShot,
};
