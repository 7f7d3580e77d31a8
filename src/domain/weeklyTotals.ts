import { DAYS_PER_WEEK, getWeekStartDay, type DayRange } from './calendar';

export const CHART_WEEK_COUNT = 8;

interface RideTotals {
  rideCount: number;
  distanceM: number;
  closeOvertakeCount: number;
  minGapCm: number | null;
}

export interface DayTotals extends RideTotals {
  day: number;
}

/** A week runs from Monday to Sunday. */
export interface WeekTotals extends RideTotals, DayRange {}

/** The days of the charted weeks, the last of which holds `today`. */
export function getChartDayRange(today: number): DayRange {
  const lastDay = getWeekStartDay(today) + DAYS_PER_WEEK - 1;
  return { firstDay: lastDay + 1 - CHART_WEEK_COUNT * DAYS_PER_WEEK, lastDay };
}

function sumTotals(days: readonly DayTotals[]): RideTotals {
  const sum = (key: 'rideCount' | 'distanceM' | 'closeOvertakeCount'): number =>
    days.reduce((total, day) => total + day[key], 0);
  const gapsCm = days.flatMap((day) => day.minGapCm ?? []);
  return {
    rideCount: sum('rideCount'),
    distanceM: sum('distanceM'),
    closeOvertakeCount: sum('closeOvertakeCount'),
    minGapCm: gapsCm.length > 0 ? Math.min(...gapsCm) : null,
  };
}

/** One entry for each charted week, oldest first, also for a week without rides. */
export function buildWeeklyTotals(days: readonly DayTotals[], today: number): WeekTotals[] {
  return Array.from({ length: CHART_WEEK_COUNT }, (_, index) => {
    const firstDay = getChartDayRange(today).firstDay + index * DAYS_PER_WEEK;
    return {
      firstDay,
      lastDay: firstDay + DAYS_PER_WEEK - 1,
      ...sumTotals(days.filter(({ day }) => getWeekStartDay(day) === firstDay)),
    };
  });
}
