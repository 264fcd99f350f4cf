import { updateOrganizationSchema } from '@ramplight/domain/schemas';
import { pick } from 'es-toolkit';
import { useFormState, useWatch } from 'react-hook-form';
import {
  ChoiceField,
  FormScreen,
  NumberField,
  PickerPair,
  SwitchField,
  TextField,
  TimeField,
} from '../../components/form';
import { CoordinateFields } from '../../components/settings/CoordinateFields';
import { Card, Hint, MenuRow, Section } from '../../components/ui';
import { useEditForm } from '../../hooks/useEditForm';
import { useSession } from '../../hooks/useSession';
import { useSubmit } from '../../hooks/useSubmit';
import { updateOrganization } from '../../lib/api/organizations';

const BRIEFING_OPTIONS = [0, 30, 60].map((value) => ({ value, label: value ? `${value} min` : 'None' }));

export function EditRulesScreen({ navigation }) {
  const { organization } = useSession();
  const form = useEditForm(updateOrganizationSchema, pick(organization, Object.keys(updateOrganizationSchema.shape)));
  const requiresApproval = useWatch({ control: form.control, name: 'requiresApproval' });
  const { errors } = useFormState({ control: form.control });
  const submission = useSubmit(updateOrganization, {
    successMessage: 'Rules saved',
    onSuccess: () => navigation.goBack(),
  });

  return (
    <FormScreen title="Edit rules" form={form} submission={submission} submitLabel="Save rules">
      <Section title="School">
        <TextField form={form} name="name" label="Organization name" autoCapitalize="words" nextName="phone" />
        <TextField
          form={form}
          name="phone"
          label="Phone (optional)"
          hint="Members find it on their bookings."
          inputMode="tel"
        />
        <PickerPair>
          <TimeField form={form} name="openingMinute" label="Opens" />
          <TimeField form={form} name="closingMinute" label="Closes" isEnd />
        </PickerPair>
      </Section>
      <Section title="Booking and cancelling">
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
        <Card isList>
          <SwitchField
            form={form}
            name="requiresApproval"
            label="Approve bookings"
            detail="Pilots' bookings wait for the front desk, with the time held."
          />
        </Card>
        {(requiresApproval || errors.approvalAboveHours) && (
          <NumberField
            form={form}
            name="approvalAboveHours"
            label="Only those longer than (hours)"
            hint="Leave it empty to approve every booking."
            isInteger
          />
        )}
      </Section>
      <Section title="Solo flights">
        <Card isList>
          <SwitchField
            form={form}
            name="requiresVerification"
            label="Verify before solo"
            detail="An instructor or the front desk must have verified the medical and the flight review."
          />
        </Card>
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
        <Card isList>
          <MenuRow
            icon="key-variant"
            title="Self check-out"
            detail="Who checks their own flights out"
            onPress={() => navigation.navigate('SelfDispatchers')}
          />
          <MenuRow
            icon="file-document-outline"
            title="Currency items"
            detail="Your own items, and recent experience"
            onPress={() => navigation.navigate('CurrencyDefinitions')}
          />
        </Card>
      </Section>
      <Section title="Lessons">
        <ChoiceField form={form} name="briefingMinutes" label="Briefing before a lesson" options={BRIEFING_OPTIONS} />
        <ChoiceField form={form} name="debriefingMinutes" label="Briefing after a lesson" options={BRIEFING_OPTIONS} />
        <Hint>It holds the student and the instructor, and leaves the aircraft free.</Hint>
      </Section>
      <CoordinateFields form={form} />
      <Hint isCentered>Existing bookings stay as they are.</Hint>
    </FormScreen>
  );
}
