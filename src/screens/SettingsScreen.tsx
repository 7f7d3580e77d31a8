import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListItem, Screen, Section, Typography } from '../components/ui';
import { DeleteAllSheet } from '../features/deletion/DeleteAllSheet';
import { AllRidesExportSheet } from '../features/rideExport/AllRidesExportSheet';
import { LanguageSheet } from '../features/settings/LanguageSheet';
import { PrivacySection } from '../features/settings/PrivacySection';
import { useSettings } from '../hooks/useSettings';
import { useAppConfig } from '../hooks/useSystem';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { language } = useSettings();
  const { version } = useAppConfig();
  const [openSheet, setOpenSheet] = useState<'language' | 'export' | 'deleteAll' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <Screen isTab title={t('settings.title')} subtitle={t('settings.subtitle')}>
      <ListGroup>
        <ListItem
          icon="book-outline"
          title={t('settings.manual.title')}
          onPress={() => navigation.navigate('Manual')}
        />
        <ListItem
          icon="language-outline"
          title={t('settings.language.title')}
          value={t(`settings.language.${language}`)}
          onPress={() => setOpenSheet('language')}
        />
      </ListGroup>

      <PrivacySection />

      <Section title={t('settings.sections.data')}>
        <ListGroup>
          <ListItem
            icon="server-outline"
            title={t('settings.storage.title')}
            onPress={() => navigation.navigate('Storage')}
          />
          <ListItem
            icon="download-outline"
            title={t('rideFiles.export.allRides.title')}
            onPress={() => setOpenSheet('export')}
          />
          <ListItem
            isDestructive
            icon="trash-outline"
            title={t('settings.deleteAll.action')}
            onPress={() => setOpenSheet('deleteAll')}
          />
        </ListGroup>
      </Section>

      <Section title={t('settings.sections.legal')}>
        <ListGroup>
          <ListItem
            icon="lock-closed-outline"
            title={t('settings.privacyNotice.title')}
            onPress={() => navigation.navigate('PrivacyNotice')}
          />
          <ListItem
            icon="code-slash-outline"
            title={t('settings.licenses.title')}
            onPress={() => navigation.navigate('Licenses')}
          />
        </ListGroup>
      </Section>

      <Typography variant="label" color="textMuted" align="center">
        {t('settings.version', { version })}
      </Typography>

      <LanguageSheet isOpen={openSheet === 'language'} onClose={closeSheet} />
      <AllRidesExportSheet isOpen={openSheet === 'export'} onClose={closeSheet} />
      <DeleteAllSheet isOpen={openSheet === 'deleteAll'} onClose={closeSheet} />
    </Screen>
  );
}
