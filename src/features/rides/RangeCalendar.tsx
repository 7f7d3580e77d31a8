import { createContext, useContext, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Calendar, type CalendarProps, type DateData } from 'react-native-calendars';

import { Column, IconButton, Row, Touchable, Typography } from '../../components/ui';
import { formatIsoDay, getMonthStartDay, parseIsoDay, type DayRange } from '../../domain/calendar';
import { extendDayRange } from '../../domain/rideFilter';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useToday';
import { colors, radii, sizes, spacing } from '../../theme';
import { formatDay } from './dayFormat';

const MONDAY = 1;
/** Seven columns leave no room for larger digits. */
const MAX_FONT_SCALE = 1.3;
const CALENDAR_THEME: CalendarProps['theme'] = {
  calendarBackground: colors.card,
  weekVerticalMargin: 0,
};

interface RangeCalendarProps {
  range: DayRange | null;
  onChange: (range: DayRange) => void;
}

/** The calendar renders the days itself and passes them no props of ours. */
const SelectionContext = createContext<(RangeCalendarProps & { today: number }) | null>(null);

function CalendarDay({ date }: { date?: DateData }): ReactElement | null {
  const formatter = useFormatter();
  const selection = useContext(SelectionContext);
  if (!date || !selection) {
    return null;
  }
  const { range, today, onChange } = selection;
  const day = parseIsoDay(date.dateString);
  const isSelected = range !== null && day >= range.firstDay && day <= range.lastDay;
  const isFirst = day === range?.firstDay;
  const isLast = day === range?.lastDay;
  const restingColor = isSelected || day === today ? 'primary' : 'text';
  return (
    <Touchable
      aria-label={formatDay(day, 'longDate', formatter)}
      aria-selected={isSelected}
      disabled={day > today}
      onPress={() => onChange(extendDayRange(range, day))}
      style={styles.day}
    >
      {isSelected && (
        <View style={[styles.band, isFirst && styles.bandStart, isLast && styles.bandEnd]} />
      )}
      <View style={[styles.circle, (isFirst || isLast) && styles.endpoint]}>
        <Typography
          color={isFirst || isLast ? 'white' : restingColor}
          weight={isSelected || day === today ? 'medium' : 'regular'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {date.day}
        </Typography>
      </View>
    </Touchable>
  );
}

function WeekdayNames(): ReactElement {
  const { t } = useTranslation();
  return (
    <Row aria-hidden>
      {t('rides.filter.weekdays')
        .split(' ')
        .map((name) => (
          <Column key={name} isFlexible align="center">
            <Typography variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {name}
            </Typography>
          </Column>
        ))}
    </Row>
  );
}

export function RangeCalendar({ range, onChange }: RangeCalendarProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const [monthStartDay, setMonthStartDay] = useState(getMonthStartDay(range?.lastDay ?? today));

  return (
    <View>
      <Row justify="space-between">
        <IconButton
          icon="chevron-back"
          label={t('rides.filter.previousMonth')}
          onPress={() => setMonthStartDay(getMonthStartDay(monthStartDay, -1))}
        />
        <Typography weight="medium" role="heading" aria-live="polite">
          {formatDay(monthStartDay, 'monthYear', formatter)}
        </Typography>
        <IconButton
          icon="chevron-forward"
          label={t('rides.filter.nextMonth')}
          isDisabled={getMonthStartDay(monthStartDay, 1) > today}
          onPress={() => setMonthStartDay(getMonthStartDay(monthStartDay, 1))}
        />
      </Row>
      <SelectionContext value={{ range, today, onChange }}>
        <Calendar
          // A mounted calendar would announce a new month in English.
          key={monthStartDay}
          initialDate={formatIsoDay(monthStartDay)}
          firstDay={MONDAY}
          hideExtraDays
          customHeader={WeekdayNames}
          dayComponent={CalendarDay}
          theme={CALENDAR_THEME}
          style={styles.calendar}
        />
      </SelectionContext>
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: { paddingLeft: 0, paddingRight: 0 },
  day: {
    alignSelf: 'stretch',
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  band: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: sizes.chip + spacing.xxs,
    backgroundColor: colors.primaryTint,
  },
  bandStart: { left: '50%' },
  bandEnd: { right: '50%' },
  circle: {
    width: sizes.chip + spacing.xxs,
    height: sizes.chip + spacing.xxs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  endpoint: { backgroundColor: colors.primary },
});
