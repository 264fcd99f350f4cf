import { StyleSheet, View } from 'react-native';
import { useShareReport } from '../../hooks/useShareReport';
import { Card, ExpandableList, Hint, Icon, ProgressBar, Section, Text, Touchable } from '../ui';

const VISIBLE_ROW_COUNT = 10;

/** One list of a report, with a bar for each row. `describeRow` returns { value, valueText, detail }, and `rows` have the largest value first. */
export function ReportList({ title, list, dateRange, rows, tone, describeRow, onSelect }) {
  const shareAction = useShareReport(dateRange, list, title);

  function renderRow(row) {
    const { value, valueText, detail } = describeRow(row);
    return (
      <Touchable key={row.id} style={styles.row} onPress={() => onSelect(row)}>
        <View style={styles.content}>
          <View style={styles.labels}>
            <Text variant="bodyStrong" style={styles.name}>
              {row.name}
            </Text>
            <Text variant="figures">{valueText}</Text>
          </View>
          <ProgressBar tone={tone} fraction={value && value / describeRow(rows[0]).value} />
          {detail && <Hint>{detail}</Hint>}
        </View>
        <Icon name="chevron-right" />
      </Touchable>
    );
  }

  return (
    rows.length > 0 && (
      <Section title={title} action={shareAction}>
        <ExpandableList items={rows} stepSize={VISIBLE_ROW_COUNT}>
          {(visibleRows) => <Card isList>{visibleRows.map(renderRow)}</Card>}
        </ExpandableList>
      </Section>
    )
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingVertical: 12 },
  content: { flex: 1, gap: 6 },
  labels: { flexDirection: 'row', gap: 12 },
  name: { flex: 1 },
});
