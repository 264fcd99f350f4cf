import { formatDate, isHoldingSlots } from '@ramplight/domain';
import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import { useToday } from '../../hooks/useSession';
import { useSheets } from '../../hooks/useSheets';
import { MAX_SLOT_WIDTH } from '../timeline/timeScale';
import { Card, IconButton, MenuRow, Sheet } from '../ui';
import { BookingListSheet } from './BookingListSheet';

const ZOOM_FACTOR = 2.5;

/** The button for the board's less frequent actions, among them the equivalents of pinching. */
export function BoardMenu({ date, daySubscription, timeScale: { scale, zoomTo }, onDateChange, onAction }) {
  const navigation = useNavigation();
  const today = useToday();
  const { openSheet, isOpen, closeSheet } = useSheets();
  const { data: boardDay } = daySubscription;
  const endedBookings =
    boardDay?.isSummary === false ? boardDay.bookings.filter((booking) => !isHoldingSlots(booking)) : null;
  // No row waits for data, because a sheet that grows moves its rows under the finger.
  const rows = compact([
    date !== today && ['calendar-today', 'Go to today', () => onDateChange(today)],
    ['weather-pouring', 'Weather closure', () => navigation.navigate('WeatherClosure', { date })],
    ['playlist-plus', 'Record a past flight', () => navigation.navigate('RecordFlight')],
    [
      'calendar-remove-outline',
      endedBookings ? `Cancelled and no-shows (${endedBookings.length})` : 'Cancelled and no-shows',
      () => openSheet('ended'),
    ],
    scale.slotWidth < MAX_SLOT_WIDTH && [
      'magnify-plus-outline',
      'Zoom in',
      () => zoomTo(scale.slotWidth * ZOOM_FACTOR),
    ],
    !scale.isFit && ['magnify-minus-outline', 'Show the whole day', () => zoomTo(scale.fitWidth)],
  ]);

  function handleSelect(runAction) {
    closeSheet();
    runAction();
  }

  return (
    <>
      <IconButton icon="dots-horizontal" label="Board menu" onPress={() => openSheet('menu')} />
      {isOpen('menu') && (
        <Sheet title={formatDate(date, 'EEEE, MMM d')} onClose={closeSheet}>
          <Card isList>
            {rows.map(([icon, title, runAction]) => (
              <MenuRow key={icon} icon={icon} title={title} onPress={() => handleSelect(runAction)} />
            ))}
          </Card>
        </Sheet>
      )}
      {isOpen('ended') && (
        <BookingListSheet
          title="Cancelled and no-shows"
          emptyTitle="None on this day"
          bookings={endedBookings}
          source={daySubscription}
          onAction={onAction}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
