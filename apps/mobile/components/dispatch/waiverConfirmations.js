import { waiveLateCancel, waiveLateReschedule, waiveNoShow } from '../../lib/api/dispatch';

const COMMON_PROPS = { message: 'It stays in the history, marked as waived.', confirmLabel: 'Waive' };

/** The props of the ConfirmSheet for each kind of waiver. */
export const WAIVER_CONFIRMATIONS = {
  waiveLateCancel: {
    ...COMMON_PROPS,
    title: 'Waive the late cancellation?',
    successMessage: 'Late cancellation waived',
    request: waiveLateCancel,
  },
  waiveLateReschedule: {
    ...COMMON_PROPS,
    title: 'Waive the late reschedule?',
    successMessage: 'Late reschedule waived',
    request: waiveLateReschedule,
  },
  waiveNoShow: { ...COMMON_PROPS, title: 'Waive the no-show?', successMessage: 'No-show waived', request: waiveNoShow },
};
