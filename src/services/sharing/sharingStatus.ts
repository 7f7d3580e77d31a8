import { getCellCenter } from '../../../protocol/grid';
import type { Database } from '../../database/database';
import {
  countPendingSegments,
  countPendingSegmentsByState,
  selectPendingCells,
  type PendingState,
} from '../../database/segments';
import { selectLastUpload, type CompletedUpload } from '../../database/uploadHistory';
import type { Position } from '../../domain/types';

/** The centre of a cell with unsent segments. */
export interface PendingCell extends Position {
  /** True when the cell holds a close overtake or a fall. */
  hasIncident: boolean;
}

export interface SharingStatus {
  pendingCount: number;
  pendingCounts: Record<PendingState, number>;
  pendingCells: PendingCell[];
  lastUpload: CompletedUpload | null;
}

/** One transaction, so that the counts and the cells agree while an upload is running. */
export function readSharingStatus(database: Database): Promise<SharingStatus> {
  return database.runTransaction(async (transaction) => ({
    pendingCount: await countPendingSegments(transaction),
    pendingCounts: await countPendingSegmentsByState(transaction),
    pendingCells: (await selectPendingCells(transaction)).map(({ cellId, hasIncident }) => ({
      ...getCellCenter(cellId),
      hasIncident,
    })),
    lastUpload: await selectLastUpload(transaction),
  }));
}
