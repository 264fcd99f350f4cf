import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { Rect } from 'react-native-svg';
import { Card, ExpandableList, Section, Text } from '../ui';

const BAR_HEIGHT = 10;

/** Horizontal bars for `entries`, [{ key, value }] with the largest first. `color` is the name of a theme colour. */
export function BarChart({ title, entries, color, getLabel, formatValue }) {
  const { colors } = useTheme();
  const barProps = { height: BAR_HEIGHT, rx: BAR_HEIGHT / 2 };

  function renderBar({ key, value }) {
    return (
      <View key={key} accessible style={styles.bar}>
        <View style={styles.labels}>
          <Text style={styles.label}>{getLabel(key)}</Text>
          <Text variant="figures">{formatValue(value)}</Text>
        </View>
        <Svg width="100%" height={BAR_HEIGHT}>
          <Rect width="100%" fill={colors.surfaceVariant} {...barProps} />
          {value > 0 && <Rect width={`${(value / entries[0].value) * 100}%`} fill={colors[color]} {...barProps} />}
        </Svg>
      </View>
    );
  }

  if (entries.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      <ExpandableList items={entries}>
        {(visibleEntries) => <Card>{visibleEntries.map(renderBar)}</Card>}
      </ExpandableList>
    </Section>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 4, paddingBottom: 4 },
  labels: { flexDirection: 'row', gap: 12 },
  label: { flex: 1 },
});
