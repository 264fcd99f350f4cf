import { aircraftFormSchema, listAircraftTypes } from '@ramplight/domain';
import { pick } from 'es-toolkit';
import { TypeSuggestions } from '../../components/aircraft/TypeSuggestions';
import { AffectedBookingsSheet } from '../../components/booking/AffectedBookingsSheet';
import { ChoiceField, FormScreen, NumberField, SwitchField, TextField } from '../../components/form';
import { Card, Row } from '../../components/ui';
import { useEditForm } from '../../hooks/useEditForm';
import { useSession } from '../../hooks/useSession';
import { useSubmitWithReview } from '../../hooks/useSubmitWithReview';
import { createAircraft, updateAircraft } from '../../lib/api/aircraft';
import { AIRCRAFT_STATUS_LABELS } from '../../lib/text/aircraftText';
import { toOptions } from '../../lib/text/commonText';

const NEW_AIRCRAFT = {
  registration: '',
  type: '',
  rateCode: '',
  status: 'available',
  requiresEndorsement: false,
  hobbs: null,
  tach: null,
};

export function EditAircraftScreen({ navigation, route }) {
  const { fleet, aircraftById } = useSession();
  const aircraft = aircraftById.get(route.params?.aircraftId);
  const form = useEditForm(
    aircraftFormSchema,
    aircraft && pick(aircraft, Object.keys(NEW_AIRCRAFT)),
    aircraft ? {} : NEW_AIRCRAFT,
  );
  const knownTypes = listAircraftTypes(fleet.map(({ type }) => type));

  function handleSuccess({ aircraftId }, { changes, openedValues }) {
    if (changes?.status === 'maintenance' && openedValues.status !== 'maintenance') {
      navigation.replace('ReplaceResource', { aircraftId });
    } else {
      navigation.goBack();
    }
  }

  const submission = useSubmitWithReview(aircraft ? updateAircraft : createAircraft, {
    successMessage: 'Aircraft saved',
    onSuccess: handleSuccess,
  });

  function handleSubmit({ openedValues, ...values }) {
    submission.submit(aircraft ? { aircraftId: aircraft.id, changes: values, openedValues } : values);
  }

  return (
    <FormScreen
      title={aircraft ? 'Edit aircraft' : 'Add aircraft'}
      form={form}
      submission={submission}
      submitLabel="Save aircraft"
      onSubmit={handleSubmit}
    >
      <TextField
        form={form}
        name="registration"
        label="Registration"
        autoCapitalize="characters"
        autoCorrect={false}
        nextName="type"
      />
      <TextField
        form={form}
        name="type"
        label="Type"
        hint="Endorsements and replacements go by type."
        autoCapitalize="words"
        autoCorrect={false}
        nextName="rateCode"
      />
      {knownTypes.length > 0 && <TypeSuggestions form={form} types={knownTypes} />}
      <TextField
        form={form}
        name="rateCode"
        label="Hourly rate code"
        autoCapitalize="characters"
        autoCorrect={false}
        nextName="hobbs"
      />
      <Row isEven gap={12}>
        <NumberField form={form} name="hobbs" label="Hobbs" nextName="tach" />
        <NumberField form={form} name="tach" label="Tach" />
      </Row>
      <ChoiceField form={form} name="status" label="Status" options={toOptions(AIRCRAFT_STATUS_LABELS)} />
      <Card isList>
        <SwitchField
          form={form}
          name="requiresEndorsement"
          label="Requires instructor endorsement"
          detail="Every pilot needs one for this type to fly it solo."
        />
      </Card>
      {submission.review && <AffectedBookingsSheet submission={submission} canKeep />}
    </FormScreen>
  );
}
