import { findRecentExperienceRule, listAircraftTypes, omitRetired } from '@ramplight/domain';
import { saveRecentExperienceRuleSchema } from '@ramplight/domain/schemas';
import { useState } from 'react';
import { useEditForm } from '../../hooks/useEditForm';
import { useSession } from '../../hooks/useSession';
import { useSubmit } from '../../hooks/useSubmit';
import { saveRecentExperienceRule } from '../../lib/api/currency';
import { formatCount } from '../../lib/text/commonText';
import { FormSheet, NumberField } from '../form';
import { Card, Section, ValueRow } from '../ui';

function RuleSheet({ aircraftType, onClose }) {
  const { organization } = useSession();
  const dayCount = findRecentExperienceRule(organization, aircraftType)?.dayCount ?? null;
  const form = useEditForm(saveRecentExperienceRuleSchema, { dayCount }, { aircraftType });
  const submission = useSubmit(saveRecentExperienceRule, { successMessage: 'Rule saved', onSuccess: onClose });
  return (
    <FormSheet
      title={aircraftType}
      subtitle="Solo needs a flight here, or an endorsement, in this type."
      form={form}
      submission={submission}
      submitLabel="Save"
      onClose={onClose}
    >
      <NumberField form={form} name="dayCount" label="Within (days)" hint="Leave it empty for no rule." isInteger />
    </FormSheet>
  );
}

/** The recent experience that each aircraft type requires. */
export function RecentExperienceSection() {
  const { organization, fleet } = useSession();
  const [editedType, setEditedType] = useState(null);
  const types = listAircraftTypes([
    ...organization.recentExperienceRules.map(({ aircraftType }) => aircraftType),
    ...omitRetired(fleet).map(({ type }) => type),
  ]);

  function renderType(aircraftType) {
    const rule = findRecentExperienceRule(organization, aircraftType);
    return (
      <ValueRow
        key={aircraftType}
        label={aircraftType}
        value={rule ? `Within ${formatCount(rule.dayCount, 'day')}` : 'No rule'}
        onPress={() => setEditedType(aircraftType)}
      />
    );
  }

  return (
    types.length > 0 && (
      <Section title="Recent experience for solo">
        <Card isList>{types.map(renderType)}</Card>
        {editedType && <RuleSheet aircraftType={editedType} onClose={() => setEditedType(null)} />}
      </Section>
    )
  );
}
