import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '../components/QueryView';
import { Screen, SkeletonCards } from '../components/ui';
import { FreeUpSpaceSection } from '../features/storage/FreeUpSpaceSection';
import { StorageHero } from '../features/storage/StorageHero';
import { useStorageUsage } from '../hooks/useStorage';
import { sizes } from '../theme';

export function StorageScreen(): ReactElement {
  const { t } = useTranslation();
  const usageQuery = useStorageUsage();
  return (
    <Screen title={t('settings.storage.title')}>
      <QueryView
        query={usageQuery}
        skeleton={<SkeletonCards count={2} heroHeight={sizes.illustration} />}
      >
        {(usage) => (
          <>
            <StorageHero usage={usage} />
            <FreeUpSpaceSection options={usage.removableClips} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
