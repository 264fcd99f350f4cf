import { AIRCRAFT_CLASS_LABELS, canHaveTailwheel, isSameAircraftType } from '@ramplight/domain';
import { Fragment, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { FormScreen, SelectField, SwitchField } from '../../components/form';
import { Card, Notice } from '../../components/ui';
import { useSession } from '../../hooks/useSession';
import { useSubmit } from '../../hooks/useSubmit';
import { setAircraftClasses } from '../../lib/api/aircraft';
import { joinParts, toOptions } from '../../lib/text/commonText';

const CLASS_OPTIONS = toOptions(AIRCRAFT_CLASS_LABELS);

/** Sets the class of every aircraft that has none. None is preselected, because a wrong class makes pilots current wrongly. */
export function FleetClassesScreen({ navigation }) {
  const { fleet } = useSession();
  const [aircraftList] = useState(() => fleet.filter(({ aircraftClass }) => aircraftClass === null));
  const form = useForm({
    defaultValues: {
      aircraft: aircraftList.map(({ id }) => ({ aircraftId: id, aircraftClass: null, hasTailwheel: false })),
    },
  });
  const choices = useWatch({ control: form.control, name: 'aircraft' });
  const missingCount = aircraftList.filter(
    ({ status }, index) => status !== 'retired' && !choices[index].aircraftClass,
  ).length;
  const submission = useSubmit(setAircraftClasses, {
    successMessage: ({ changedCount }) => `Class set for ${changedCount} aircraft`,
    onSuccess: () => navigation.goBack(),
  });

  function fillSameType({ type }, aircraftClass) {
    aircraftList.forEach((aircraft, index) => {
      if (isSameAircraftType(aircraft.type, type) && !choices[index].aircraftClass) {
        form.setValue(`aircraft.${index}.aircraftClass`, aircraftClass);
      }
    });
  }

  return (
    <FormScreen
      title="Aircraft classes"
      form={form}
      submission={submission}
      submitLabel="Save classes"
      disabledReason={missingCount > 0 ? `${missingCount} more to choose` : null}
      onSubmit={({ aircraft }) =>
        submission.submit({ aircraft: aircraft.filter(({ aircraftClass }) => aircraftClass) })
      }
    >
      <Notice
        tone="primary"
        title="Passenger currency goes by class"
        detail="Landings flown here count once their aircraft has one. A choice also fills the others of its type."
      />
      {aircraftList.map((aircraft, index) => (
        <Fragment key={aircraft.id}>
          <SelectField
            form={form}
            name={`aircraft.${index}.aircraftClass`}
            label={joinParts(
              aircraft.registration,
              aircraft.type,
              aircraft.status === 'retired' && 'retired, optional',
            )}
            options={CLASS_OPTIONS}
            onValueChange={(aircraftClass) => fillSameType(aircraft, aircraftClass)}
          />
          {canHaveTailwheel(choices[index].aircraftClass) && (
            <Card isList>
              <SwitchField
                form={form}
                name={`aircraft.${index}.hasTailwheel`}
                label={`${aircraft.registration} has a tailwheel`}
              />
            </Card>
          )}
        </Fragment>
      ))}
    </FormScreen>
  );
}
