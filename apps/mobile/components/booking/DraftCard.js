import {
  BOOKING_DETAIL_FIELDS,
  formatDate,
  formatDateTime,
  formatTime,
  getFlightDate,
  getInstant,
  getLocalDate,
  getLocalMinute,
  isInstructorOrStaff,
} from '@ramplight/domain';
import { pick } from 'es-toolkit';
import { useMemberName } from '../../hooks/useMemberName';
import { useSession } from '../../hooks/useSession';
import { useSheets } from '../../hooks/useSheets';
import { assignPilot, canChangeInstructor } from '../../lib/bookingDrafts';
import { formatAircraftName, formatInstructorName, formatPurpose } from '../../lib/text/bookingText';
import { joinParts } from '../../lib/text/commonText';
import { Card, Icon, IconTile, ListRow, ValueRow } from '../ui';
import { AircraftSheet } from './AircraftSheet';
import { BookableDateSheet } from './BookableDateSheet';
import { BookingDetailsSheet } from './BookingDetailsSheet';
import { InstructorSheet } from './InstructorSheet';
import { PilotSheet } from './PilotSheet';
import { TimeRangeSheet } from './TimeRangeSheet';

/** The aircraft, participants and times of a draft. Each changeable value opens its picker. */
export function DraftCard({ draft, onChange }) {
  const { member, timeZone, aircraftById } = useSession();
  const { openSheet, isOpen, closeSheet } = useSheets();
  const pilotName = useMemberName(draft.memberId);
  const instructorName = useMemberName(draft.instructorId);
  const date = getLocalDate(draft.startAt, timeZone);
  const formatEnd = getFlightDate(draft, timeZone) === date ? formatTime : formatDateTime;

  function handleDetailsSubmit(values) {
    closeSheet();
    onChange(pick(values, BOOKING_DETAIL_FIELDS));
  }

  function handleDateChange(nextDate) {
    const startAt = getInstant(nextDate, getLocalMinute(draft.startAt, timeZone), timeZone);
    onChange({ startAt, endAt: startAt + draft.endAt - draft.startAt });
  }

  return (
    <>
      <Card isList>
        <ListRow
          leading={<IconTile icon={draft.aircraftId ? 'airplane' : 'school-outline'} />}
          aria-label={`Aircraft: ${formatAircraftName(draft, aircraftById)}`}
          trailing={<Icon name="chevron-right" />}
          onPress={() => openSheet('aircraft')}
          title={formatAircraftName(draft, aircraftById)}
          detail={aircraftById.get(draft.aircraftId)?.type ?? 'No aircraft'}
        />
        {isInstructorOrStaff(member) && (
          <ValueRow
            label="Pilot"
            value={pilotName ?? 'Choose'}
            onPress={draft.id ? undefined : () => openSheet('pilot')}
          />
        )}
        <ValueRow label="Date" value={formatDate(date)} onPress={() => openSheet('date')} />
        <ValueRow label="Start" value={formatTime(draft.startAt, timeZone)} onPress={() => openSheet('time')} />
        <ValueRow label="End" value={formatEnd(draft.endAt, timeZone)} onPress={() => openSheet('time')} />
        <ValueRow
          label="Instructor"
          value={formatInstructorName(draft, instructorName)}
          onPress={canChangeInstructor(draft, member) ? () => openSheet('instructor') : undefined}
        />
        {!draft.id && (
          <ValueRow
            label="Purpose"
            value={joinParts(formatPurpose(draft), draft.note && 'with a note')}
            onPress={() => openSheet('details')}
          />
        )}
      </Card>
      {isOpen('aircraft') && (
        <AircraftSheet
          draft={draft}
          onSelect={(aircraftId) => onChange({ aircraftId, aircraftType: undefined })}
          onClose={closeSheet}
        />
      )}
      {isOpen('details') && (
        <BookingDetailsSheet booking={draft} submitLabel="Done" onSubmit={handleDetailsSubmit} onClose={closeSheet} />
      )}
      {isOpen('pilot') && (
        <PilotSheet
          value={draft.memberId}
          onSelect={(memberId) => onChange(assignPilot(draft, memberId, member))}
          onClose={closeSheet}
        />
      )}
      {isOpen('date') && <BookableDateSheet value={date} onSelect={handleDateChange} onClose={closeSheet} />}
      {isOpen('time') && <TimeRangeSheet interval={draft} onSelect={onChange} onClose={closeSheet} />}
      {isOpen('instructor') && (
        <InstructorSheet draft={draft} onSelect={(instructorId) => onChange({ instructorId })} onClose={closeSheet} />
      )}
    </>
  );
}
