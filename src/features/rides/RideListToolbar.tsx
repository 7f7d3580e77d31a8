import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip, Column, IconButton, Row, Sheet, Typography } from '../../components/ui';
import { isFilterActive, type RideFilter } from '../../domain/rideFilter';
import { useFormatter } from '../../hooks/useFormatter';
import { useRideFilter } from '../../hooks/useRides';
import { spacing } from '../../theme';
import { formatDayRange } from './dayFormat';
import { RideFilterForm } from './RideFilterForm';

function ActiveFilterChips(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [filter, setFilter] = useRideFilter();

  function renderChip(label: string, filterWithout: RideFilter): ReactElement {
    return (
      <Chip
        isSelected
        icon="close"
        label={label}
        accessibilityLabel={t('rides.filter.remove', { label })}
        onPress={() => setFilter(filterWithout)}
      />
    );
  }

  return (
    <Row canWrap style={styles.chips}>
      {filter.dayRange &&
        renderChip(formatDayRange(filter.dayRange, formatter), {
          ...filter,
          dayRange: null,
        })}
      {filter.hasIncidents &&
        renderChip(t('rides.filter.hasIncidents'), { ...filter, hasIncidents: false })}
    </Row>
  );
}

export function RideListToolbar(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [filter, setFilter] = useRideFilter();
  const [isFilterOpen, setIsFilterOpen] = useState(false);

  function applyFilter(nextFilter: RideFilter): void {
    setFilter(nextFilter);
    setIsFilterOpen(false);
  }

  return (
    <Column style={styles.toolbar}>
      <Row justify="space-between" canWrap style={styles.chips}>
        <Row>
          <Typography variant="heading" role="heading">
            {t('rides.title')}
          </Typography>
          <IconButton
            icon="add-circle-outline"
            color="primary"
            label={t('rideFiles.import.title')}
            onPress={() => navigation.navigate('FileImport')}
          />
        </Row>
        <Row canWrap style={styles.chips}>
          <Chip
            icon="flame-outline"
            label={t('hotspots.title')}
            onPress={() => navigation.navigate('Hotspots')}
          />
          <Chip
            icon="options-outline"
            label={t('rides.filter.open')}
            isSelected={isFilterActive(filter)}
            onPress={() => setIsFilterOpen(true)}
          />
        </Row>
      </Row>
      {isFilterActive(filter) && <ActiveFilterChips />}
      <Sheet
        isOpen={isFilterOpen}
        onClose={() => setIsFilterOpen(false)}
        title={t('rides.filter.title')}
      >
        <RideFilterForm initialFilter={filter} onApply={applyFilter} />
      </Sheet>
    </Column>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  chips: { columnGap: spacing.sm, flexShrink: 1 },
});
