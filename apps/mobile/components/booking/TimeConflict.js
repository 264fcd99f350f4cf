import { formatInterval, getLocalDate } from '@ramplight/domain';
import { useBookableAircraft } from '../../hooks/useBookableAircraft';
import { useRuleContext, useSession } from '../../hooks/useSession';
import { CONFLICT_CODES } from '../../lib/bookingDrafts';
import { describeError, describeKnownConflict } from '../../lib/text/errorMessages';
import { Hint, InlineActions, Notice } from '../ui';
import { NextFreeTimes } from './NextFreeTimes';

/**
 * Says why a draft's time does not work, and offers the same time in another aircraft of its type, then the next free
 * times. `children` are further text buttons.
 */
export function TimeConflict({ error, draft, movedBooking, availability, wasFree, onChange, children }) {
  const { member, timeZone, instructors, aircraftById } = useSession();
  const ruleContext = useRuleContext();
  const aircraft = aircraftById.get(draft.aircraftId);
  const aircraftList = useBookableAircraft({ type: aircraft?.type }, draft.aircraftId);
  const otherPilotName = draft.memberId === member.id ? null : availability.pilot?.fullName;
  const message =
    wasFree && error.code === 'slot_taken' ? describeError(error) : describeKnownConflict(error, otherPilotName);
  const busyInterval = availability.findDraftConflict(draft)?.interval;
  const sameTimeDrafts = aircraftList
    .filter(({ id }) => id !== draft.aircraftId)
    .map(({ id }) => ({ ...draft, aircraftId: id }))
    .filter((candidate) => !availability.findViolation(candidate, movedBooking, ruleContext));

  return (
    <>
      <Notice role="alert" tone="error" {...message}>
        {busyInterval && CONFLICT_CODES.includes(error.code) && (
          <Hint color="error">In the way: {formatInterval(busyInterval, timeZone)}</Hint>
        )}
        {children && <InlineActions>{children}</InlineActions>}
      </Notice>
      <NextFreeTimes
        pilotId={draft.memberId}
        firstDate={getLocalDate(draft.startAt, timeZone)}
        firstDrafts={aircraft ? sameTimeDrafts.slice(0, 2) : []}
        durationMs={draft.endAt - draft.startAt}
        aircraftList={aircraft ? aircraftList : null}
        instructors={instructors.filter(({ id }) => id === draft.instructorId)}
        storedBooking={movedBooking}
        onSelect={onChange}
      />
    </>
  );
}
