import { formatInterval, listReplacementIds } from '@ramplight/domain';
import { useNavigation } from '@react-navigation/native';
import { useRuleContext } from '../../hooks/useSession';
import { buildReplacementOption } from '../../lib/text/replacementText';
import { Button, OptionSheet } from '../ui';

/** Changes one proposal to any replacement that the other proposals leave free. */
export function ProposalSheet({ proposal: { booking, pilotName, replacementId }, search, onSelect, onClose }) {
  const navigation = useNavigation();
  const ruleContext = useRuleContext();
  const { field, recordLookup } = search;
  const options = [
    ...listReplacementIds({ ...search, booking }, ruleContext).map((id) =>
      buildReplacementOption(field, id, recordLookup),
    ),
    { value: null, label: "Don't move it" },
  ];

  function openBooking() {
    onClose();
    navigation.push('BookingDetail', { bookingId: booking.id });
  }

  return (
    <OptionSheet
      title={pilotName}
      subtitle={formatInterval(booking, recordLookup.timeZone)}
      options={options}
      value={replacementId}
      onSelect={onSelect}
      onClose={onClose}
    >
      <Button variant="outlined" label="Reschedule or cancel instead" onPress={openBooking} />
    </OptionSheet>
  );
}
