import {
  addDaysToDate,
  countDaysBetween,
  findInspectionBeforeFlight,
  getDateRangeInterval,
  getLocalDate,
  isInService,
  SUGGESTION_DAY_COUNT,
} from '@ramplight/domain';
import { clamp } from 'es-toolkit';
import { useAvailability } from '../../hooks/useAvailability';
import { useRuleContext, useSession, useToday } from '../../hooks/useSession';
import { formatInspectionRemaining } from '../../lib/text/aircraftText';
import { formatShortDate } from '../../lib/text/timeText';
import { Notice } from '../ui';

/** Warns when a required inspection of the draft's aircraft falls due before the flight ends. */
export function InspectionNotice({ draft }) {
  const { timeZone } = useSession();
  const ruleContext = useRuleContext();
  const today = useToday();
  const dayCount = clamp(countDaysBetween(today, getLocalDate(draft.startAt, timeZone)) + 1, 1, SUGGESTION_DAY_COUNT);
  const { getIntervalBusyIndex, recordLookup } = useAvailability({ firstDate: today, dayCount, isOneQuery: true });
  const aircraft = recordLookup.aircraftById.get(draft.aircraftId);
  const busyIndex = getIntervalBusyIndex(getDateRangeInterval(today, addDaysToDate(today, dayCount - 1), timeZone));
  const inspection =
    isInService(aircraft, today) && findInspectionBeforeFlight(draft, { busyIndex, recordLookup }, ruleContext);
  if (!inspection) {
    return null;
  }
  const dueText =
    inspection.basis === 'tach'
      ? `It has ${formatInspectionRemaining(inspection)}, less than is booked by then.`
      : `It runs out on ${formatShortDate(inspection.expiresAt, today)}.`;
  return (
    <Notice
      tone="warning"
      icon="wrench-clock"
      title={`${inspection.label} falls due before this flight`}
      detail={`${dueText} ${aircraft.registration} can't fly after that until it is signed off.`}
    />
  );
}
