import { StyleSheet } from 'react-native';
import { Card } from './Card';
import { Text } from './Text';

export function StatTile({ value, label, color, onPress }) {
  return (
    <Card accessible aria-label={onPress && `${value} ${label}`} onPress={onPress} style={styles.tile}>
      <Text variant="subtitle" color={color}>
        {value}
      </Text>
      <Text variant="detail" color="onSurfaceVariant" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: 0, paddingLeft: 10, paddingRight: 6, paddingVertical: 8 },
});
