import {
  AIRCRAFT_CLASS_LABELS,
  canHaveTailwheel,
  isSimulator,
  listAircraftTypes,
  listMeterDecreases,
} from '@ramplight/domain';
import { aircraftFormSchema } from '@ramplight/domain/schemas';
import { pick, pickBy } from 'es-toolkit';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { CopySettingsButton } from '../../components/aircraft/CopySettingsButton';
import { LowReadingNotice } from '../../components/aircraft/LowReadingNotice';
import { ResetMeterSheet } from '../../components/aircraft/ResetMeterSheet';
import { TypeChangeNotice } from '../../components/aircraft/TypeChangeNotice';
import { TypeSuggestions } from '../../components/aircraft/TypeSuggestions';
import { AffectedBookingsSheet } from '../../components/booking/AffectedBookingsSheet';
import { ChoiceField, FormScreen, NumberField, SelectField, SwitchField, TextField } from '../../components/form';
import { Card, InlineActions, Row, SwitchRow, TextButton } from '../../components/ui';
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
  aircraftClass: null,
  hasTailwheel: false,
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
    (values) => (values.aircraftClass || aircraft ? {} : { aircraftClass: 'Choose the class.' }),
  );
  const knownTypes = listAircraftTypes(fleet.map(({ type }) => type));

  const [isLowReadingConfirmed, setIsLowReadingConfirmed] = useState(false);
  const [isResettingMeter, setIsResettingMeter] = useState(false);
  const [includesSiblings, setIncludesSiblings] = useState(false);
  const [isClassCorrection, setIsClassCorrection] = useState(false);
  const { hobbs, tach, hasTailwheel, type, aircraftClass } = useWatch({ control: form.control });
  const hasTach = !isSimulator({ aircraftClass });
  const isClassChanged =
    Boolean(aircraft?.aircraftClass) &&
    (aircraftClass !== aircraft.aircraftClass || hasTailwheel !== aircraft.hasTailwheel);
  const editedReadings = pickBy({ hobbs, tach }, (reading, meter) => reading !== form.openedValues?.[meter]);
  const decreases = aircraft ? listMeterDecreases(aircraft, editedReadings) : [];

  function handleClassChange(nextClass) {
    if (isSimulator({ aircraftClass: nextClass })) {
      form.setValue('tach', aircraft?.tach ?? 0);
    }
  }

  function handleMeterReset({ meter, reading }) {
    form.resetField(meter, { defaultValue: reading });
    form.acknowledgeValues({ [meter]: reading });
  }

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
    submission.submit(
      aircraft
        ? {
            aircraftId: aircraft.id,
            changes: values,
            openedValues,
            isLowReadingConfirmed,
            includesSiblings,
            isClassCorrection: isClassChanged && isClassCorrection,
          }
        : values,
    );
  }

  return (
    <FormScreen
      title={aircraft ? 'Edit aircraft' : 'Add aircraft'}
      form={form}
      submission={submission}
      submitLabel="Save aircraft"
      disabledReason={decreases.length > 0 && !isLowReadingConfirmed ? 'Confirm the readings first' : null}
      onSubmit={handleSubmit}
    >
      {!aircraft && fleet.length > 0 && <CopySettingsButton form={form} />}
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
      {aircraft && (
        <TypeChangeNotice
          aircraft={aircraft}
          newType={type}
          includesSiblings={includesSiblings}
          onIncludesSiblingsChange={setIncludesSiblings}
        />
      )}
      <SelectField
        form={form}
        name="aircraftClass"
        label="Class"
        hint="Passenger currency goes by class."
        options={toOptions(AIRCRAFT_CLASS_LABELS)}
        onValueChange={handleClassChange}
      />
      {canHaveTailwheel(aircraftClass) && (
        <Card isList>
          <SwitchField form={form} name="hasTailwheel" label="Tailwheel" />
        </Card>
      )}
      {isClassChanged && (
        <Card isList>
          <SwitchRow
            label="It was entered wrongly"
            detail={
              isClassCorrection
                ? 'Landings already recorded in it are corrected too.'
                : 'Landings already recorded keep their class.'
            }
            value={isClassCorrection}
            onChange={setIsClassCorrection}
          />
        </Card>
      )}
      <TextField
        form={form}
        name="rateCode"
        label="Hourly rate code"
        autoCapitalize="characters"
        autoCorrect={false}
        nextName="hobbs"
      />
      <Row isEven gap={12}>
        <NumberField form={form} name="hobbs" label="Hobbs" nextName={hasTach ? 'tach' : undefined} />
        {hasTach && <NumberField form={form} name="tach" label="Tach" />}
      </Row>
      <LowReadingNotice decreases={decreases} isConfirmed={isLowReadingConfirmed} onChange={setIsLowReadingConfirmed}>
        <InlineActions>
          <TextButton color="error" label="Replaced it? Reset a meter" onPress={() => setIsResettingMeter(true)} />
        </InlineActions>
      </LowReadingNotice>
      {isResettingMeter && (
        <ResetMeterSheet
          aircraft={aircraft}
          initialValues={pick(decreases[0] ?? {}, ['meter', 'reading'])}
          onReset={handleMeterReset}
          onClose={() => setIsResettingMeter(false)}
        />
      )}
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
