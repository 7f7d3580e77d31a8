import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ChoiceItem, Column, ListGroup, TextField } from '../../components/ui';
import { useSettings } from '../../hooks/useSettings';
import { spacing } from '../../theme';

interface ContactCardProps {
  /** Null while the box is not ticked. */
  email: string | null;
  isInvalid: boolean;
  onChange: (email: string | null) => void;
}

export function ContactCard({ email, isInvalid, onChange }: ContactCardProps): ReactElement {
  const { t } = useTranslation();
  const { consent } = useSettings();
  return (
    <ListGroup>
      <ChoiceItem
        role="checkbox"
        title={t('surveys.contact.title')}
        subtitle={t('surveys.contact.subtitle')}
        isChecked={email !== null}
        onPress={() => onChange(email === null ? (consent.email ?? '') : null)}
      />
      {email !== null && (
        <Column style={styles.field}>
          <TextField
            label={t('surveys.contact.email')}
            placeholder={t('settings.email.placeholder')}
            hint={t('surveys.contact.hint')}
            error={isInvalid ? t('settings.email.invalid') : undefined}
            value={email}
            onChangeText={onChange}
            inputMode="email"
            autoCapitalize="none"
            autoComplete="email"
            autoCorrect={false}
            enterKeyHint="done"
          />
        </Column>
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({ field: { paddingVertical: spacing.lg } });
