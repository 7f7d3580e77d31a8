import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../components/ui';
import { LicenseList } from '../features/licenses/LicenseList';

export function LicensesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      isScrollable={false}
      title={t('settings.licenses.title')}
      subtitle={t('settings.licenses.subtitle')}
    >
      <LicenseList />
    </Screen>
  );
}
