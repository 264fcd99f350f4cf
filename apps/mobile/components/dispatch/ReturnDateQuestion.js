import { addDaysToDate, formatDate } from '@ramplight/domain';
import { useState } from 'react';
import { useToday } from '../../hooks/useSession';
import { NO_RETURN_DATE, listBookingsBefore } from '../../lib/returnDates';
import { formatCount, joinParts } from '../../lib/text/commonText';
import { Card, DateSheet, Hint, MenuRow, Section } from '../ui';

const PRESET_DAY_COUNTS = { Tomorrow: 1, 'In 3 days': 3, 'In a week': 7 };

/** Asks from which day `name` can be booked again, and shows how many of `bookings` each answer leaves to move. */
export function ReturnDateQuestion({ name, bookings, onSelect }) {
  const today = useToday();
  const [isChoosingDate, setIsChoosingDate] = useState(false);
  const formatAffected = (returnDate) => formatCount(listBookingsBefore(bookings, returnDate).length, 'booking');

  function renderPreset([title, dayCount]) {
    const returnDate = addDaysToDate(today, dayCount);
    return (
      <MenuRow
        key={title}
        icon="calendar-check-outline"
        title={title}
        detail={joinParts(formatDate(returnDate), formatAffected(returnDate))}
        onPress={() => onSelect(returnDate)}
      />
    );
  }

  return (
    <Section title={`When is ${name} back?`}>
      <Hint>Only the bookings before that day are moved.</Hint>
      <Card isList>
        {Object.entries(PRESET_DAY_COUNTS).map(renderPreset)}
        <MenuRow icon="calendar-month-outline" title="On another day" onPress={() => setIsChoosingDate(true)} />
        <MenuRow
          icon="calendar-remove-outline"
          title="Not coming back"
          detail={formatAffected(NO_RETURN_DATE)}
          onPress={() => onSelect(NO_RETURN_DATE)}
        />
      </Card>
      {isChoosingDate && (
        <DateSheet
          title="Back on"
          minDate={addDaysToDate(today, 1)}
          onSelect={onSelect}
          onClose={() => setIsChoosingDate(false)}
        />
      )}
    </Section>
  );
}
