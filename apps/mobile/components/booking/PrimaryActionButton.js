import { ACTION_APPEARANCES } from '../../lib/text/bookingText';
import { Button } from '../ui';

export function PrimaryActionButton({ action, onAction }) {
  const { label, icon } = ACTION_APPEARANCES[action];
  return <Button requiresConnection label={label} icon={icon} onPress={() => onAction(action)} />;
}
