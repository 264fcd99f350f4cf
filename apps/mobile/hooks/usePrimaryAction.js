import { isLeftOpen, listAllowedActions } from '@ramplight/domain';
import { ACTION_APPEARANCES } from '../lib/text/bookingText';
import { useRuleContext } from './useSession';

/** Returns the action that moves a booking to its next status, if the member may perform it. */
export function usePrimaryAction(booking) {
  const ruleContext = useRuleContext();
  if (!booking) {
    return undefined;
  }
  const actions = listAllowedActions(booking, ruleContext);
  return actions.includes('recordFlight') && isLeftOpen(booking, ruleContext)
    ? 'recordFlight'
    : actions.find((action) => ACTION_APPEARANCES[action].isPrimary);
}
