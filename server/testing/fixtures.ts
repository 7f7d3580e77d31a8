import type { Segment, Survey } from '../../protocol/backend';
import { formatCellId } from '../../protocol/grid';

export const DAY_MS = 24 * 60 * 60 * 1000;

/** A Wednesday, at 12:30 in Berlin. */
export const NOW = Date.parse('2026-07-15T10:30:00Z');

/** Distinct cells in rows of 1,000. Index 0 is in the centre of Leipzig. */
export function createCellId(index: number): string {
  return formatCellId({
    eastingM: 4_486_300 + (index % 1_000) * 100,
    northingM: 3_139_200 + Math.floor(index / 1_000) * 100,
  });
}

export function createSegment(overrides: Partial<Segment> = {}): Segment {
  return {
    cellId: createCellId(0),
    hourBucket: '2026-07-14T10:00:00.000Z',
    closeCount: 1,
    overtakeCount: 3,
    fallCount: 0,
    ...overrides,
  };
}

/** One segment in each of the first `count` cells. */
export function createSegments(count: number): Segment[] {
  return Array.from({ length: count }, (_, index) =>
    createSegment({ cellId: createCellId(index) }),
  );
}

export const SURVEY: Survey = {
  id: 'lanes',
  title: 'Cycle lanes',
  closesAt: '2099-01-01T00:00:00.000Z',
  questions: [
    { id: 'safety', text: 'Do you feel safe?', kind: 'single', options: ['Yes', 'No'] },
    { id: 'problems', text: 'What is wrong?', kind: 'multi', options: ['Parking', 'Potholes'] },
    { id: 'comment', text: 'Anything else?', kind: 'text', options: [] },
  ],
};
