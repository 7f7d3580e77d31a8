import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RouteThumbnail } from '../../components/rides/RouteThumbnail';
import {
  Card,
  cardStyles,
  Column,
  Divider,
  Icon,
  Pill,
  Row,
  Touchable,
  Typography,
} from '../../components/ui';
import { useImportedRide } from '../../hooks/useFileImport';
import { useFormatter } from '../../hooks/useFormatter';
import { describeError } from '../../i18n/describeError';
import type { FileImportEntry, FileResult, RideFileResult } from '../../stores/fileImportStore';
import type { Tone } from '../../theme';

const STATUS_TONES: Record<FileResult['status'], Tone> = {
  waiting: 'neutral',
  importing: 'primary',
  imported: 'success',
  duplicate: 'neutral',
  refused: 'danger',
  skipped: 'warning',
};

interface FileResultCardProps {
  entry: FileImportEntry;
  onOpenRide: (rideId: string) => void;
}

function FileHeading({ entry: { fileName, result } }: { entry: FileImportEntry }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="sm" justify="space-between" canWrap>
      <Row gap="sm" style={styles.fileName}>
        <Icon name="document-text-outline" color="textMuted" />
        <Typography variant="label" weight="medium" numberOfLines={2} ellipsizeMode="middle">
          {fileName}
        </Typography>
      </Row>
      <Pill
        label={t(`rideFiles.import.statuses.${result.status}`)}
        tone={STATUS_TONES[result.status]}
      />
    </Row>
  );
}

function StaticCard({
  entry,
  title,
  message,
}: {
  entry: FileImportEntry;
  title?: string;
  message?: string;
}): ReactElement {
  return (
    <Card accessible>
      <FileHeading entry={entry} />
      {message !== undefined && (
        <>
          <Divider />
          <Column gap="xxs">
            {title !== undefined && <Typography>{title}</Typography>}
            <Typography variant="label" color="textMuted">
              {message}
            </Typography>
          </Column>
        </>
      )}
    </Card>
  );
}

function RideCard({
  entry,
  result,
  onOpenRide,
}: FileResultCardProps & { result: RideFileResult }): ReactElement {
  const { t } = useTranslation();
  const { formatInstant, formatDistance } = useFormatter();
  const ride = useImportedRide(result.ride);
  if (!ride) {
    return <StaticCard entry={entry} message={t('rideFiles.import.rideDeleted')} />;
  }

  const date = formatInstant(ride.startedAt, 'weekdayDateTime', ride.utcOffsetMinutes);
  const overtakes = t('rideFiles.import.overtakeCount', { count: ride.overtakeCount });
  const figures = `${formatDistance(ride.distanceM)} · ${overtakes}`;
  const notes = [
    ...(ride.hasRebuiltTimes ? [t('rideFiles.import.rebuiltTimes')] : []),
    ...(result.hasCutOffLine ? [t('rideFiles.import.cutOffLine')] : []),
  ];
  const status = t(`rideFiles.import.statuses.${result.status}`);

  return (
    <Touchable
      aria-label={[entry.fileName, status, date, figures, ...notes].join(', ')}
      onPress={() => onOpenRide(ride.id)}
      style={cardStyles.light}
    >
      <FileHeading entry={entry} />
      <Divider />
      <Row gap="md">
        <RouteThumbnail ride={ride} />
        <Column isFlexible gap="xxs">
          <Typography weight="medium">{date}</Typography>
          <Typography variant="label" color="textMuted">
            {figures}
          </Typography>
        </Column>
        <Icon name="chevron-forward" color="textMuted" />
      </Row>
      {notes.length > 0 && (
        <Typography variant="label" color="warningText">
          {notes.join(' ')}
        </Typography>
      )}
    </Touchable>
  );
}

export const FileResultCard = memo(function FileResultCard(props: FileResultCardProps) {
  const { t } = useTranslation();
  const { result } = props.entry;
  switch (result.status) {
    case 'imported':
    case 'duplicate':
      return <RideCard {...props} result={result} />;
    case 'refused':
      return <StaticCard entry={props.entry} {...describeError(result.error, t)} />;
    default:
      return <StaticCard entry={props.entry} />;
  }
});

const styles = StyleSheet.create({ fileName: { flexShrink: 1 } });
