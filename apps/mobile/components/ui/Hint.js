import { Text } from './Text';

/** A quiet line of explanation. */
export function Hint(textProps) {
  return <Text variant="detail" color="onSurfaceVariant" {...textProps} />;
}
