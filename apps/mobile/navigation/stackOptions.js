import { Dimensions } from 'react-native';
import { StagedRoute } from '../components/ui';

const MIN_TABLET_SHORT_SIDE = 600;

const { width, height } = Dimensions.get('screen');

/** Each screen draws its own header. A phone in landscape has no room for a timeline, so only tablets rotate. */
export const STACK_OPTIONS = {
  headerShown: false,
  orientation: Math.min(width, height) < MIN_TABLET_SHORT_SIDE ? 'portrait_up' : 'default',
};

/** The `layout` of each route that a tap opens. The first tab is drawn whole, because nothing is on screen before it. */
export function renderStagedRoute({ children }) {
  return <StagedRoute>{children}</StagedRoute>;
}
