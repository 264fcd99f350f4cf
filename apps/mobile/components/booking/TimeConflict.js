import { getLocalDate } from '@ramplight/domain';
import { useNavigation } from '@react-navigation/native';
import { useSession } from '../../hooks/useSession';
import { buildSearchFromBooking, filterBookableAircraft } from '../../lib/bookingDrafts';
import { describeError, describeKnownConflict } from '../../lib/text/errorMessages';
import { InlineActions, Notice, TextButton } from '../ui';
import { NextFreeTimes } from './NextFreeTimes';

/** Says why a draft's time does not work, and offers the grid and the next free times. */
export function TimeConflict({ error, draft, movedBooking, availability, wasFree, isFromGrid, onChange }) {
  const navigation = useNavigation();
  const { member, timeZone, fleet, aircraftById } = useSession();
  const aircraft = aircraftById.get(draft.aircraftId);
  const otherPilotName = draft.memberId === member.id ? null : availability.pilot?.fullName;

  const message =
    wasFree && error.code === 'slot_taken' ? describeError(error) : describeKnownConflict(error, otherPilotName);

  /** A draft from Home or a notification has no grid behind it, so one opens in its place. */
  function openGrid() {
    if (isFromGrid) {
      navigation.goBack();
    } else {
      navigation.replace('ChooseTime', { movedBooking, search: buildSearchFromBooking(draft, timeZone) });
    }
  }

  return (
    <>
      <Notice role="alert" tone="error" {...message}>
        <InlineActions>
          <TextButton label="Back to the grid" color="error" onPress={openGrid} />
        </InlineActions>
      </Notice>
      {aircraft && (
        <NextFreeTimes
          availability={availability}
          firstDate={getLocalDate(draft.startAt, timeZone)}
          durationMs={draft.endAt - draft.startAt}
          aircraftList={filterBookableAircraft(fleet, { type: aircraft.type })}
          instructorId={draft.instructorId}
          onSelect={onChange}
        />
      )}
    </>
  );
}
