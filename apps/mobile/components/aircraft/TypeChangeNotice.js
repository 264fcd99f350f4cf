import { describeTypeChange, getEndorsementStatus, isUnmet, requiresEndorsement, sortByName } from '@ramplight/domain';
import { useRoster } from '../../hooks/useRoster';
import { useSession, useToday } from '../../hooks/useSession';
import { formatCount } from '../../lib/text/commonText';
import { Card, Notice, SwitchRow } from '../ui';

const MAX_NAME_COUNT = 8;

/** Returns the active members who may fly `aircraft` solo under its type, and could not under `newType`. */
function listAffectedProfiles(profiles, { aircraft, newType, today }) {
  const isEndorsed = (profile, aircraftType) => !isUnmet(getEndorsementStatus(profile, aircraftType, today));
  return profiles.filter(
    (profile) =>
      requiresEndorsement(profile, aircraft) && isEndorsed(profile, aircraft.type) && !isEndorsed(profile, newType),
  );
}

function formatNames(profiles) {
  const names = sortByName(profiles)
    .slice(0, MAX_NAME_COUNT)
    .map(({ fullName }) => fullName)
    .join(', ');
  return profiles.length > MAX_NAME_COUNT ? `${names} and ${profiles.length - MAX_NAME_COUNT} more` : names;
}

/** Says what becomes of endorsements when `aircraft` gets `newType`, and offers to rename the whole type. */
export function TypeChangeNotice({ aircraft, newType, includesSiblings, onIncludesSiblingsChange }) {
  const { fleet } = useSession();
  const today = useToday();
  const change = newType.trim() ? describeTypeChange({ aircraft, fleet, newType, includesSiblings }) : null;
  const profiles = useRoster().data ?? [];
  if (!change) {
    return null;
  }
  const affectedProfiles = change.isRename ? [] : listAffectedProfiles(profiles, { aircraft, newType, today });
  return (
    <>
      {change.isNewName && change.siblings.length > 0 && (
        <Card isList>
          <SwitchRow
            label={`Rename every ${aircraft.type}`}
            detail={change.siblings.map(({ registration }) => registration).join(', ')}
            value={includesSiblings}
            onChange={onIncludesSiblingsChange}
          />
        </Card>
      )}
      {change.isRename && <Notice tone="primary" title="Endorsements follow the new name" />}
      {affectedProfiles.length > 0 && (
        <Notice
          tone="warning"
          title={`${formatCount(affectedProfiles.length, 'person', 'people')} will need a new endorsement for ${aircraft.registration}`}
          detail={formatNames(affectedProfiles)}
        />
      )}
    </>
  );
}
