import type { TransferProgress } from '../../domain/syncProgress';

/** The speed is the average over this time, so that the estimate does not jump. */
const SPEED_WINDOW_MS = 5_000;
const MIN_SAMPLE_DURATION_MS = 500;

/** Measures the transfer of a sequence of items. */
export interface TransferMeter {
  /** `storedAmount` is what an earlier transfer left of the item; it does not count as speed. */
  startItem(index: number, storedAmount?: number): void;
  addAmount(amount: number): void;
  /** Also takes a sample for the speed. */
  measureProgress(nowMs: number): TransferProgress;
}

export function createTransferMeter(itemSizes: number[]): TransferMeter {
  const itemOffsets: number[] = [];
  let totalAmount = 0;
  for (const size of itemSizes) {
    itemOffsets.push(totalAmount);
    totalAmount += size;
  }
  let samples: { atMs: number; transferredAmount: number }[] = [];
  let itemIndex = 0;
  let itemAmount = 0;
  let transferredAmount = 0;

  function measureSpeed(nowMs: number): number | null {
    samples = samples.filter(({ atMs }) => nowMs - atMs <= SPEED_WINDOW_MS);
    const [oldest] = samples;
    samples.push({ atMs: nowMs, transferredAmount });
    if (!oldest || nowMs - oldest.atMs < MIN_SAMPLE_DURATION_MS) {
      return null;
    }
    return ((transferredAmount - oldest.transferredAmount) / (nowMs - oldest.atMs)) * 1000;
  }

  return {
    startItem(index, storedAmount = 0) {
      itemIndex = index;
      itemAmount = storedAmount;
    },

    addAmount(amount) {
      itemAmount += amount;
      transferredAmount += amount;
    },

    measureProgress(nowMs) {
      const completedAmount = Math.min(totalAmount, (itemOffsets[itemIndex] ?? 0) + itemAmount);
      const amountPerSecond = measureSpeed(nowMs);
      return {
        itemNumber: Math.min(itemIndex + 1, itemSizes.length),
        itemCount: itemSizes.length,
        itemAmount,
        transferredAmount,
        fraction: totalAmount === 0 ? 0 : completedAmount / totalAmount,
        amountPerSecond,
        remainingS: amountPerSecond ? (totalAmount - completedAmount) / amountPerSecond : null,
      };
    },
  };
}
