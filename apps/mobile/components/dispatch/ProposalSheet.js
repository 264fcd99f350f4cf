import { formatInterval } from '@ramplight/domain';
import { useNavigation } from '@react-navigation/native';
import { useRuleContext } from '../../hooks/useSession';
import { useSubmit } from '../../hooks/useSubmit';
import { keepResource } from '../../lib/api/dispatch';
import { listReplacementOptions } from '../../lib/text/replacementText';
import { Button, Hint, OptionList, Sheet, SubmitControls } from '../ui';

/** Changes one proposal to any replacement that the other proposals leave free, or records that the booking stays. */
export function ProposalSheet({ proposal: { booking, pilotName, replacementId, isKept }, search, onSelect, onClose }) {
  const navigation = useNavigation();
  const ruleContext = useRuleContext();
  const { field, recordLookup } = search;
  const options = listReplacementOptions({ ...search, booking }, ruleContext);

  function handleSelect(id) {
    onClose();
    onSelect(id);
  }

  const submission = useSubmit(keepResource, { onSuccess: () => handleSelect(undefined) });

  function openBooking() {
    onClose();
    navigation.push('BookingDetail', { bookingId: booking.id });
  }

  return (
    <Sheet title={pilotName} subtitle={formatInterval(booking, recordLookup.timeZone)} onClose={onClose}>
      {options.length > 0 ? (
        <OptionList options={options} value={replacementId} onSelect={handleSelect} />
      ) : (
        <Hint>Nothing else is free at this time.</Hint>
      )}
      <SubmitControls
        submission={submission}
        variant="outlined"
        label={isKept ? 'Include it again' : "Don't move it"}
        onPress={() => submission.submit({ bookingId: booking.id, resourceId: booking[field], isKept: !isKept })}
      />
      <Button variant="outlined" label="Reschedule or cancel instead" onPress={openBooking} />
    </Sheet>
  );
}
