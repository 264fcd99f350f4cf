import {
  getDayInterval,
  getEarliestStart,
  getOverdueHold,
  hasOverlap,
  HOUR_MS,
  isSamePlacement,
  listBusyIntervals,
  listClosureScopes,
  listEligibleAircraft,
} from '@ramplight/domain';
import { compact } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { useRuleContext, useSession } from '../../hooks/useSession';
import { abbreviateName } from '../../lib/text/commonText';
import { Timeline } from '../timeline/Timeline';
import { EmptyState } from '../ui';
import { AvailabilityTrack } from './AvailabilityTrack';
import { StandbySheet } from './StandbySheet';

const SLOT_WIDTH = 44;

// A row with `resources` can be booked, and those are the draft fields that tapping it sets.

function buildInstructorRow({ id, fullName }) {
  return { id, title: abbreviateName(fullName), subtitle: 'Instructor' };
}

function listBookableRows({ search, aircraftList, instructors }) {
  if (!search.aircraftFilter.isGroundLesson) {
    return aircraftList.map(({ id, registration, type }) => ({
      id,
      title: registration,
      subtitle: type,
      resources: { aircraftId: id, instructorId: search.instructorId },
    }));
  }
  return instructors
    .filter(({ id }) => (search.instructorId ? id === search.instructorId : id !== search.memberId))
    .map((instructor) => ({
      ...buildInstructorRow(instructor),
      resources: { aircraftId: null, instructorId: instructor.id },
    }));
}

function listParticipantRows({ search, instructors, pilotRowTitle, hasPilotBookings }) {
  const instructor = !search.aircraftFilter.isGroundLesson && instructors.find(({ id }) => id === search.instructorId);
  return [
    hasPilotBookings && { id: search.memberId, title: pilotRowTitle, subtitle: 'Booked', isPilot: true },
    instructor && buildInstructorRow(instructor),
  ].filter(Boolean);
}

/** Who and what is busy on the searched date. The searched time is offered on the first row where it is free. */
export function AvailabilityGrid({ search, availability, aircraftList, movedBooking, onSelect }) {
  const { organization, member, timeZone, instructors, aircraftById, currencyDefinitions } = useSession();
  const ruleContext = useRuleContext();
  const earliestStart = getEarliestStart(ruleContext);
  const movedBookingId = movedBooking?.id;
  const [standbyDraft, setStandbyDraft] = useState(null);
  const { date, interval, memberId, instructorId } = search;
  const { pilot, findDraftConflict } = availability;
  const scale = useMemo(() => ({ day: getDayInterval(date, timeZone), slotWidth: SLOT_WIDTH }), [date, timeZone]);
  const busyIndex = availability.getBusyIndex(date);

  const listIntervals = (resourceId) =>
    listBusyIntervals(busyIndex, resourceId, scale.day).filter(
      ({ bookingId }) => !bookingId || bookingId !== movedBookingId,
    );
  const pilotIntervals = listIntervals(memberId).filter(({ bookingId }) => bookingId);
  const pilotRowTitle = !pilot || pilot.id === member.id ? 'You' : abbreviateName(pilot.fullName);
  const bookableRows = listBookableRows({ search, aircraftList, instructors });
  const rows = [
    ...listParticipantRows({ search, instructors, pilotRowTitle, hasPilotBookings: pilotIntervals.length > 0 }),
    ...bookableRows,
  ];

  const listHolds = (row) =>
    compact([aircraftById.has(row.id) && getOverdueHold(aircraftById.get(row.id), ruleContext)]);
  const buildDraft = (row) => ({ id: movedBookingId, memberId, ...interval, ...row.resources });
  const isFree = (row) =>
    !findDraftConflict(buildDraft(row)) && !listHolds(row).some((hold) => hasOverlap(hold, interval));
  const eligibleAircraft = pilot
    ? listEligibleAircraft(
        {
          aircraftList,
          pilot,
          instructor: instructors.find(({ id }) => id === instructorId),
          organization,
          currencyDefinitions,
        },
        date,
      )
    : [];
  const offeredRow =
    bookableRows.find((row) => eligibleAircraft.some(({ id }) => id === row.id) && isFree(row)) ??
    bookableRows.find(isFree);

  const isUnmoved = Boolean(movedBooking && offeredRow) && isSamePlacement(buildDraft(offeredRow), movedBooking);

  function renderTrack(row, renderedInterval) {
    const resourceIds = [row.id, ...listClosureScopes(row.resources ?? {}, aircraftById)];
    const busyIntervals = row.isPilot ? pilotIntervals : [...resourceIds.flatMap(listIntervals), ...listHolds(row)];
    const isMovedBookingRow =
      Boolean(movedBooking) && row.id === (movedBooking.aircraftId ?? movedBooking.instructorId);
    const canJoinStandby = ({ bookingId, endAt }) =>
      memberId === member.id &&
      row.resources?.aircraftId &&
      endAt > earliestStart &&
      !pilotIntervals.some((own) => own.bookingId === bookingId);
    return (
      <AvailabilityTrack
        row={row}
        scale={scale}
        renderedInterval={renderedInterval}
        search={search}
        busyIntervals={busyIntervals}
        earliestStart={earliestStart}
        currentBooking={isMovedBookingRow && hasOverlap(movedBooking, scale.day) ? movedBooking : null}
        isOffered={row === offeredRow && !isUnmoved && hasOverlap(interval, scale.day)}
        canJoinStandby={canJoinStandby}
        onSelect={onSelect}
        onStandby={setStandbyDraft}
      />
    );
  }

  if (bookableRows.length === 0) {
    return (
      <EmptyState
        icon="wrench-outline"
        title="Nothing to book here right now"
        detail="No aircraft of this kind is in service. Change the filter, or check again later."
      />
    );
  }
  return (
    <>
      <Timeline scale={scale} rows={rows} focusAt={interval.startAt - HOUR_MS} renderTrack={renderTrack} />
      {standbyDraft && <StandbySheet draft={standbyDraft} onClose={() => setStandbyDraft(null)} />}
    </>
  );
}
