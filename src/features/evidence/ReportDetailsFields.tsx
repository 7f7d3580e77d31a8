import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInputProps } from 'react-native';

import { ClipPlayer } from '../../components/player/ClipPlayer';
import {
  Card,
  Chip,
  Column,
  Notice,
  Row,
  Section,
  TextField,
  Typography,
} from '../../components/ui';
import type { EvidencePackage } from '../../domain/evidence';
import {
  isTextTooLong,
  REPORT_TEXT_LIMITS,
  type Area,
  type ReportDetails,
  type ReportTextField,
} from '../../domain/reportDetails';
import { useFormatter } from '../../hooks/useFormatter';
import { spacing } from '../../theme';

const AREA_CHOICES: (Area | null)[] = ['builtUp', 'outsideBuiltUp', null];

const INPUT_PROPS: Record<ReportTextField, TextInputProps> = {
  placeName: { autoCapitalize: 'words', autoCorrect: false, autoComplete: 'off' },
  numberPlate: { autoCapitalize: 'characters', autoCorrect: false, autoComplete: 'off' },
  vehicle: {},
  driver: {},
  description: { multiline: true },
  witnesses: { autoComplete: 'off' },
  reporterName: { autoCapitalize: 'words', autoCorrect: false, autoComplete: 'name' },
  reporterAddress: { multiline: true, autoCorrect: false, autoComplete: 'street-address' },
};

interface FieldProps {
  details: ReportDetails;
  onChange: (change: Partial<ReportDetails>) => void;
}

function DetailField({
  field,
  details,
  onChange,
}: FieldProps & { field: ReportTextField }): ReactElement {
  const { t } = useTranslation();
  const limit = useFormatter().formatNumber(REPORT_TEXT_LIMITS[field]);
  const text = details[field];
  return (
    <TextField
      {...INPUT_PROPS[field]}
      label={t(`evidence.details.fields.${field}`)}
      placeholder={t(`evidence.details.placeholders.${field}`)}
      error={isTextTooLong(field, text) ? t('evidence.details.tooLong', { limit }) : undefined}
      value={text}
      onChangeText={(value) => onChange({ [field]: value })}
    />
  );
}

function AreaField({ details, onChange }: FieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Column>
      <Typography variant="label" weight="medium">
        {t('evidence.details.area')}
      </Typography>
      <Row canWrap role="radiogroup" aria-label={t('evidence.details.area')} style={styles.choices}>
        {AREA_CHOICES.map((area) => (
          <Chip
            key={area ?? 'unknown'}
            role="radio"
            label={t(`evidence.details.areas.${area ?? 'unknown'}`)}
            isSelected={details.area === area}
            onPress={() => onChange({ area })}
          />
        ))}
      </Row>
      <Typography variant="label" color="textMuted">
        {t('evidence.details.areaHint')}
      </Typography>
    </Column>
  );
}

/** The clip plays above the number plate, so that the rider can read the plate from it. */
export function ReportDetailsFields({
  clip,
  ...fieldProps
}: FieldProps & Pick<EvidencePackage, 'clip'>): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Notice icon="lock-closed-outline" message={t('evidence.details.privacy')} />
      <Section title={t('evidence.details.sections.place')}>
        <Card>
          <DetailField field="placeName" {...fieldProps} />
          <AreaField {...fieldProps} />
        </Card>
      </Section>
      <Section title={t('evidence.details.sections.vehicle')}>
        {clip && <ClipPlayer clip={clip} />}
        <Card>
          <DetailField field="numberPlate" {...fieldProps} />
          <DetailField field="vehicle" {...fieldProps} />
          <DetailField field="driver" {...fieldProps} />
        </Card>
      </Section>
      <Section title={t('evidence.details.sections.account')}>
        <Card>
          <DetailField field="description" {...fieldProps} />
          <DetailField field="witnesses" {...fieldProps} />
        </Card>
      </Section>
      <Section
        title={t('evidence.details.sections.reporter')}
        footnote={t('evidence.details.reporterHint')}
      >
        <Card>
          <Notice
            tone="warning"
            icon="eye-outline"
            message={t('evidence.details.addressWarning')}
          />
          <DetailField field="reporterName" {...fieldProps} />
          <DetailField field="reporterAddress" {...fieldProps} />
        </Card>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({ choices: { columnGap: spacing.sm } });
