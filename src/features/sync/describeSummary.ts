import type { TFunction } from 'i18next';

import type { OutcomeCounts, SyncSummary } from '../../domain/syncProgress';

/** "2 rides and 3 videos", or null when nothing has that outcome. */
function describeItems(
  { rides, clips }: SyncSummary,
  outcome: keyof OutcomeCounts,
  t: TFunction,
): string | null {
  const rideText = rides[outcome] > 0 ? t('sync.rideCount', { count: rides[outcome] }) : null;
  const clipText = clips[outcome] > 0 ? t('sync.clipCount', { count: clips[outcome] }) : null;
  return rideText && clipText
    ? t('sync.ridesAndClips', { rides: rideText, clips: clipText })
    : (rideText ?? clipText);
}

export function describeCopiedItems(summary: SyncSummary, t: TFunction): string {
  const items = describeItems(summary, 'copied', t);
  return items === null ? t('sync.done.nothingNew') : t('sync.done.synced', { items });
}

/** "1 video failed · 1 ride skipped"; empty when nothing is missing. */
export function describeMissingItems(summary: SyncSummary, t: TFunction): string {
  return (['failed', 'skipped', 'waiting'] as const)
    .flatMap((outcome) => {
      const items = describeItems(summary, outcome, t);
      return items === null ? [] : t(`sync.result.${outcome}`, { items });
    })
    .join('\u00a0· ');
}
