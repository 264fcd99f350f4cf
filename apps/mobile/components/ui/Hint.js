import { Text } from './Text';

/** A line of secondary text. */
export function Hint(textProps) {
  return <Text variant="detail" color="onSurfaceVariant" {...textProps} />;
}
