import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RouteThumbnail } from '../../components/rides/RouteThumbnail';
import {
  Card,
  cardStyles,
  Column,
  Divider,
  Icon,
  IconBadge,
  Row,
  Touchable,
  Typography,
  type IconName,
} from '../../components/ui';
import { useImportedRide } from '../../hooks/useFileImport';
import { useFormatter } from '../../hooks/useFormatter';
import { describeError } from '../../i18n/describeError';
import type { FileImportEntry, FileResult, RideFileResult } from '../../stores/fileImportStore';
import { tones, type Tone } from '../../theme';

const STATUS_BADGES: Record<FileResult['status'], { icon: IconName; tone: Tone }> = {
  waiting: { icon: 'time-outline', tone: 'neutral' },
  importing: { icon: 'download-outline', tone: 'primary' },
  imported: { icon: 'checkmark', tone: 'success' },
  duplicate: { icon: 'checkmark-done', tone: 'neutral' },
  refused: { icon: 'close', tone: 'danger' },
  skipped: { icon: 'remove', tone: 'warning' },
};

interface FileResultCardProps {
  entry: FileImportEntry;
  onOpenRide: (rideId: string) => void;
}

function FileHeading({ entry: { fileName, result } }: { entry: FileImportEntry }): ReactElement {
  const { t } = useTranslation();
  const badge = STATUS_BADGES[result.status];
  return (
    <Row gap="md">
      <IconBadge {...badge} />
      <Column isFlexible>
        <Typography variant="label" weight="medium" numberOfLines={2}>
          {fileName}
        </Typography>
        <Typography variant="label" color={tones[badge.tone].icon}>
          {t(`rideFiles.import.statuses.${result.status}`)}
        </Typography>
      </Column>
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
  const { formatInstant, formatDistance, formatDuration } = useFormatter();
  const ride = useImportedRide(result.ride);
  if (!ride) {
    return <StaticCard entry={entry} message={t('rideFiles.import.rideDeleted')} />;
  }

  const date = formatInstant(ride.startedAt, 'weekdayDateTime', ride.utcOffsetMinutes);
  const overtakes = t('rideFiles.import.overtakeCount', { count: ride.overtakeCount });
  const extent = `${formatDistance(ride.distanceM)} · ${formatDuration(ride.durationS)}`;
  const notes = [
    ...(ride.hasRebuiltTimes ? [t('rideFiles.import.rebuiltTimes')] : []),
    ...(result.hasCutOffLine ? [t('rideFiles.import.cutOffLine')] : []),
  ];
  const status = t(`rideFiles.import.statuses.${result.status}`);

  return (
    <Touchable
      aria-label={[entry.fileName, status, date, extent, overtakes, ...notes].join(', ')}
      onPress={() => onOpenRide(ride.id)}
      style={cardStyles.light}
    >
      <FileHeading entry={entry} />
      <Divider />
      <Row gap="md">
        <RouteThumbnail ride={ride} />
        <Column isFlexible>
          <Typography weight="medium">{date}</Typography>
          <Typography variant="label" color="textMuted">
            {extent}
          </Typography>
          <Typography variant="label" color="textMuted">
            {overtakes}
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
