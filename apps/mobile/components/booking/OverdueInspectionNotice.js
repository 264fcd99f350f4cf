import { findDepartureInspection } from '@ramplight/domain';
import { useSession, useToday } from '../../hooks/useSession';
import { CallSchoolAction } from '../members/CallSchoolAction';
import { Notice } from '../ui';

/** Warns when a flight that is already checked out would leave past a required inspection. */
export function OverdueInspectionNotice({ aircraftId, tachOut }) {
  const aircraft = useSession().aircraftById.get(aircraftId);
  const today = useToday();
  const inspection = aircraft && findDepartureInspection(aircraft, today, tachOut);

  return inspection ? (
    <Notice
      tone="error"
      icon="airplane-alert"
      title={`Don't take off in ${aircraft.registration}`}
      detail={`A required inspection is overdue: ${inspection.label}.`}
    >
      <CallSchoolAction color="error" />
    </Notice>
  ) : null;
}
