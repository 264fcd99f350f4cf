import { isStaff } from '@ramplight/domain';
import { useState } from 'react';
import { useCallPhone } from '../../hooks/useCallPhone';
import { useSession } from '../../hooks/useSession';
import { ReportSquawkSheet } from '../aircraft/ReportSquawkSheet';
import { ActionTile } from '../ui';

/** The tiles that those on a flight need while it is out. */
export function OpenFlightTiles({ booking }) {
  const { organization, member } = useSession();
  const callPhone = useCallPhone();
  const [isReporting, setIsReporting] = useState(false);

  return (
    <>
      {booking.aircraftId && (
        <ActionTile requiresConnection icon="wrench" label="Squawk" onPress={() => setIsReporting(true)} />
      )}
      {organization.phone && !isStaff(member) && (
        <ActionTile icon="phone" label="Call the school" onPress={() => callPhone(organization.phone)} />
      )}
      {isReporting && <ReportSquawkSheet aircraftId={booking.aircraftId} onClose={() => setIsReporting(false)} />}
    </>
  );
}
