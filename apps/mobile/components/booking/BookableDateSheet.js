import { getLastBookableDate } from '@ramplight/domain';
import { useRuleContext, useToday } from '../../hooks/useSession';
import { DateSheet } from '../ui';

export function BookableDateSheet(sheetProps) {
  const today = useToday();
  const ruleContext = useRuleContext();
  return <DateSheet title="Choose a date" minDate={today} maxDate={getLastBookableDate(ruleContext)} {...sheetProps} />;
}
