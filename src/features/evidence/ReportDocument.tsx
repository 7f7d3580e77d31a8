import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { Card, Column, Divider, Row, Typography } from '../../components/ui';
import type {
  Report,
  ReportFigure,
  ReportRow,
  ReportSection,
} from '../../services/evidence/report/types';
import { colors, sizes, spacing } from '../../theme';
import { evidenceSizes } from '../../theme/evidence';

function RowView({ label, value, style }: ReportRow): ReactElement {
  return (
    <Column gap="sm">
      <Divider />
      <View accessible>
        <Typography variant="caption" color="textMuted">
          {label}
        </Typography>
        <Typography
          variant="label"
          weight={style === 'strong' ? 'medium' : 'regular'}
          color={style === 'missing' ? 'textMuted' : 'text'}
          selectable
        >
          {value}
        </Typography>
      </View>
    </Column>
  );
}

function FigureView({ figure }: { figure: ReportFigure }): ReactElement {
  return (
    <Column gap="xs" accessible role="img" aria-label={figure.caption}>
      <View style={styles.figure}>
        {figure.kind === 'still' ? (
          <Image source={{ uri: figure.dataUri }} resizeMode="contain" style={styles.image} />
        ) : (
          <SvgXml xml={figure.svg.toString()} width="100%" height="100%" />
        )}
      </View>
      <Typography variant="caption" color="textMuted">
        {figure.caption}
      </Typography>
    </Column>
  );
}

function SectionView({ section }: { section: ReportSection }): ReactElement {
  const { title, rows, paragraphs, figures, signatureLabels } = section;
  return (
    <Column gap="sm">
      <Typography weight="medium" role="heading">
        {title}
      </Typography>
      {rows.map((row) => (
        <RowView key={row.label} {...row} />
      ))}
      {paragraphs.map((paragraph) => (
        <Typography key={paragraph} variant="label">
          {paragraph}
        </Typography>
      ))}
      {figures?.map((figure) => (
        <FigureView key={figure.kind} figure={figure} />
      ))}
      {signatureLabels && (
        <Row gap="lg" align="flex-start">
          {Object.values(signatureLabels).map((label) => (
            <View key={label} style={styles.signature}>
              <Typography variant="caption" color="textMuted">
                {label}
              </Typography>
            </View>
          ))}
        </Row>
      )}
    </Column>
  );
}

/** The content of the PDF, laid out for a phone. */
export function ReportDocument({ report }: { report: Report }): ReactElement {
  return (
    <Card accessibilityLanguage={report.language} style={styles.page}>
      <Column gap="xxs" style={styles.letterhead}>
        <Typography variant="title" role="heading">
          {report.title}
        </Typography>
        <Typography variant="label">{report.subtitle}</Typography>
        <Typography variant="caption" color="textMuted">
          {`${report.reference}\n${report.savedOn}`}
        </Typography>
      </Column>
      {report.sections.map((section) => (
        <SectionView key={section.title} section={section} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  page: { gap: spacing.xl },
  letterhead: {
    paddingBottom: spacing.md,
    borderBottomWidth: sizes.focusBorder,
    borderBottomColor: colors.text,
  },
  figure: {
    aspectRatio: evidenceSizes.videoAspectRatio,
    borderWidth: sizes.border,
    borderColor: colors.border,
  },
  image: { flex: 1 },
  signature: {
    flex: 1,
    marginTop: spacing.xxl,
    paddingTop: spacing.xs,
    borderTopWidth: sizes.border,
    borderTopColor: colors.text,
  },
});
