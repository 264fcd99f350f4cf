import { useToday } from '../../hooks/useSession';
import { ACTION_APPEARANCES } from '../../lib/text/bookingText';
import { Button } from '../ui';

/** Checking out the booking of a later day is the exception, so that button is not filled. */
export function PrimaryActionButton({ action, booking, onAction }) {
  const today = useToday();
  const { label, icon } = ACTION_APPEARANCES[action];
  const variant = action === 'checkOut' && booking.localDates[0] > today ? 'outlined' : 'action';
  return (
    <Button requiresConnection variant={variant} label={label} icon={icon} onPress={() => onAction(action, booking)} />
  );
}
