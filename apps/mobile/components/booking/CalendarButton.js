import { useState } from 'react';
import { IconButton } from '../ui';
import { BookableDateSheet } from './BookableDateSheet';

/** Opens a calendar of the dates that can be booked. */
export function CalendarButton({ value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon="calendar-month-outline" label="Choose a date" onPress={() => setIsOpen(true)} />
      {isOpen && <BookableDateSheet value={value} onSelect={onChange} onClose={() => setIsOpen(false)} />}
    </>
  );
}
