import { isMaintainer } from '@ramplight/domain';
import { useAircraftSquawks } from '../../hooks/useAircraftSquawks';
import { useSession } from '../../hooks/useSession';
import { useSheets } from '../../hooks/useSheets';
import { Card, Icon, ListRow, Section } from '../ui';
import { ReportSquawkSheet } from './ReportSquawkSheet';
import { SquawkRow } from './SquawkRow';
import { UpdateSquawkSheet } from './UpdateSquawkSheet';

/** The unresolved squawks of an aircraft. Without `canReport` it shows only when there are any. */
export function SquawkSection({ aircraftId, canReport = false }) {
  const { member } = useSession();
  const { openSheet, isOpen, closeSheet, sheetValue } = useSheets();
  const squawks = useAircraftSquawks(aircraftId).data;
  const canUpdate = canReport && isMaintainer(member);

  if (!aircraftId || !squawks || (squawks.length === 0 && !canReport)) {
    return null;
  }
  return (
    <Section
      title="Squawks"
      action={
        canReport && {
          label: 'Report',
          accessibilityLabel: 'Report a squawk',
          requiresConnection: true,
          onPress: () => openSheet('report'),
        }
      }
    >
      <Card isList>
        {squawks.map((squawk) => (
          <SquawkRow
            key={squawk.id}
            squawk={squawk}
            onPress={canUpdate ? () => openSheet('update', squawk) : undefined}
          />
        ))}
        {squawks.length === 0 && (
          <ListRow leading={<Icon name="check-circle" color="success" />} title="No open squawks" />
        )}
      </Card>
      {isOpen('report') && <ReportSquawkSheet aircraftId={aircraftId} onClose={closeSheet} />}
      {isOpen('update') && <UpdateSquawkSheet squawk={sheetValue} onClose={closeSheet} />}
    </Section>
  );
}
