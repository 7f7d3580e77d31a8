import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice, type IconName } from '../../components/ui';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBackendProblem, type BackendProblem } from '../../hooks/useBackendProblem';
import { useRetryUpload } from '../../hooks/useSharing';
import { useRefreshSurveys } from '../../hooks/useSurveys';

const ICONS: Record<BackendProblem, IconName> = {
  offline: 'cloud-offline-outline',
  onUnitWifi: 'wifi',
  serverUnreachable: 'server-outline',
  notConfigured: 'information-circle-outline',
};

export function ConnectionNotice(): ReactElement | null {
  const { t } = useTranslation();
  const problem = useBackendProblem();
  const retryUpload = useRetryUpload();
  const refreshSurveys = useRefreshSurveys();
  const title = problem === null ? undefined : t(`sharing.connection.${problem}.title`);
  useAnnouncement(title);

  function retryRequests(): void {
    retryUpload.mutate();
    refreshSurveys.mutate();
  }

  if (problem === null) {
    return null;
  }
  return (
    <Notice
      tone={problem === 'notConfigured' ? 'primary' : 'warning'}
      icon={ICONS[problem]}
      title={title}
      message={t(`sharing.connection.${problem}.message`)}
    >
      {problem === 'serverUnreachable' && (
        <Button
          label={t('common.tryAgain')}
          variant="text"
          isBusy={retryUpload.isPending || refreshSurveys.isPending}
          onPress={retryRequests}
        />
      )}
    </Notice>
  );
}
