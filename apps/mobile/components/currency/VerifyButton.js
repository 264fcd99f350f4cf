import { CURRENCY_ITEM_VALUE_FIELDS } from '@ramplight/domain/schemas';
import { pick } from 'es-toolkit';
import { verifyCurrencyItem } from '../../lib/api/currency';
import { RequestButton } from '../ui';

/** Verifies an item with the values that the user sees. */
export function VerifyButton({ item, accessibilityLabel }) {
  return (
    <RequestButton
      label="Verify"
      accessibilityLabel={accessibilityLabel}
      request={verifyCurrencyItem}
      input={{ itemId: item.id, openedValues: pick(item, CURRENCY_ITEM_VALUE_FIELDS) }}
      successMessage="Verified"
    />
  );
}
