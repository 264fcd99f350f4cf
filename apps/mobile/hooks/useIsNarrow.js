import { useWindowDimensions } from 'react-native';
import { NARROW_SCREEN_WIDTH } from '../theme/tokens';

/** True on a small phone, and on any phone whose text size leaves as little room. */
export function useIsNarrow() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_SCREEN_WIDTH;
}
