import { useWindowDimensions } from 'react-native';
import { TABLET_WIDTH } from '../theme/tokens';

export function useIsTablet() {
  return useWindowDimensions().width >= TABLET_WIDTH;
}
