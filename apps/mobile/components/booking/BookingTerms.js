import { addFullBriefing, getInitialStatus, isLateReschedule } from '@ramplight/domain';
import { compact, isEqual, lowerFirst } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { useAircraftProblemFinder } from '../../hooks/useAircraftProblem';
import { useRuleContext, useSession } from '../../hooks/useSession';
import { formatAircraftName, formatBriefing, LIMIT_NOUNS } from '../../lib/text/bookingText';
import { formatCount } from '../../lib/text/commonText';
import { Icon, Text } from '../ui';

function describeBriefing(lesson, organization, timeZone) {
  const times = formatBriefing(lesson, timeZone);
  const isShortened = !isEqual(lesson, addFullBriefing(lesson, organization));
  if (!times) {
    return isShortened ? 'There is no room for a briefing.' : null;
  }
  return `Briefing: ${lowerFirst(times)}.${isShortened ? " The rest isn't free." : ''}`;
}

function describeUsage({ kind, count, limit }) {
  return `This is ${LIMIT_NOUNS[kind]} ${count} of ${limit}${count > limit ? ', above the limit' : ''}.`;
}

/** What changes the outcome of submitting a draft, for beside its button. `chosenAircraftId` is the one that was tapped. */
export function BookingTerms({ review: { draft, violation, briefing, limitUsages }, movedBooking, chosenAircraftId }) {
  const { organization, timeZone, aircraftById } = useSession();
  const ruleContext = useRuleContext();
  const findProblem = useAircraftProblemFinder();
  const isLate =
    movedBooking &&
    isLateReschedule({ booking: movedBooking, draft, aircraftProblem: findProblem(movedBooking) }, ruleContext);
  const briefingText = briefing && !violation && describeBriefing({ ...draft, ...briefing }, organization, timeZone);

  const terms = compact([
    briefingText && ['account-voice', briefingText],
    draft.aircraftId !== chosenAircraftId && [
      'swap-horizontal',
      `${formatAircraftName({ aircraftId: chosenAircraftId }, aircraftById)} was just taken, so this is for ${formatAircraftName(draft, aircraftById)}.`,
    ],
    isLate && [
      'clock-alert-outline',
      `This is a late change: the booking starts within ${formatCount(organization.cancelNoticeHours, 'hour')}.`,
    ],
    limitUsages.length > 0 && !violation && ['counter', limitUsages.map(describeUsage).join(' ')],
    getInitialStatus(draft, ruleContext) === 'requested' && [
      'information-outline',
      'This needs approval from the front desk. The time is held until they answer.',
    ],
  ]);
  return terms.map(([icon, text]) => (
    <View key={icon} style={styles.term}>
      <Icon name={icon} size={18} color="warning" />
      <Text variant="detailStrong" style={styles.text}>
        {text}
      </Text>
    </View>
  ));
}

const styles = StyleSheet.create({
  term: { flexDirection: 'row', gap: 8 },
  text: { flex: 1 },
});
