import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/ui';
import type { Device } from '../../domain/types';
import type { SyncSession } from '../../hooks/useSync';

/** What the Sync screen hands to the view of each stage. */
export interface SyncViewProps {
  session: SyncSession;
  /** Undefined while it loads. */
  device: Device | undefined;
}

interface SyncLayoutProps extends Pick<SyncViewProps, 'device'> {
  isScrollable?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

export function SyncLayout({ device, ...screenProps }: SyncLayoutProps): ReactElement {
  const { t } = useTranslation();
  return <Screen title={t('sync.title')} subtitle={device?.name} {...screenProps} />;
}
