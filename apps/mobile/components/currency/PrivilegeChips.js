import { getPrivileges } from '@ramplight/domain';
import { useSession, useToday } from '../../hooks/useSession';
import { Row, StatusChip } from '../ui';

const PRIVILEGE_LABELS = {
  canFlySolo: 'Solo',
  canCarryDayPassengers: 'Day passengers',
  canCarryNightPassengers: 'Night passengers',
};

/** What the member may do today without an instructor. A student never carries passengers. */
export function PrivilegeChips({ profile }) {
  const { currencyDefinitions } = useSession();
  const privileges = getPrivileges({ profile, currencyDefinitions, today: useToday() });
  const names = profile.role === 'student' ? ['canFlySolo'] : Object.keys(PRIVILEGE_LABELS);

  return (
    <Row gap={6}>
      {names.map((name) => {
        const label = PRIVILEGE_LABELS[name];
        const appearance = privileges[name] ? { tone: 'success', icon: 'check' } : { tone: 'error', icon: 'close' };
        return (
          <StatusChip
            key={name}
            accessible
            role="img"
            aria-label={`${label}: ${privileges[name] ? 'allowed' : 'not allowed'}`}
            label={label}
            {...appearance}
          />
        );
      })}
    </Row>
  );
}
