import {
  canOverrideInstructorTime,
  getDayInterval,
  getOverdueHold,
  hasOverlap,
  HOUR_MS,
  isOutsideWorkingHours,
  isSamePlacement,
  isStaff,
  listBusyIntervals,
  listClosureScopes,
} from '@ramplight/domain';
import { compact } from 'es-toolkit';
import { useState } from 'react';
import { useRuleContext, useSession } from '../../hooks/useSession';
import { useStandbyRequests } from '../../hooks/useStandbyRequests';
import { ANY_INSTRUCTOR } from '../../lib/bookingDrafts';
import { buildSearchDraft, findConflictIncludingOverdue, groupSearchAircraft } from '../../lib/searchOffers';
import { abbreviateName, getFirstName, getSurname } from '../../lib/text/nameText';
import { formatClock } from '../../lib/text/timeText';
import { Timeline } from '../timeline/Timeline';
import { layOutGroups } from '../timeline/timeScale';
import { useTimeScale } from '../timeline/useTimeScale';
import { AvailabilityTrack } from './AvailabilityTrack';
import { StandbySheet } from './StandbySheet';

// A row with `resources` can be booked, and those are the draft fields that tapping it sets. Its `offer` is the draft
// for the searched time, if that is free.

function buildInstructorRow(instructor) {
  return { id: instructor.id, title: abbreviateName(instructor.fullName), instructor };
}

function describeFreeCount(rows, { startAt }, timeZone) {
  const freeCount = rows.filter(({ offer }) => offer).length;
  return `${freeCount || 'None'} free at ${formatClock(startAt, timeZone)}`;
}

function listBookableGroups(searchContext, ruleContext) {
  const { search, instructors, availability, movedBooking } = searchContext;

  function addOffer(row) {
    const draft = buildSearchDraft(searchContext, row.resources);
    const { instructorsById, timeZone } = availability.recordLookup;
    const isOffHours =
      (row.instructor || !canOverrideInstructorTime(draft, ruleContext.member)) &&
      isOutsideWorkingHours(instructorsById.get(draft.instructorId), draft, timeZone);
    const isUnmoved = movedBooking && isSamePlacement(draft, movedBooking);
    // An aircraft is free whether or not its people are. Confirm says so when they are not.
    const aircraftDraft = { ...draft, memberId: null, instructorId: draft.instructorId && ANY_INSTRUCTOR };
    const conflict = findConflictIncludingOverdue(draft.aircraftId ? aircraftDraft : draft, availability, ruleContext);
    return {
      ...row,
      offer: isUnmoved || conflict || isOffHours ? null : draft,
    };
  }

  if (search.aircraftFilter.isGroundLesson) {
    const rows = instructors.map((instructor) =>
      addOffer({ ...buildInstructorRow(instructor), resources: { aircraftId: null, instructorId: instructor.id } }),
    );
    return [{ title: 'Ground lesson', rows }];
  }
  return groupSearchAircraft(searchContext).map(({ title, aircraftList, isDualOnly }) => ({
    title,
    rows: aircraftList.map(({ id, registration }) =>
      addOffer({
        id,
        title: registration,
        titleColor: isDualOnly ? 'onSurfaceVariant' : undefined,
        isDualOnly,
        resources: { aircraftId: id },
      }),
    ),
  }));
}

/** Who and what is busy on the searched date, with a Book block wherever the searched time is free. */
export function AvailabilityGrid({ searchContext, onSelect }) {
  const { member, timeZone, aircraftById } = useSession();
  const ruleContext = useRuleContext();
  const standbyRequests = useStandbyRequests();
  const [standby, setStandby] = useState(null);
  const { search, instructors, availability, movedBooking } = searchContext;
  const { date, interval, memberId } = search;
  const day = getDayInterval(date, timeZone);
  const busyIndex = availability.getBusyIndex(date);
  const listIntervals = (resourceId) =>
    listBusyIntervals(busyIndex, resourceId, day).filter(
      ({ bookingId }) => !bookingId || bookingId !== movedBooking?.id,
    );

  const bookableGroups = listBookableGroups(searchContext, ruleContext);
  const bookableRows = bookableGroups.flatMap(({ rows }) => rows);
  const pilotIntervals = listIntervals(memberId).filter(({ bookingId }) => bookingId);
  const shownIds = new Set(bookableRows.flatMap(({ id }) => listIntervals(id)).map(({ bookingId }) => bookingId));
  const pilotTitle = memberId === member.id ? 'You' : getSurname(availability.pilot?.fullName ?? '');
  const hasInstructorRow = instructors.length === 1 && !search.aircraftFilter.isGroundLesson;
  const isInstructorBusy =
    hasInstructorRow && listIntervals(instructors[0].id).some((busyInterval) => hasOverlap(busyInterval, interval));
  const participantRows = compact([
    pilotIntervals.some(({ bookingId, isBriefing }) => isBriefing || !shownIds.has(bookingId)) && {
      id: memberId,
      title: pilotTitle,
      isPilot: true,
    },
    hasInstructorRow && buildInstructorRow(instructors[0]),
  ]);
  const layout = layOutGroups([
    {
      title: hasInstructorRow ? 'People' : 'Other bookings',
      rows: participantRows,
      caption: isInstructorBusy && `${getFirstName(instructors[0].fullName)} is busy then`,
    },
    ...bookableGroups.map((group) => ({ ...group, caption: describeFreeCount(group.rows, interval, timeZone) })),
  ]);
  const bookedIntervals = [...participantRows, ...bookableRows]
    .flatMap(({ id }) => listIntervals(id))
    .filter(({ bookingId }) => bookingId);
  const timeScale = useTimeScale('grid', date, compact([...bookedIntervals, interval, movedBooking]));

  function openStandby(changes, storedRequest) {
    setStandby({ draft: buildSearchDraft(searchContext, changes), storedRequest });
  }

  function renderTrack(row, renderedInterval) {
    const aircraft = aircraftById.get(row.id);
    const resourceIds = [
      row.id,
      ...listClosureScopes({ ...row.resources, instructorId: instructors[0]?.id }, aircraftById),
    ];
    const holds = compact([aircraft && getOverdueHold(aircraft, ruleContext)]);
    const isMovedBookingRow =
      Boolean(movedBooking) && row.id === (movedBooking.aircraftId ?? movedBooking.instructorId);
    return (
      <AvailabilityTrack
        row={row}
        scale={timeScale.scale}
        renderedInterval={renderedInterval}
        search={search}
        busyIntervals={row.isPilot ? pilotIntervals : [...resourceIds.flatMap(listIntervals), ...holds]}
        pilotBookings={{
          title: pilotTitle,
          canOpen: memberId === member.id || isStaff(member),
          ids: pilotIntervals.map(({ bookingId }) => bookingId),
        }}
        currentBooking={isMovedBookingRow && hasOverlap(movedBooking, day) ? movedBooking : null}
        onSelect={(changes) => onSelect(buildSearchDraft(searchContext, changes))}
        standbyRequests={standbyRequests.filter(({ aircraftId }) => aircraftId === row.id)}
        onStandby={aircraft && memberId === member.id ? openStandby : null}
      />
    );
  }

  return (
    <>
      <Timeline timeScale={timeScale} layout={layout} focusAt={interval.startAt - HOUR_MS} renderTrack={renderTrack} />
      {standby && <StandbySheet {...standby} availability={availability} onClose={() => setStandby(null)} />}
    </>
  );
}
