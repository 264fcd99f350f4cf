import { listIdleStudents } from '../lib/api/instruction';
import { useRequestOnFocus } from './useRequestOnFocus';

export function useIdleStudents(isWholeSchool) {
  const request = useRequestOnFocus(listIdleStudents, { isWholeSchool });
  return { ...request, data: request.data?.students };
}
