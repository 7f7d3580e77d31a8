import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ConsentToggles } from '../components/ConsentToggles';
import { EmailField } from '../components/EmailField';
import { Button, ListGroup } from '../components/ui';
import { OvertakeIllustration } from '../features/welcome/OvertakeIllustration';
import { PrivacyIllustration } from '../features/welcome/PrivacyIllustration';
import { RecordingIllustration } from '../features/welcome/RecordingIllustration';
import { WelcomePage } from '../features/welcome/WelcomePage';
import { WelcomePager } from '../features/welcome/WelcomePager';
import { useEmailDraft } from '../hooks/useEmailDraft';
import { useUpdateSettings } from '../hooks/useSettings';
import type { ScreenProps } from '../navigation/routes';
import { spacing } from '../theme';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation();
  const [choices, setChoices] = useState({ shareStats: false, surveys: false });
  const emailDraft = useEmailDraft(null);
  const updateSettings = useUpdateSettings();

  function completeWelcome(routeNames: ('Tabs' | 'Pairing')[]): void {
    emailDraft.submit((email) =>
      updateSettings.mutate(
        { hasCompletedWelcome: true, consent: { ...choices, email } },
        { onSuccess: () => navigation.reset({ routes: routeNames.map((name) => ({ name })) }) },
      ),
    );
  }

  const pages = [
    <WelcomePage
      key="distance"
      illustration={<OvertakeIllustration />}
      title={t('welcome.pages.distance.title')}
      message={t('welcome.pages.distance.message')}
    />,
    <WelcomePage
      key="recording"
      illustration={<RecordingIllustration />}
      title={t('welcome.pages.recording.title')}
      message={t('welcome.pages.recording.message')}
    />,
    <WelcomePage
      key="consent"
      illustration={<PrivacyIllustration />}
      title={t('welcome.pages.consent.title')}
      message={t('welcome.pages.consent.message')}
      hasError={emailDraft.isInvalid}
    >
      <ListGroup>
        <ConsentToggles
          choices={choices}
          onChange={(change) => setChoices({ ...choices, ...change })}
        />
        <View style={styles.email}>
          <EmailField draft={emailDraft} />
        </View>
        <Button
          label={t('welcome.privacyNotice')}
          variant="text"
          onPress={() => navigation.navigate('PrivacyNotice')}
        />
      </ListGroup>
    </WelcomePage>,
  ];

  return (
    <WelcomePager
      pages={pages}
      finalActions={
        <>
          <Button label={t('welcome.pair')} onPress={() => completeWelcome(['Tabs', 'Pairing'])} />
          <Button
            label={t('welcome.skipPairing')}
            variant="textOnNavy"
            onPress={() => completeWelcome(['Tabs'])}
          />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ email: { paddingVertical: spacing.md } });
