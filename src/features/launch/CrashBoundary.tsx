import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RecoveryView } from './RecoveryView';

function CrashView({ onRestart }: { onRestart: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <RecoveryView
      title={t('common.crash.title')}
      message={t('common.crash.message')}
      actionLabel={t('common.crash.restart')}
      onAction={onRestart}
    />
  );
}

/** Catches render errors. Restarting mounts the navigator afresh; the services keep running. */
export class CrashBoundary extends Component<{ children: ReactNode }, { hasCrashed: boolean }> {
  state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  render(): ReactNode {
    if (this.state.hasCrashed) {
      return <CrashView onRestart={() => this.setState({ hasCrashed: false })} />;
    }
    return this.props.children;
  }
}
