import {
  deleteEmptyBatches,
  insertBatch,
  markBatchFailed,
  markBatchSent,
  selectBatchSegments,
  selectQueuedBatch,
  type Batch,
} from '../../database/batches';
import { requestSegments } from '../../database/segments';
import { deleteExpiredSentCells, upsertSentCells } from '../../database/sentCells';
import {
  selectLastAutomaticUploadAt,
  updateLastAutomaticUploadAt,
  updateLastUpload,
} from '../../database/uploadHistory';
import { DAY_MS, WEEK_MS } from '../../domain/instant';
import { throwIfAborted } from '../../lib/timers';
import { assertBackendAvailable } from '../api/availability';
import { postSegments } from '../api/segments';
import type { ServiceContext } from '../serviceContext';

/** The server keeps a key for 90 days. A retry after that could be counted twice. */
const MAX_BATCH_AGE_MS = 80 * DAY_MS;

/** Forgets the cells that were sent a week ago, which lets them be sent again. */
export async function expireSentCells({
  database,
  platform,
  changes,
}: ServiceContext): Promise<void> {
  if ((await deleteExpiredSentCells(database, platform.clock.now())) > 0) {
    changes.notify('sharing');
  }
}

/** At most once a week, requests the segments that have each waited a week. */
function requestAutomaticUpload({ database, platform }: ServiceContext): Promise<void> {
  const now = platform.clock.now();
  return database.runTransaction(async (transaction) => {
    const lastUploadAt = await selectLastAutomaticUploadAt(transaction);
    // `lastUploadAt` lies after `now` if the clock was ahead.
    const isDue = lastUploadAt === null || Math.abs(now - lastUploadAt) >= WEEK_MS;
    if (isDue && (await requestSegments(transaction, now - WEEK_MS)) > 0) {
      await updateLastAutomaticUploadAt(transaction, now);
    }
  });
}

/** A batch that awaits a retry, else a new one. Null when nothing is requested. */
async function prepareNextBatch(
  context: ServiceContext,
  signal: AbortSignal,
): Promise<Batch | null> {
  const { database, platform } = context;
  // A batch marks its rides as shared, so none is created unless an attempt can follow.
  await assertBackendAvailable(context);
  return database.runTransaction(async (transaction) => {
    throwIfAborted(signal);
    await deleteEmptyBatches(transaction);
    const queuedBatch = await selectQueuedBatch(transaction);
    if (queuedBatch) {
      return queuedBatch;
    }
    const batch = { id: platform.crypto.createUuid(), createdAt: platform.clock.now() };
    return (await insertBatch(transaction, batch)) ? batch : null;
  });
}

/** Returns the number of segments that the server accepted. */
async function sendBatch(
  context: ServiceContext,
  batch: Batch,
  signal: AbortSignal,
): Promise<number> {
  const { database, platform } = context;
  const now = platform.clock.now();
  await upsertSentCells(database, batch.id, now);
  const isExpired = now - batch.createdAt > MAX_BATCH_AGE_MS;
  const segments = isExpired ? [] : await selectBatchSegments(database, batch.id);

  if (segments.length > 0) {
    const outcome = await postSegments(context, { segments, idempotencyKey: batch.id }, signal);
    if (outcome === 'rejected') {
      await markBatchFailed(database, batch.id);
      return 0;
    }
  }
  await database.runTransaction((transaction) => markBatchSent(transaction, batch.id));
  return segments.length;
}

/**
 * Sends all requested segments, and returns how many the server accepted. Rejects, and leaves the
 * rest queued, with `offline` or `serverUnreachable`. `onAttempt` is called before each batch.
 */
export async function uploadSegments(
  context: ServiceContext,
  signal: AbortSignal,
  onAttempt: () => void,
): Promise<number> {
  const { database, platform, changes } = context;
  await assertBackendAvailable(context);
  await requestAutomaticUpload(context);

  let segmentCount = 0;
  let batch = await prepareNextBatch(context, signal);
  while (batch) {
    onAttempt();
    try {
      const acceptedCount = await sendBatch(context, batch, signal);
      if (acceptedCount > 0) {
        segmentCount += acceptedCount;
        await updateLastUpload(database, { uploadedAt: platform.clock.now(), segmentCount });
      }
    } finally {
      changes.notify('sharing');
    }
    batch = await prepareNextBatch(context, signal);
  }
  return segmentCount;
}
