import { Dimensions } from 'react-native';

const MIN_TABLET_SHORT_SIDE = 600;

const { width, height } = Dimensions.get('screen');

/** Each screen draws its own header. A phone in landscape has no room for a timeline, so only tablets rotate. */
export const STACK_OPTIONS = {
  headerShown: false,
  orientation: Math.min(width, height) < MIN_TABLET_SHORT_SIDE ? 'portrait_up' : 'default',
};
