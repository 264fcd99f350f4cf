import { StyleSheet } from 'react-native';
import { useSession, useToday } from '../../hooks/useSession';
import { useSheets } from '../../hooks/useSheets';
import { deleteInspection } from '../../lib/api/aircraft';
import { listInspectionForecasts } from '../../lib/inspectionForecasts';
import { describeInspectionDue, formatInspectionRemaining } from '../../lib/text/aircraftText';
import { joinParts } from '../../lib/text/commonText';
import { TONE_BY_STATUS } from '../../lib/text/currencyText';
import { Card, ConfirmSheet, Hint, ListRow, MenuRow, ProgressBar, Section, Sheet, StatusChip, Touchable } from '../ui';
import { InspectionSheet } from './InspectionSheet';

const AVERAGE_MONTH_DAYS = 30.5;

function getRemainingFraction({ basis, interval, remainingHours, daysRemaining }) {
  return basis === 'tach'
    ? remainingHours / interval
    : daysRemaining / (interval * (basis === 'days' ? 1 : AVERAGE_MONTH_DAYS));
}

/** Each inspection of an aircraft with its remaining time as a bar. `bookings` feed the forecast. */
export function InspectionSection({ aircraft, bookings }) {
  const { timeZone } = useSession();
  const today = useToday();
  const { openSheet, isOpen, closeSheet, sheetValue: selectedInspection } = useSheets();
  const inspections = listInspectionForecasts(aircraft, { bookings, today, timeZone });

  function renderInspection(inspection) {
    const tone = TONE_BY_STATUS[inspection.status];
    return (
      <Touchable key={inspection.id} onPress={() => openSheet('menu', inspection)} style={styles.inspection}>
        <ListRow
          title={inspection.label}
          detail={joinParts(describeInspectionDue(inspection, today), !inspection.isRequired && 'Advisory')}
          status={<StatusChip tone={tone} label={formatInspectionRemaining(inspection)} />}
        />
        <ProgressBar tone={tone} fraction={getRemainingFraction(inspection)} />
      </Touchable>
    );
  }

  return (
    <Section
      title="Inspections"
      action={{
        label: 'Add',
        accessibilityLabel: 'Add an inspection',
        requiresConnection: true,
        onPress: () => openSheet('edit'),
      }}
    >
      {inspections.length > 0 ? (
        <Card isList>{inspections.map(renderInspection)}</Card>
      ) : (
        <Hint>Add the annual and the 100-hour to see how much time is left.</Hint>
      )}
      {isOpen('menu') && (
        <Sheet title={selectedInspection.label} subtitle={aircraft.registration} onClose={closeSheet}>
          <Card isList>
            <MenuRow
              icon="check-decagram-outline"
              title="Sign off as done"
              onPress={() => openSheet('signOff', selectedInspection)}
            />
            <MenuRow icon="pencil-outline" title="Edit" onPress={() => openSheet('edit', selectedInspection)} />
            <MenuRow
              icon="trash-can-outline"
              title="Stop tracking"
              onPress={() => openSheet('delete', selectedInspection)}
            />
          </Card>
        </Sheet>
      )}
      {(isOpen('edit') || isOpen('signOff')) && (
        <InspectionSheet
          aircraft={aircraft}
          inspection={selectedInspection}
          isNewSignOff={isOpen('signOff')}
          onClose={closeSheet}
        />
      )}
      {isOpen('delete') && (
        <ConfirmSheet
          title={`Stop tracking ${selectedInspection.label}?`}
          message="It will no longer warn you or block booking and check-out."
          confirmLabel="Stop tracking"
          isDestructive
          request={deleteInspection}
          input={{ aircraftId: aircraft.id, inspectionId: selectedInspection.id }}
          successMessage="Inspection removed"
          onClose={closeSheet}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  inspection: { paddingBottom: 14 },
});
