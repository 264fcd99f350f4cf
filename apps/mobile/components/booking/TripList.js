import { formatInterval, isStaff } from '@ramplight/domain';
import { useMemberName } from '../../hooks/useMemberName';
import { useRuleContext, useSession } from '../../hooks/useSession';
import { useSubscription } from '../../hooks/useSubscription';
import { getBookingQuery } from '../../lib/api/bookings';
import { buildSearchDraft, findConflictIncludingOverdue, groupSearchAircraft } from '../../lib/searchOffers';
import { formatTrip, getUnavailabilityTitle } from '../../lib/text/bookingText';
import { joinParts } from '../../lib/text/commonText';
import { formatLength } from '../../lib/text/timeText';
import { CardList, Hint, IconTile, ListRow, Notice, PillButton } from '../ui';

/** Names the booking or block that is in the way of a trip. Only staff can read whose a booking is. */
function useConflictText({ resource, bookingId, interval }) {
  const { member, timeZone } = useSession();
  const booking = useSubscription({ booking: bookingId && isStaff(member) ? getBookingQuery(bookingId) : null }).data
    ?.booking;
  const pilotName = useMemberName(booking?.memberId);
  if (interval.isOverdue) {
    return 'Not back yet';
  }
  const bookingTitles = {
    pilot: isStaff(member) ? 'The pilot is booked' : 'You are booked',
    instructor: 'The instructor is booked',
  };
  const title = interval.unavailability
    ? getUnavailabilityTitle(interval.unavailability)
    : (bookingTitles[resource] ?? (pilotName ? `${pilotName} has it` : 'Booked'));
  return `${title}: ${formatInterval(interval, timeZone)}`;
}

function ParticipantNotice({ conflict }) {
  return <Notice tone="warning" title="This trip overlaps another booking" detail={useConflictText(conflict)} />;
}

function TakenRow({ aircraft, conflict }) {
  return (
    <ListRow
      leading={<IconTile icon="airplane" tone="neutral" />}
      title={aircraft.registration}
      detail={useConflictText(conflict)}
    />
  );
}

/** For a search that spans several days, whether each aircraft is free for all of it. `footer` goes below the list. */
export function TripList({ searchContext, footer, onSelect }) {
  const { timeZone } = useSession();
  const ruleContext = useRuleContext();
  const { search, availability } = searchContext;

  function buildEntry(aircraft) {
    const draft = buildSearchDraft(searchContext, { aircraftId: aircraft.id });
    return {
      id: aircraft.id,
      aircraft,
      draft,
      conflict: findConflictIncludingOverdue({ ...draft, memberId: null }, availability, ruleContext),
    };
  }

  const groups = groupSearchAircraft(searchContext).map(({ isDualOnly, aircraftList }) => ({
    isDualOnly,
    entries: aircraftList.map(buildEntry),
  }));
  const listFreeEntries = (isDual) =>
    groups
      .filter(({ isDualOnly }) => Boolean(isDualOnly) === isDual)
      .flatMap(({ entries }) => entries.filter(({ conflict }) => !conflict));
  const takenEntries = groups.flatMap(({ entries }) => entries.filter(({ conflict }) => conflict));
  const pilotConflict = availability.findDraftConflict({
    id: searchContext.movedBooking?.id,
    memberId: search.memberId,
    ...search.interval,
  });
  const hasFreeAircraft = groups.some(({ entries }) => entries.some(({ conflict }) => !conflict));

  function renderEntry({ aircraft, draft, conflict }) {
    if (conflict) {
      return <TakenRow aircraft={aircraft} conflict={conflict} />;
    }
    const label = `Book ${aircraft.registration}, ${formatTrip(draft, timeZone)}`;
    return (
      <ListRow
        leading={<IconTile icon="airplane" />}
        title={aircraft.registration}
        detail={aircraft.type}
        trailing={<PillButton label="Book" accessibilityLabel={label} onPress={() => onSelect(draft)} />}
      />
    );
  }

  return (
    <CardList
      header={
        <>
          <Hint>{joinParts(formatInterval(search.interval, timeZone), formatLength(search.durationMs))}</Hint>
          {pilotConflict && <ParticipantNotice conflict={pilotConflict} />}
        </>
      }
      sections={[
        { title: 'Free for the whole trip', items: listFreeEntries(false) },
        { title: 'Free, with an instructor only', items: listFreeEntries(true) },
        { title: 'Not free', items: takenEntries },
      ]}
      renderRow={renderEntry}
      footer={!hasFreeAircraft && footer}
    />
  );
}
