import { isHoldingSlots } from '@ramplight/domain';
import { useNavigation } from '@react-navigation/native';
import { clamp } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../hooks/useSession';
import { useSheets } from '../../hooks/useSheets';
import { SCREEN_PADDING } from '../../theme/tokens';
import { MAX_SLOT_WIDTH, MIN_SLOT_WIDTH } from '../timeline/usePinchZoom';
import { DateSheet, IconButton, TextButton } from '../ui';
import { BookingListSheet } from './BookingListSheet';

const ZOOM_STEP = 1.5;

/** The line under the board: the button equivalents of pinching, the calendar, and what is not drawn on the timeline. */
export function BoardTools({ date, bookings = [], slotWidth, onZoom, onDateChange, onAction }) {
  const navigation = useNavigation();
  const today = useToday();
  const { openSheet, isOpen, closeSheet } = useSheets();
  const endedBookings = bookings.filter((booking) => !isHoldingSlots(booking));
  const zoomBy = (factor) => onZoom(clamp(slotWidth * factor, MIN_SLOT_WIDTH, MAX_SLOT_WIDTH));

  return (
    <View style={styles.tools}>
      <IconButton icon="calendar-month-outline" label="Choose a date" onPress={() => openSheet('date')} />
      <IconButton
        icon="calendar-remove-outline"
        label={`Cancelled and no-shows, ${endedBookings.length}`}
        onPress={() => openSheet('ended')}
      />
      <IconButton
        icon="weather-pouring"
        label="Weather closure"
        onPress={() => navigation.navigate('WeatherClosure', { date })}
      />
      <View style={styles.spacer}>
        {date !== today && <TextButton label="Today" onPress={() => onDateChange(today)} />}
      </View>
      <IconButton
        icon="magnify-minus-outline"
        label="Zoom out"
        isDisabled={slotWidth <= MIN_SLOT_WIDTH}
        onPress={() => zoomBy(1 / ZOOM_STEP)}
      />
      <IconButton
        icon="magnify-plus-outline"
        label="Zoom in"
        isDisabled={slotWidth >= MAX_SLOT_WIDTH}
        onPress={() => zoomBy(ZOOM_STEP)}
      />
      {isOpen('date') && <DateSheet title="Choose a date" value={date} onSelect={onDateChange} onClose={closeSheet} />}
      {isOpen('ended') && (
        <BookingListSheet
          title="Cancelled and no-shows"
          emptyTitle="None on this day"
          bookings={endedBookings}
          onAction={onAction}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tools: { marginTop: 'auto', flexDirection: 'row', gap: 4, paddingHorizontal: SCREEN_PADDING, paddingVertical: 8 },
  spacer: { flex: 1, alignItems: 'center' },
});
