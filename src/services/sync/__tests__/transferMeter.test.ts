import { createTransferMeter } from '../transferMeter';

it('has no estimate before it has enough samples', () => {
  const meter = createTransferMeter([100]);
  meter.measureProgress(0);
  meter.addAmount(10);
  expect(meter.measureProgress(100)).toMatchObject({ amountPerSecond: null, remainingS: null });
});

it('estimates the time left for all items from the speed', () => {
  const meter = createTransferMeter([100, 100]);
  meter.measureProgress(0);
  meter.addAmount(50);
  expect(meter.measureProgress(1000)).toMatchObject({ amountPerSecond: 50, remainingS: 3 });
});

it('counts stored bytes as progress, but not as speed', () => {
  const meter = createTransferMeter([100]);
  meter.measureProgress(0);
  meter.startItem(0, 60);
  meter.addAmount(10);
  expect(meter.measureProgress(1000)).toMatchObject({ fraction: 0.7, amountPerSecond: 10 });
});

it('counts an abandoned item as passed', () => {
  const meter = createTransferMeter([100, 300]);
  meter.addAmount(10);
  meter.startItem(1);
  expect(meter.measureProgress(0)).toMatchObject({ itemNumber: 2, fraction: 0.25 });
});

it('has no time left to show during a long stall', () => {
  const meter = createTransferMeter([100]);
  meter.measureProgress(0);
  meter.addAmount(50);
  meter.measureProgress(4000);
  expect(meter.measureProgress(8000)).toMatchObject({ amountPerSecond: 0, remainingS: null });
});
