export const GAP_BIN_WIDTH_CM = 10;
/** The last bin also holds every greater gap. */
export const LAST_GAP_BIN_CM = 250;

/** How many counted overtakes had one gap; `gapCm` is null for those beyond sensor range. */
export interface GapCount {
  gapCm: number | null;
  overtakeCount: number;
  closeCount: number;
}

export interface GapBin {
  fromCm: number;
  overtakeCount: number;
  closeCount: number;
}

export interface GapDistribution {
  bins: GapBin[];
  /** Includes the overtakes with an unknown gap, which are in no bin. */
  overtakeCount: number;
  closeCount: number;
  /** From 0 to 1; 0 without overtakes. */
  closeShare: number;
}

function sumCounts(counts: readonly GapCount[]): Omit<GapCount, 'gapCm'> {
  return {
    overtakeCount: counts.reduce((sum, count) => sum + count.overtakeCount, 0),
    closeCount: counts.reduce((sum, count) => sum + count.closeCount, 0),
  };
}

function getBinIndex(gapCm: number): number {
  return Math.floor(Math.min(gapCm, LAST_GAP_BIN_CM) / GAP_BIN_WIDTH_CM);
}

export function buildGapDistribution(counts: readonly GapCount[]): GapDistribution {
  const { overtakeCount, closeCount } = sumCounts(counts);
  return {
    bins: Array.from({ length: getBinIndex(LAST_GAP_BIN_CM) + 1 }, (_, index) => ({
      fromCm: index * GAP_BIN_WIDTH_CM,
      ...sumCounts(counts.filter(({ gapCm }) => gapCm !== null && getBinIndex(gapCm) === index)),
    })),
    overtakeCount,
    closeCount,
    closeShare: overtakeCount > 0 ? closeCount / overtakeCount : 0,
  };
}
