import { canEnterCurrencyItem, checkBookingEligibility, findCommandCheck, suitsInstructor } from '@ramplight/domain';
import { pick, sortBy } from 'es-toolkit';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSession } from '../../hooks/useSession';
import { canChangeInstructor } from '../../lib/bookingDrafts';
import { getAddItemLabel } from '../../lib/text/currencyText';
import { getFirstName } from '../../lib/text/nameText';
import { CurrencyItemSheet } from '../currency/CurrencyItemSheet';
import { Button, Card, Hint, InlineActions, Section, TextButton } from '../ui';
import { CheckRow } from './CheckRow';

const INSTRUCTOR_CODES = ['instructor_required', 'no_pilot_in_command'];
const RESULT_ORDER = ['failed', 'warning', 'covered', 'passed'];

/** Lists every check of a draft, problems first, each with the remedy that applies. */
export function EligibilityChecks({ eligibility, draft, availability, onChange }) {
  const { member, instructors, definitionsById } = useSession();
  const [checkToRecord, setCheckToRecord] = useState(null);
  const checks = sortBy(eligibility.checks, [({ result }) => RESULT_ORDER.indexOf(result)]);
  const firstCheckForInstructor = checks.find(
    ({ result, blocksSolo, code }) => result === 'failed' && (blocksSolo || INSTRUCTOR_CODES.includes(code)),
  );

  function renderInstructorRemedy() {
    const isFree = ({ id }) =>
      id !== draft.memberId &&
      id !== draft.instructorId &&
      !findCommandCheck(checkBookingEligibility({ ...draft, instructorId: id }, availability.recordLookup)) &&
      !availability.findDraftConflict({ ...pick(draft, ['id', 'startAt', 'endAt']), instructorId: id });
    const instructor = instructors
      .filter((candidate) => suitsInstructor(candidate, draft, availability.recordLookup))
      .find(isFree);
    if (!instructor) {
      return <Hint>No instructor is free at this time. Choose another time to fly with one.</Hint>;
    }
    return (
      <Button
        isCompact
        variant="outlined"
        label={`${draft.instructorId ? 'Switch to' : 'Add'} ${instructor.fullName}, free at this time`}
        onPress={() => onChange({ instructorId: instructor.id })}
      />
    );
  }

  function renderRemedies(check) {
    const definition = definitionsById.get(check.definitionId);
    const isMissing = check.subject === 'pilot' && check.status === 'expired' && check.result !== 'covered';
    const canRecord = isMissing && !check.aircraftType && canEnterCurrencyItem(member, draft, definition);
    if (check !== firstCheckForInstructor && !canRecord) {
      return null;
    }
    return (
      <>
        {check === firstCheckForInstructor && canChangeInstructor(draft, member) && (
          <View style={styles.remedy}>{renderInstructorRemedy()}</View>
        )}
        {canRecord && (
          <InlineActions>
            <TextButton requiresConnection label={getAddItemLabel(check)} onPress={() => setCheckToRecord(check)} />
          </InlineActions>
        )}
      </>
    );
  }

  if (checks.length === 0) {
    return null;
  }
  return (
    <Section
      title={
        draft.memberId === member.id ? 'Can you fly it?' : `Can ${getFirstName(availability.pilot.fullName)} fly it?`
      }
    >
      <Card isList>
        {checks.map((check) => (
          <CheckRow key={check.key} check={check}>
            {renderRemedies(check)}
          </CheckRow>
        ))}
      </Card>
      {checkToRecord && (
        <CurrencyItemSheet
          memberId={draft.memberId}
          requirement={checkToRecord}
          onClose={() => setCheckToRecord(null)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  remedy: { paddingTop: 8 },
});
