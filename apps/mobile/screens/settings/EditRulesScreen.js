import { updateOrganizationSchema } from '@ramplight/domain';
import { pick } from 'es-toolkit';
import { useWatch } from 'react-hook-form';
import { ChoiceField, FormScreen, NumberField, SwitchField, TextField, TimeField } from '../../components/form';
import { CoordinateFields } from '../../components/settings/CoordinateFields';
import { Card, Hint, Row } from '../../components/ui';
import { useEditForm } from '../../hooks/useEditForm';
import { useSession } from '../../hooks/useSession';
import { useSubmit } from '../../hooks/useSubmit';
import { updateOrganization } from '../../lib/api/organizations';

const BRIEFING_OPTIONS = [0, 30, 60].map((value) => ({ value, label: value ? `${value} min` : 'None' }));

export function EditRulesScreen({ navigation }) {
  const { organization } = useSession();
  const form = useEditForm(updateOrganizationSchema, pick(organization, Object.keys(updateOrganizationSchema.shape)));
  const requiresApproval = useWatch({ control: form.control, name: 'requiresApproval' });
  const submission = useSubmit(updateOrganization, {
    successMessage: 'Rules saved',
    onSuccess: () => navigation.goBack(),
  });

  return (
    <FormScreen title="Edit rules" form={form} submission={submission} submitLabel="Save rules">
      <TextField form={form} name="name" label="Organization name" autoCapitalize="words" nextName="phone" />
      <TextField
        form={form}
        name="phone"
        label="Phone (optional)"
        hint="Members find it on their bookings."
        inputMode="tel"
        nextName="cancelNoticeHours"
      />
      <NumberField
        form={form}
        name="cancelNoticeHours"
        label="Cancellation notice (hours)"
        hint="A cancellation with less notice is marked late."
        isInteger
        nextName="maxBookingHours"
      />
      <NumberField
        form={form}
        name="maxBookingHours"
        label="Longest booking (hours)"
        isInteger
        nextName="maxDaysAhead"
      />
      <NumberField form={form} name="maxDaysAhead" label="Book up to (days ahead)" isInteger />
      <Row isEven gap={12}>
        <TimeField form={form} name="openingMinute" label="Opens" />
        <TimeField form={form} name="closingMinute" label="Closes" isEnd />
      </Row>
      <Card isList>
        <SwitchField
          form={form}
          name="requiresApproval"
          label="Approve bookings"
          detail="Pilots' bookings wait for the front desk, with the time held."
        />
      </Card>
      {requiresApproval && (
        <NumberField
          form={form}
          name="approvalAboveHours"
          label="Only those longer than (hours)"
          hint="Leave it empty to approve every booking."
          isInteger
        />
      )}
      <Card isList>
        <SwitchField
          form={form}
          name="requiresVerification"
          label="Verify before solo"
          detail="An instructor or the front desk must have verified the medical and the flight review."
        />
      </Card>
      <ChoiceField form={form} name="briefingMinutes" label="Briefing before a lesson" options={BRIEFING_OPTIONS} />
      <ChoiceField form={form} name="debriefingMinutes" label="Briefing after a lesson" options={BRIEFING_OPTIONS} />
      <Hint>It holds the student and the instructor, and leaves the aircraft free.</Hint>
      <NumberField
        form={form}
        name="maxSoloBookings"
        label="Most solo bookings per member"
        hint="From tomorrow on. Leave it empty for no limit. Staff can exceed it."
        isInteger
        nextName="maxWeekendSoloBookings"
      />
      <NumberField
        form={form}
        name="maxWeekendSoloBookings"
        label="Most of those on a weekend"
        hint="Leave it empty for no limit."
        isInteger
      />
      <CoordinateFields form={form} />
      <Hint isCentered>Existing bookings stay as they are.</Hint>
    </FormScreen>
  );
}
