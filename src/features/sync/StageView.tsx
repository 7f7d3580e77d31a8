import type { ReactElement } from 'react';

import { isCleanSync } from '../../domain/syncProgress';
import { useSyncProgress } from '../../hooks/useSync';
import { CleanSyncView } from './CleanSyncView';
import { ConnectionErrorView } from './ConnectionErrorView';
import { ConnectionView } from './ConnectionView';
import { ManualJoinView } from './ManualJoinView';
import { ResultView } from './ResultView';
import type { SyncViewProps } from './SyncLayout';
import { TransferView } from './TransferView';

type StageViewProps = SyncViewProps & { onRetry: () => void };

function EndedView(props: StageViewProps): ReactElement {
  const progress = useSyncProgress(props.session, (state) => state);
  if (isCleanSync(progress)) {
    return <CleanSyncView {...props} />;
  }
  if (progress.errorKind !== null && progress.rides.length === 0) {
    return <ConnectionErrorView {...props} errorKind={progress.errorKind} />;
  }
  return <ResultView {...props} />;
}

export function StageView(props: StageViewProps): ReactElement {
  const stage = useSyncProgress(props.session, (progress) => progress.stage);
  switch (stage) {
    case 'connecting':
    case 'explainingLocation':
    case 'joining':
      return <ConnectionView {...props} stage={stage} />;
    case 'joiningManually':
      return <ManualJoinView {...props} />;
    case 'importingRides':
    case 'copyingClips':
      return <TransferView {...props} />;
    case 'ended':
      return <EndedView {...props} />;
  }
}
