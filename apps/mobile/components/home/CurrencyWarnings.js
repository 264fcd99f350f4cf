import { isCurrencyWarning, listCurrencyStatuses } from '@ramplight/domain';
import { useOpenTarget } from '../../hooks/useOpenTarget';
import { useSession, useToday } from '../../hooks/useSession';
import { describeRemedy, describeValidity, getWarningTitle, TONE_BY_STATUS } from '../../lib/text/currencyText';
import { Notice } from '../ui';

/** A red notice for each expired item, and an amber one for each that is due within 30 days. */
export function CurrencyWarnings() {
  const { profile, currencyDefinitions } = useSession();
  const today = useToday();
  const openTarget = useOpenTarget();

  return listCurrencyStatuses({ profile, currencyDefinitions, today })
    .filter(isCurrencyWarning)
    .map((warning) => {
      const isExpired = warning.status === 'expired';
      return (
        <Notice
          key={warning.key}
          tone={TONE_BY_STATUS[warning.status]}
          icon={isExpired ? 'alert-circle' : 'clock-alert-outline'}
          title={getWarningTitle(warning)}
          detail={isExpired ? describeRemedy(warning) : describeValidity(warning, today)}
          onPress={() => openTarget({ type: 'currency' })}
        />
      );
    });
}
