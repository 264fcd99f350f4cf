import { getParticipantInterval, listAllowedActions, SCHEDULED_STATUSES } from '@ramplight/domain';
import { partition } from 'es-toolkit';
import { usePrimaryAction } from '../../hooks/usePrimaryAction';
import { useServices, useShowMessage } from '../../hooks/useServices';
import { useRuleContext, useSession } from '../../hooks/useSession';
import { ACTION_APPEARANCES, formatAircraftName } from '../../lib/text/bookingText';
import { ActionTile, Row } from '../ui';

const CALENDAR_MESSAGES = {
  saved: 'Added to your calendar',
  denied: 'Allow calendar access in your phone’s settings to add flights.',
  failed: "Your calendar couldn't be opened.",
};

/** The secondary actions that the booking's state and the member's role allow. `children` are further tiles. */
export function BookingActionTiles({ booking, onAction, children }) {
  const { device } = useServices();
  const { organization, member, timeZone, aircraftById } = useSession();
  const showMessage = useShowMessage();
  const primaryAction = usePrimaryAction(booking);
  const actions = listAllowedActions(booking, useRuleContext()).filter(
    (action) =>
      action !== primaryAction && !ACTION_APPEARANCES[action].isPrimary && !ACTION_APPEARANCES[action].isInline,
  );
  const [destructiveActions, otherActions] = partition(actions, (action) => ACTION_APPEARANCES[action].isDestructive);
  const canAddToCalendar = SCHEDULED_STATUSES.includes(booking.status) && booking.participantIds.includes(member.id);

  async function handleAddToCalendar() {
    const name = formatAircraftName(booking, aircraftById);
    const event = {
      title: booking.aircraftId ? `Flight in ${name}` : name,
      location: organization.name,
      ...getParticipantInterval(booking),
      timeZone,
    };
    const outcome = await device.calendar.addEvent(event).catch(() => 'failed');
    if (outcome in CALENDAR_MESSAGES) {
      showMessage(CALENDAR_MESSAGES[outcome]);
    }
  }

  const renderTile = (action) => (
    <ActionTile key={action} requiresConnection onPress={() => onAction(action)} {...ACTION_APPEARANCES[action]} />
  );

  if (actions.length === 0 && !canAddToCalendar && !children) {
    return null;
  }
  return (
    <Row>
      {otherActions.map(renderTile)}
      {canAddToCalendar && <ActionTile icon="calendar-plus" label="Add to calendar" onPress={handleAddToCalendar} />}
      {children}
      {destructiveActions.map(renderTile)}
    </Row>
  );
}
