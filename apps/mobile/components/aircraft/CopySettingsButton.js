import { isSimulator } from '@ramplight/domain';
import { useSession } from '../../hooks/useSession';
import { useSheets } from '../../hooks/useSheets';
import { toAircraftOption } from '../../lib/text/resourceOptions';
import { Button, OptionSheet } from '../ui';

/** Meters and inspections are each aircraft's own. */
const COPIED_FIELDS = ['type', 'aircraftClass', 'hasTailwheel', 'rateCode', 'requiresEndorsement'];

/** Fills a new aircraft's form from one in the fleet. */
export function CopySettingsButton({ form }) {
  const { fleet, aircraftById } = useSession();
  const { openSheet, isOpen, closeSheet } = useSheets();

  function handleSelect(aircraftId) {
    const aircraft = aircraftById.get(aircraftId);
    COPIED_FIELDS.forEach((field) =>
      form.setValue(field, aircraft[field], { shouldDirty: true, shouldValidate: true }),
    );
    if (isSimulator(aircraft)) {
      form.setValue('tach', 0);
    }
  }

  return (
    <>
      <Button
        isCompact
        variant="outlined"
        icon="content-copy"
        label="Copy another aircraft's settings"
        onPress={() => openSheet('source')}
      />
      {isOpen('source') && (
        <OptionSheet
          title="Copy settings from"
          subtitle="Type, class, rate code and endorsement rule"
          options={fleet.map(toAircraftOption)}
          onSelect={handleSelect}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
