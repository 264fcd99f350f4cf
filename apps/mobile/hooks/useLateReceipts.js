import { useEffect } from 'react';
import { getReceiptQuery } from '../lib/api/operations';
import { joinParts } from '../lib/text/commonText';
import { useShowMessage, useStatusStore } from './useServices';
import { useSubscription } from './useSubscription';

/** Reports a request that got no reply, and whose form was closed, once its receipt shows that it was committed. */
export function useLateReceipts() {
  const showMessage = useShowMessage();
  const watchedRequest = useStatusStore((state) => state.watchedRequest);
  const watchReceipt = useStatusStore((state) => state.watchReceipt);
  const receipt = useSubscription({ receipt: watchedRequest && getReceiptQuery(watchedRequest.requestId) }).data
    ?.receipt;

  useEffect(() => {
    if (receipt) {
      showMessage(joinParts('Your earlier try was saved after all', watchedRequest.successMessage));
      watchReceipt(null);
    }
  }, [receipt, watchedRequest, showMessage, watchReceipt]);
}
