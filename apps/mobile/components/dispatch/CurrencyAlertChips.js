import { listCurrencyAlerts } from '../../lib/currencyAlerts';
import { getCheckTitle } from '../../lib/text/eligibilityText';
import { StatusChip } from '../ui';

/** Names what is behind the red and the amber badge of a board block. */
export function CurrencyAlertChips({ eligibility }) {
  return listCurrencyAlerts(eligibility).map(({ tone, check }) => (
    <StatusChip key={check.key} tone={tone} icon="alert-circle" label={getCheckTitle(check)} />
  ));
}
