import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Card, Chip, IconButton, Row, Typography } from '../../components/ui';
import { stepThreshold } from '../../domain/devices';
import { DEFAULT_THRESHOLD_CM, MAX_THRESHOLD_CM, MIN_THRESHOLD_CM } from '../../domain/overtakes';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatter } from '../../hooks/useFormatter';
import { colors, radii } from '../../theme';
import { GapIllustration } from './GapIllustration';

const PRESETS = [
  { key: 'builtUp', presetCm: DEFAULT_THRESHOLD_CM },
  { key: 'rural', presetCm: MAX_THRESHOLD_CM },
] as const;

interface ThresholdFormProps {
  initialCm: number;
  onSave: (thresholdCm: number) => void;
}

export function ThresholdForm({ initialCm, onSave }: ThresholdFormProps): ReactElement {
  const { t } = useTranslation();
  const { formatGap } = useFormatter();
  const [thresholdCm, setThresholdCm] = useState(initialCm);
  useAnnouncement(formatGap(thresholdCm));

  return (
    <>
      <Card variant="navy">
        <GapIllustration gapCm={thresholdCm} />
        <Row justify="space-between" style={styles.stepper}>
          <IconButton
            icon="remove"
            color="white"
            label={t('devices.threshold.decrease')}
            isDisabled={thresholdCm <= MIN_THRESHOLD_CM}
            onPress={() => setThresholdCm((current) => stepThreshold(current, -1))}
          />
          <Typography variant="title" color="white" isNumeric>
            {formatGap(thresholdCm)}
          </Typography>
          <IconButton
            icon="add"
            color="white"
            label={t('devices.threshold.increase')}
            isDisabled={thresholdCm >= MAX_THRESHOLD_CM}
            onPress={() => setThresholdCm((current) => stepThreshold(current, 1))}
          />
        </Row>
      </Card>
      <Row gap="sm" canWrap role="radiogroup">
        {PRESETS.map(({ key, presetCm }) => (
          <Chip
            key={key}
            role="radio"
            label={t(`devices.threshold.${key}`)}
            isSelected={thresholdCm === presetCm}
            onPress={() => setThresholdCm(presetCm)}
          />
        ))}
      </Row>
      <Typography variant="label" color="textMuted">
        {t('devices.threshold.legalHint')}
      </Typography>
      <Button label={t('common.save')} onPress={() => onSave(thresholdCm)} />
    </>
  );
}

const styles = StyleSheet.create({
  stepper: { borderRadius: radii.sheet, backgroundColor: colors.navyRaised },
});
