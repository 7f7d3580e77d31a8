import { buildGapDistribution } from '../gapDistribution';

function listFilledBins(counts) {
  return buildGapDistribution(counts).bins.filter((bin) => bin.overtakeCount > 0);
}

it('has a share of 0 without overtakes', () => {
  expect(buildGapDistribution([]).closeShare).toBe(0);
});

it('puts 149 and 150 cm on different sides of the default limit', () => {
  const counts = [
    { gapCm: 149, overtakeCount: 2, closeCount: 2 },
    { gapCm: 150, overtakeCount: 1, closeCount: 0 },
  ];
  expect(listFilledBins(counts)).toEqual([
    { fromCm: 140, overtakeCount: 2, closeCount: 2 },
    { fromCm: 150, overtakeCount: 1, closeCount: 0 },
  ]);
});

it('puts a very wide gap into the last bin', () => {
  const [bin] = listFilledBins([{ gapCm: 400, overtakeCount: 1, closeCount: 0 }]);
  expect(bin.fromCm).toBe(250);
});

it('counts unknown gaps in the share, but in no bin', () => {
  const counts = [
    { gapCm: null, overtakeCount: 3, closeCount: 0 },
    { gapCm: 100, overtakeCount: 1, closeCount: 1 },
  ];
  expect(buildGapDistribution(counts).closeShare).toBe(0.25);
  expect(listFilledBins(counts)).toHaveLength(1);
});
