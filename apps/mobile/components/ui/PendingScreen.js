import { PendingContent } from './PendingContent';
import { Screen } from './Screen';

export function PendingScreen({ source, shape, ...screenProps }) {
  return (
    <Screen {...screenProps}>
      <PendingContent source={source} shape={shape} />
    </Screen>
  );
}
