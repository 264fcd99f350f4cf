import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useIsTablet } from './useIsTablet';

/** Returns the `selectedId` of a SplitView, and `selectId`, which on a phone opens `routeName` with the id as `paramName`. */
export function useDetailSelection(routeName, paramName) {
  const navigation = useNavigation();
  const isTablet = useIsTablet();
  const [selectedId, setSelectedId] = useState(null);
  const selectId = useCallback(
    (id) => (isTablet ? setSelectedId(id) : navigation.navigate(routeName, { [paramName]: id })),
    [isTablet, navigation, routeName, paramName],
  );
  return { selectedId: isTablet ? selectedId : null, selectId };
}
