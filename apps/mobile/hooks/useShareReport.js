import { exportReport } from '../lib/api/reports';
import { shareFile } from '../lib/importFiles';
import { formatErrorSentence } from '../lib/text/errorMessages';
import { useShowMessage } from './useServices';
import { useSubmit } from './useSubmit';

async function shareReport(client, input) {
  await shareFile(client, await exportReport(client, input));
}

/** Returns the props of a TextButton that shares a report's `list`, as exportReport takes it, as CSV. */
export function useShareReport(dateRange, list, title) {
  const showMessage = useShowMessage();
  const submission = useSubmit(shareReport, { onError: (error) => showMessage(formatErrorSentence(error)) });
  return {
    label: 'Share',
    accessibilityLabel: `Share ${title} as CSV`,
    requiresConnection: true,
    isLoading: submission.isSubmitting,
    onPress: () => submission.submit({ ...dateRange, list }),
  };
}
