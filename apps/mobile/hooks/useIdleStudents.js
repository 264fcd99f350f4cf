import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { listIdleStudents } from '../lib/api/instruction';
import { useRequest } from './useRequest';

/** Requests the students with nothing booked, each time the screen comes into view. `data` stays while it does. */
export function useIdleStudents(isWholeSchool) {
  const request = useRequest(listIdleStudents, { isWholeSchool });
  const [previousData, setPreviousData] = useState(undefined);
  const navigation = useNavigation();

  const refreshStudents = useEffectEvent(() => {
    if (request.data) {
      setPreviousData(request.data);
      request.retry();
    }
  });
  useEffect(() => navigation.addListener('focus', () => refreshStudents()), [navigation]);

  return { ...request, data: (request.data ?? previousData)?.students };
}
