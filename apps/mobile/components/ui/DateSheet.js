import { formatDate, getCalendarMonthEnd } from '@ramplight/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { useTheme } from 'react-native-paper';
import { useToday } from '../../hooks/useSession';
import { Button } from './Button';
import { CalendarDay } from './CalendarDay';
import { Card } from './Card';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Sheet } from './Sheet';
import { Text } from './Text';

const COLUMN_LABELS = ['SUN', 'MON', 'TUE', 'WED', 'THU', 'FRI', 'SAT'];

/** The `customHeader` of react-native-calendars. */
function CalendarWeekdays() {
  return (
    <Row aria-hidden isEven gap={0} style={styles.weekdays}>
      {COLUMN_LABELS.map((label) => (
        <Text key={label} variant="overline" color="onSurfaceVariant" isCentered maxFontSizeMultiplier={1.2}>
          {label}
        </Text>
      ))}
    </Row>
  );
}

function getNearestAllowedDate(date, { minDate, maxDate }) {
  if (minDate && date < minDate) {
    return minDate;
  }
  return maxDate && date > maxDate ? maxDate : date;
}

/** Picks a calendar date. With `clearLabel`, it also offers null. */
export function DateSheet({ title, value, minDate, maxDate, clearLabel, onSelect, onClose }) {
  const { colors } = useTheme();
  const today = useToday();
  const [monthDate, setMonthDate] = useState(() => getNearestAllowedDate(value ?? today, { minDate, maxDate }));

  function handleSelect(date) {
    onClose();
    onSelect(date);
  }

  function renderStep(icon, label, monthCount) {
    const targetDate = getCalendarMonthEnd(monthDate, monthCount);
    const isOutOfRange =
      targetDate < (minDate ?? targetDate) || targetDate.slice(0, 7) > (maxDate ?? targetDate).slice(0, 7);
    return (
      <IconButton
        isPlain
        icon={icon}
        label={label}
        color="primary"
        isDisabled={isOutOfRange}
        onPress={() => setMonthDate(targetDate)}
      />
    );
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Card style={styles.card}>
        <View style={styles.header}>
          {renderStep('chevron-double-left', 'Previous year', -12)}
          {renderStep('chevron-left', 'Previous month', -1)}
          <Text variant="heading" isCentered maxFontSizeMultiplier={1.2} style={styles.month}>
            {formatDate(monthDate, 'MMM yyyy')}
          </Text>
          {renderStep('chevron-right', 'Next month', 1)}
          {renderStep('chevron-double-right', 'Next year', 12)}
        </View>
        <Calendar
          // The calendar reads its theme once, so a new colour scheme needs a new instance.
          key={colors.surface}
          initialDate={monthDate}
          minDate={minDate}
          maxDate={maxDate}
          // "Today" is the organization's date, which the calendar's own marking, from the phone's clock, is not.
          markedDates={{ [today]: { isToday: true }, ...(value && { [value]: { selected: true } }) }}
          hideExtraDays
          customHeader={CalendarWeekdays}
          dayComponent={CalendarDay}
          theme={{ calendarBackground: colors.surface, weekVerticalMargin: 0 }}
          style={styles.calendar}
          onDayPress={({ dateString }) => handleSelect(dateString)}
        />
      </Card>
      {clearLabel && <Button variant="outlined" label={clearLabel} onPress={() => handleSelect(null)} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingHorizontal: 4, paddingVertical: 8 },
  header: { flexDirection: 'row', alignItems: 'center' },
  month: { flex: 1 },
  weekdays: { paddingVertical: 8 },
  // Six weeks tall, so the month buttons keep their position while paging.
  calendar: { minHeight: 296, paddingLeft: 0, paddingRight: 0 },
});
