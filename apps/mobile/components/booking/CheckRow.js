import { useToday } from '../../hooks/useSession';
import { describeCheck } from '../../lib/text/eligibilityText';
import { Icon, ListRow } from '../ui';

const RESULT_APPEARANCES = {
  passed: { name: 'check-circle', color: 'success' },
  covered: { name: 'information', color: 'primary' },
  warning: { name: 'alert', color: 'warning' },
  failed: { name: 'close-circle', color: 'error' },
};

/** One eligibility check. `children` are its remedies, and `detail` replaces its explanation. */
export function CheckRow({ check, detail, children }) {
  const today = useToday();
  return (
    <ListRow
      leading={<Icon {...RESULT_APPEARANCES[check.result]} />}
      {...describeCheck(check, today)}
      {...(detail && { detail })}
    >
      {children}
    </ListRow>
  );
}
