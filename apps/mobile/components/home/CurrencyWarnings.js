import { isUnmet, listCurrencyStatuses } from '@ramplight/domain';
import { useCurrencyFacts } from '../../hooks/useCurrencyFacts';
import { useOpenTarget } from '../../hooks/useOpenTarget';
import { useSession } from '../../hooks/useSession';
import { isWarningFor } from '../../lib/currencyAlerts';
import {
  describeRemedy,
  describeValidity,
  getSeverity,
  getWarningTitle,
  TONE_BY_STATUS,
} from '../../lib/text/currencyText';
import { Notice } from '../ui';

/** A red notice for each expired item, and an amber one for each that is due within 30 days. */
export function CurrencyWarnings() {
  const { member, profile } = useSession();
  const facts = useCurrencyFacts();
  const openTarget = useOpenTarget();

  return listCurrencyStatuses({ ...facts, profile })
    .filter((status) => isWarningFor(member, status))
    .map((warning) => {
      const isExpired = isUnmet(warning);
      return (
        <Notice
          key={warning.key}
          tone={TONE_BY_STATUS[getSeverity(warning)]}
          icon={isExpired ? 'alert-circle' : 'clock-alert-outline'}
          title={getWarningTitle(warning)}
          detail={isExpired ? describeRemedy(warning) : describeValidity(warning, facts.today)}
          onPress={() => openTarget({ type: 'currency' })}
        />
      );
    });
}
