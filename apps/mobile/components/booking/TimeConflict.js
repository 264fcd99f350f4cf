import { getLocalDate } from '@ramplight/domain';
import { useNavigation } from '@react-navigation/native';
import { useBookableAircraft } from '../../hooks/useBookableAircraft';
import { useRuleContext, useSession } from '../../hooks/useSession';
import { buildSearchFromBooking } from '../../lib/bookingDrafts';
import { formatAircraftName } from '../../lib/text/bookingText';
import { describeError, describeKnownConflict } from '../../lib/text/errorMessages';
import { InlineActions, Notice, TextButton } from '../ui';
import { NextFreeTimes } from './NextFreeTimes';

/** Says why a draft's time does not work, and offers the grid and the next free times. */
export function TimeConflict({ error, draft, movedBooking, availability, wasFree, isFromGrid, onChange }) {
  const navigation = useNavigation();
  const { member, timeZone, aircraftById } = useSession();
  const ruleContext = useRuleContext();
  const aircraft = aircraftById.get(draft.aircraftId);
  const aircraftList = useBookableAircraft({ type: aircraft?.type }, draft.aircraftId);
  const swappableBooking = !movedBooking && availability.findSwappableBooking(draft, ruleContext);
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

  function openSwap() {
    navigation.replace('ConfirmBooking', {
      draft: { ...draft, id: swappableBooking.id },
      movedBooking: swappableBooking,
      isFromGrid,
    });
  }

  return (
    <>
      <Notice role="alert" tone="error" {...message}>
        <InlineActions>
          {swappableBooking && (
            <TextButton
              label={`Swap ${formatAircraftName(swappableBooking, aircraftById)} for this`}
              color="error"
              onPress={openSwap}
            />
          )}
          <TextButton label="Back to the grid" color="error" onPress={openGrid} />
        </InlineActions>
      </Notice>
      {aircraft && (
        <NextFreeTimes
          availability={availability}
          firstDate={getLocalDate(draft.startAt, timeZone)}
          durationMs={draft.endAt - draft.startAt}
          aircraftList={aircraftList}
          instructorId={draft.instructorId}
          onSelect={onChange}
        />
      )}
    </>
  );
}
