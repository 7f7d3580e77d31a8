import { getSignalStrength, stepThreshold } from '../devices';

it.each([
  [150, 1, 155],
  [150, -1, 145],
  [152, 1, 155],
  [152, -1, 150],
  [200, 1, 200],
  [100, -1, 100],
])('steps a threshold of %i cm in direction %i to %i cm', (thresholdCm, direction, expected) => {
  expect(stepThreshold(thresholdCm, direction)).toBe(expected);
});

it.each([
  [-65, 'strong'],
  [-66, 'fair'],
  [-82, 'fair'],
  [-83, 'weak'],
])('rates %i dBm as %s', (rssiDbm, expected) => {
  expect(getSignalStrength(rssiDbm)).toBe(expected);
});
