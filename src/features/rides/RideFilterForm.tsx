import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton, ListGroup, ListItem, ToggleItem } from '../../components/ui';
import type { RideFilter } from '../../domain/rideFilter';
import { useFormatter } from '../../hooks/useFormatter';
import { formatDayRange } from './dayFormat';
import { RangeCalendar } from './RangeCalendar';

interface RideFilterFormProps {
  initialFilter: RideFilter;
  onApply: (filter: RideFilter) => void;
}

export function RideFilterForm({ initialFilter, onApply }: RideFilterFormProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [hasIncidents, setHasIncidents] = useState(initialFilter.hasIncidents);
  const [dayRange, setDayRange] = useState(initialFilter.dayRange);

  return (
    <>
      <ListGroup>
        <ToggleItem
          title={t('rides.filter.hasIncidents')}
          subtitle={t('rides.filter.hasIncidentsHint')}
          isOn={hasIncidents}
          onChange={setHasIncidents}
        />
        <ListItem
          title={t('rides.filter.dateRange')}
          subtitle={dayRange ? formatDayRange(dayRange, formatter) : t('rides.filter.anyDate')}
          trailing={
            dayRange && (
              <IconButton
                icon="close-circle"
                color="textMuted"
                label={t('rides.filter.clearDates')}
                onPress={() => setDayRange(null)}
              />
            )
          }
        />
      </ListGroup>
      <RangeCalendar range={dayRange} onChange={setDayRange} />
      <Button label={t('rides.filter.apply')} onPress={() => onApply({ hasIncidents, dayRange })} />
    </>
  );
}
