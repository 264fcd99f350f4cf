import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useRequest } from './useRequest';

/** A useRequest that is sent again on each return to its screen, because the screen above can change a booking. */
export function useRequestOnFocus(sendRequest, input) {
  const navigation = useNavigation();
  const request = useRequest(sendRequest, input);
  const handleFocus = useEffectEvent(() => (request.data || request.error) && request.retry());

  useEffect(() => navigation.addListener('focus', () => handleFocus()), [navigation]);
  return { ...request, data: request.data ?? request.previousData };
}
