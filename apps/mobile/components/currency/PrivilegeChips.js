import { getPrivileges } from '@ramplight/domain';
import { useCurrencyFacts } from '../../hooks/useCurrencyFacts';
import { joinParts } from '../../lib/text/commonText';
import { Row, StatusChip } from '../ui';

const PASSENGER_LABELS = { day_landings: 'Day passengers', night_landings: 'Night passengers' };

/** What the member may do today without an instructor, for each class that they fly. */
export function PrivilegeChips({ profile }) {
  const { canFlySolo, passengers } = getPrivileges({ ...useCurrencyFacts(), profile });
  const privileges = [
    { label: 'Solo', isAllowed: canFlySolo },
    ...passengers.map(({ kind, className, isAllowed }) => ({
      label: joinParts(PASSENGER_LABELS[kind], className),
      isAllowed,
    })),
  ];
  return (
    <Row gap={6}>
      {privileges.map(({ label, isAllowed }) => (
        <StatusChip
          key={label}
          accessible
          role="img"
          aria-label={`${label}: ${isAllowed ? 'allowed' : 'not allowed'}`}
          label={label}
          tone={isAllowed ? 'success' : 'error'}
          icon={isAllowed ? 'check' : 'close'}
        />
      ))}
    </Row>
  );
}
