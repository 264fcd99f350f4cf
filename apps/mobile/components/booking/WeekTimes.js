import {
  addDaysToDate,
  canFly,
  countFollowingDays,
  DAY_PARTS,
  getLastBookableDate,
  listDates,
  planDay,
} from '@ramplight/domain';
import { difference } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { useBookableAircraft } from '../../hooks/useBookableAircraft';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useRuleContext, useSession, useToday } from '../../hooks/useSession';
import { ANY_AIRCRAFT, canChangeInstructor, listSuggestedAircraft } from '../../lib/bookingDrafts';
import { toOptions } from '../../lib/text/commonText';
import { describeEmptyDay } from '../../lib/text/dayPlanText';
import { formatShortDate, formatWeek } from '../../lib/text/timeText';
import { Card, Hint, IconButton, Inset, PendingContent, SegmentedControl, Text } from '../ui';
import { WeekDayRow } from './WeekDayRow';

const DAY_PART_LABELS = { any: 'Any time', morning: 'Morning', afternoon: 'Afternoon', evening: 'Evening' };
export const WEEK_DAY_COUNT = 7;

function findNearestDraft(plans, date) {
  const openPlans = plans.filter(({ drafts }) => drafts.length > 0);
  return (openPlans.find((plan) => plan.date > date) ?? openPlans.at(-1))?.drafts[0];
}

/** The start times of seven days from the searched date, up to the last bookable one. */
export function WeekTimes({ searchContext, onChange, onSelect }) {
  const session = useSession();
  const ruleContext = useRuleContext();
  const today = useToday();
  const isNarrow = useIsNarrow();
  const { search, aircraftList, instructors, availability, movedBooking } = searchContext;
  const bookableAircraft = useBookableAircraft(ANY_AIRCRAFT);
  const lastDate = getLastBookableDate(ruleContext);
  const dates = listDates(search.date, WEEK_DAY_COUNT).filter((date) => date <= lastDate);
  const isLoaded = listDates(
    search.date,
    WEEK_DAY_COUNT + countFollowingDays(search.durationMs, session.organization),
  ).every(availability.isDateLoaded);
  const suggestedAircraft = listSuggestedAircraft(search.aircraftFilter, aircraftList);
  const timeSearch = {
    pilot: availability.pilot,
    aircraftList: suggestedAircraft,
    instructors,
    otherAircraft: difference(bookableAircraft.filter(canFly), suggestedAircraft ?? []),
    otherInstructors: canChangeInstructor(search, session.member) ? difference(session.instructors, instructors) : [],
    durationMs: search.durationMs,
    startMinutes: DAY_PARTS[search.dayPart],
    storedBooking: movedBooking,
    currencyDefinitions: session.currencyDefinitions,
    getBusyIndex: availability.getBusyIndex,
  };
  const plans = isLoaded ? dates.map((date) => planDay(timeSearch, date, ruleContext)) : null;
  const nextDate = addDaysToDate(search.date, WEEK_DAY_COUNT);

  return (
    <Inset>
      <SegmentedControl
        options={toOptions(isNarrow ? { ...DAY_PART_LABELS, any: 'Any' } : DAY_PART_LABELS)}
        value={search.dayPart}
        onChange={(dayPart) => onChange({ dayPart })}
      />
      <View style={styles.pager}>
        <IconButton
          icon="chevron-left"
          label="Previous week"
          isDisabled={search.date <= today}
          onPress={() => onChange({ date: addDaysToDate(search.date, -WEEK_DAY_COUNT) })}
        />
        <Text role="heading" variant="heading" isCentered style={styles.title}>
          {formatWeek(search.date)}
        </Text>
        <IconButton
          icon="chevron-right"
          label="Next week"
          isDisabled={nextDate > lastDate}
          onPress={() => onChange({ date: nextDate })}
        />
      </View>
      {plans ? (
        <Card isList style={styles.days}>
          {plans.map((plan) => (
            <WeekDayRow
              key={plan.date}
              plan={plan}
              reasonText={
                plan.reason && describeEmptyDay(plan.reason, { ...search, instructors }, session.aircraftById)
              }
              nearestDraft={findNearestDraft(plans, plan.date)}
              onSelect={onSelect}
            />
          ))}
        </Card>
      ) : (
        <PendingContent source={availability} isCompact />
      )}
      {nextDate > lastDate && <Hint isCentered>You can book up to {formatShortDate(lastDate, today)}.</Hint>}
    </Inset>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  days: { paddingHorizontal: 12 },
});
