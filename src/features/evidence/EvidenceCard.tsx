import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatEventTitle } from '../../components/rides/eventPresentation';
import { Button, Card, Column, Icon, Row, Touchable, Typography } from '../../components/ui';
import type { EvidencePackage } from '../../domain/evidence';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { spacing } from '../../theme';
import { EvidenceStatus } from './EvidenceStatus';
import { EvidenceStill } from './EvidenceStill';

interface EvidenceCardProps {
  evidencePackage: EvidencePackage;
  onExport: (packageId: string) => void;
}

export function EvidenceCard({ evidencePackage, onExport }: EvidenceCardProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const { id: packageId, facts, exportedAt } = evidencePackage;
  const title = formatEventTitle(facts, t, formatter);
  const date = formatter.formatInstant(facts.at, 'weekdayDateTime', facts.utcOffsetMinutes);
  const label = `${title}, ${date}`;
  const action = t(exportedAt === null ? 'evidence.export.action' : 'evidence.export.again');

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={label}
        onPress={() => navigation.navigate('EvidenceDetail', { packageId })}
      >
        <Row gap="md">
          <EvidenceStill evidencePackage={evidencePackage} isSquare={isNarrow} />
          <Column isFlexible gap="xxs">
            <Typography weight="medium">{title}</Typography>
            <Typography variant="label" color="textMuted">
              {date}
            </Typography>
          </Column>
          {!isNarrow && <Icon name="chevron-forward" color="textMuted" />}
        </Row>
      </Touchable>
      <Row canWrap justify="space-between" style={styles.footer}>
        <View style={styles.status}>
          <EvidenceStatus evidencePackage={evidencePackage} />
        </View>
        <Button
          label={action}
          accessibilityLabel={t('evidence.export.actionLabel', { action, title: label })}
          variant="text"
          onPress={() => onExport(packageId)}
          style={styles.action}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xxs, paddingBottom: spacing.xs, marginBottom: spacing.md },
  footer: { columnGap: spacing.md },
  status: { flexShrink: 1, paddingVertical: spacing.sm },
  action: { flexShrink: 1, marginLeft: 'auto' },
});
