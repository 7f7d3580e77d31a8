import type { Position } from '../../../src/domain/types';

/** The corners of a route. They approximate streets of Leipzig and are not map data. */
export type Path = Position[];

/** Each argument is one stretch of street, as alternating latitudes and longitudes. */
function createPath(...stretches: number[][]): Path {
  return stretches.flatMap((stretch) =>
    stretch.flatMap((lat, index) => {
      const lon = stretch[index + 1];
      return index % 2 === 0 && lon !== undefined ? [{ lat, lon }] : [];
    }),
  );
}

const PLAGWITZ = [51.3246, 12.3262, 51.3279, 12.3251, 51.3287, 12.3318, 51.3312, 12.3309];
const SCHOENEFELD = [51.3455, 12.4068, 51.3512, 12.4096, 51.3508, 12.4141, 51.3556, 12.4163];

/** From Plagwitz along Jahnallee and the ring road to Schönefeld. */
export const COMMUTE_PATH = createPath(
  PLAGWITZ,
  [51.3319, 12.3388, 51.3358, 12.3396, 51.3394, 12.3402],
  [51.3408, 12.3488, 51.3424, 12.3589, 51.3437, 12.3668, 51.3446, 12.3712],
  [51.3447, 12.3762, 51.3438, 12.3817, 51.3462, 12.3852, 51.3451, 12.3921],
  SCHOENEFELD,
);

/** The same commute through the park and south of the centre. */
export const PARK_COMMUTE_PATH = createPath(
  PLAGWITZ,
  [51.3319, 12.3388, 51.3322, 12.3462, 51.3301, 12.3513, 51.3309, 12.3578],
  [51.3336, 12.3641, 51.3359, 12.3699, 51.3352, 12.3752, 51.3361, 12.3806],
  [51.3386, 12.3823, 51.3378, 12.3868, 51.3386, 12.3962, 51.3392, 12.4041],
  SCHOENEFELD,
);

/** From Plagwitz through the floodplain forest to Connewitz, and back past the racecourse. */
export const FOREST_LOOP_PATH = createPath(
  [51.3246, 12.3262, 51.3208, 12.3274, 51.3203, 12.3319, 51.3152, 12.3296, 51.3109, 12.3312],
  [51.3078, 12.3371, 51.3031, 12.3398, 51.2994, 12.3462, 51.2981, 12.3551, 51.3003, 12.3622],
  [51.2996, 12.3698, 51.3031, 12.3759, 51.3079, 12.3748, 51.3113, 12.3731, 51.3204, 12.3734],
  [51.3207, 12.3642, 51.3243, 12.3611, 51.3249, 12.3548, 51.3283, 12.3531, 51.3301, 12.3513],
  [51.3274, 12.3447, 51.3262, 12.3381, 51.3241, 12.3349, 51.3246, 12.3264],
);
