import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConsentToggles } from '../../components/ConsentToggles';
import { ListGroup, ListItem, Section, ToggleItem } from '../../components/ui';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';
import { usePlatformViews } from '../../hooks/useSystem';
import { EmailSheet } from './EmailSheet';

export function PrivacySection(): ReactElement {
  const { t } = useTranslation();
  const { consent, isStreetMapEnabled } = useSettings();
  const updateSettings = useUpdateSettings();
  const hasStreetMap = usePlatformViews().StreetMap !== null;
  const [isEmailSheetOpen, setIsEmailSheetOpen] = useState(false);
  return (
    <Section title={t('settings.sections.privacy')}>
      <ListGroup>
        <ConsentToggles
          choices={consent}
          onChange={(change) => updateSettings.mutate({ consent: change })}
        />
        <ListItem
          title={t('settings.email.title')}
          subtitle={consent.email ?? t('settings.email.none')}
          onPress={() => setIsEmailSheetOpen(true)}
        />
        <ToggleItem
          title={t('settings.streetMap.title')}
          subtitle={t(hasStreetMap ? 'settings.streetMap.hint' : 'settings.streetMap.unavailable')}
          isOn={hasStreetMap && isStreetMapEnabled}
          isDisabled={!hasStreetMap}
          onChange={(isOn) => updateSettings.mutate({ isStreetMapEnabled: isOn })}
        />
      </ListGroup>
      <EmailSheet isOpen={isEmailSheetOpen} onClose={() => setIsEmailSheetOpen(false)} />
    </Section>
  );
}
