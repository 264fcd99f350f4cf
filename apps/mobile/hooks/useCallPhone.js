import { useServices, useShowMessage } from './useServices';

/** Returns the function that dials a number. A tablet cannot call, so it shows the number instead. */
export function useCallPhone() {
  const { device } = useServices();
  const showMessage = useShowMessage();
  return (phone) =>
    device.links
      .callPhoneNumber(phone)
      .catch(() => showMessage(`This device can't make calls. The number is ${phone}.`));
}
