import { formatDate, getCalendarMonthEnd } from '@ramplight/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MonthlyReport } from '../../components/reports/MonthlyReport';
import { IconButton, PendingContent, Screen, Text } from '../../components/ui';
import { useRequest } from '../../hooks/useRequest';
import { useToday } from '../../hooks/useSession';
import { getMonthlyReport } from '../../lib/api/organizations';

export function ReportsScreen() {
  const today = useToday();
  const [monthOffset, setMonthOffset] = useState(0);
  const monthDate = getCalendarMonthEnd(today, monthOffset);
  const request = useRequest(getMonthlyReport, { month: monthDate.slice(0, 7) });

  return (
    <Screen title="Reports">
      <View style={styles.monthPicker}>
        <IconButton icon="chevron-left" label="Previous month" onPress={() => setMonthOffset(monthOffset - 1)} />
        <Text role="heading" variant="subtitle" isCentered style={styles.month}>
          {formatDate(monthDate, 'MMMM yyyy')}
        </Text>
        <IconButton
          icon="chevron-right"
          label="Next month"
          isDisabled={monthOffset === 0}
          onPress={() => setMonthOffset(monthOffset + 1)}
        />
      </View>
      {request.data ? <MonthlyReport report={request.data} /> : <PendingContent source={request} shape="hero" />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  monthPicker: { flexDirection: 'row', alignItems: 'center' },
  month: { flex: 1 },
});
