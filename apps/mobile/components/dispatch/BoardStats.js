import { SCHEDULED_STATUSES } from '@ramplight/domain';
import { useSheets } from '../../hooks/useSheets';
import { OfflineBanner, Row, Sheet, StatTile } from '../ui';
import { AttentionList } from './AttentionList';
import { BookingListSheet } from './BookingListSheet';

/** The three counts above the board. Each opens the list that it counts. */
export function BoardStats({ bookings, attention, hasSidePanel, onAction, style }) {
  const { openSheet, isOpen, closeSheet } = useSheets();
  const scheduledBookings = bookings?.filter(({ status }) => SCHEDULED_STATUSES.includes(status));
  const { checkedOut, items } = attention.data ?? {};

  return (
    <>
      <Row isEven style={style}>
        <StatTile value={checkedOut?.length ?? '–'} label="Out now" onPress={checkedOut && (() => openSheet('out'))} />
        <StatTile
          value={scheduledBookings?.length ?? '–'}
          label="To go"
          onPress={scheduledBookings && (() => openSheet('scheduled'))}
        />
        <StatTile
          value={items?.length ?? '–'}
          label="Need attention"
          color={items?.length > 0 ? 'error' : 'onSurface'}
          onPress={hasSidePanel ? undefined : () => openSheet('attention')}
        />
      </Row>
      {isOpen('out') && (
        <BookingListSheet
          title="Out now"
          emptyTitle="Everything is on the ground"
          bookings={checkedOut ?? []}
          onAction={onAction}
          onClose={closeSheet}
        />
      )}
      {isOpen('scheduled') && (
        <BookingListSheet
          title="To go"
          emptyTitle="No more departures this day"
          bookings={scheduledBookings ?? []}
          onAction={onAction}
          onClose={closeSheet}
        />
      )}
      {isOpen('attention') && (
        <Sheet title="Need attention" onClose={closeSheet}>
          <OfflineBanner subscription={attention} />
          <AttentionList attention={attention} onAction={onAction} onLeave={closeSheet} />
        </Sheet>
      )}
    </>
  );
}
