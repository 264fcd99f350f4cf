import { StyleSheet } from 'react-native';
import { Row } from './Row';
import { Text } from './Text';

const COLUMN_LABELS = ['SUN', 'MON', 'TUE', 'WED', 'THU', 'FRI', 'SAT'];

/** The `customHeader` of react-native-calendars. */
export function CalendarWeekdays() {
  return (
    <Row aria-hidden isEven gap={0} style={styles.row}>
      {COLUMN_LABELS.map((label) => (
        <Text key={label} variant="overline" color="onSurfaceVariant" isCentered maxFontSizeMultiplier={1.2}>
          {label}
        </Text>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 8 },
});
