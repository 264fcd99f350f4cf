import { isAdmin, isStaff } from '@ramplight/domain';
import { useNavigation } from '@react-navigation/native';
import { useSession } from '../../hooks/useSession';
import { useSheets } from '../../hooks/useSheets';
import { returnToService } from '../../lib/api/aircraft';
import { ActionTile, ConfirmSheet, Row } from '../ui';
import { ReportSquawkSheet } from './ReportSquawkSheet';
import { ResetMeterSheet } from './ResetMeterSheet';

/** What staff and mechanics can do with an aircraft. */
export function AircraftActions({ aircraft, hasBookings }) {
  const navigation = useNavigation();
  const { member } = useSession();
  const { openSheet, isOpen, closeSheet } = useSheets();
  const aircraftId = aircraft.id;

  return (
    <>
      <Row>
        {aircraft.status === 'maintenance' && (
          <ActionTile
            requiresConnection
            icon="airplane-check"
            label="Return to service"
            onPress={() => openSheet('return')}
          />
        )}
        {hasBookings && isStaff(member) && (
          <ActionTile
            icon="swap-horizontal"
            label="Move bookings"
            onPress={() => navigation.navigate('ReplaceResource', { aircraftId })}
          />
        )}
        <ActionTile
          icon="calendar-remove-outline"
          label="Block time"
          onPress={() => navigation.navigate('Availability', { aircraftId })}
        />
        {isAdmin(member) && (
          <ActionTile requiresConnection icon="counter" label="Reset a meter" onPress={() => openSheet('meter')} />
        )}
        {aircraft.status === 'available' && (
          <ActionTile
            requiresConnection
            isDestructive
            icon="airplane-off"
            label="Ground"
            onPress={() => openSheet('ground')}
          />
        )}
      </Row>
      {isOpen('meter') && <ResetMeterSheet aircraft={aircraft} onClose={closeSheet} />}
      {isOpen('ground') && <ReportSquawkSheet aircraftId={aircraftId} isGrounding onClose={closeSheet} />}
      {isOpen('return') && (
        <ConfirmSheet
          title={`Return ${aircraft.registration} to service?`}
          message="It can be booked and checked out again at once."
          confirmLabel="Return to service"
          request={returnToService}
          input={{ aircraftId }}
          successMessage="Back in service"
          onClose={closeSheet}
        />
      )}
    </>
  );
}
