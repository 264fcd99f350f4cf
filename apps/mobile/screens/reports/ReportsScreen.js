import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DateRangeSheet } from '../../components/reports/DateRangeSheet';
import { ReportSummary } from '../../components/reports/ReportSummary';
import { ChipButton, IconButton, PendingContent, Screen } from '../../components/ui';
import { useRequestOnFocus } from '../../hooks/useRequestOnFocus';
import { useToday } from '../../hooks/useSession';
import { useSheets } from '../../hooks/useSheets';
import { getReport } from '../../lib/api/reports';
import { formatReportRange, getMonthRange } from '../../lib/dateRanges';

export function ReportsScreen() {
  const today = useToday();
  const [dateRange, setDateRange] = useState(() => getMonthRange(today));
  const { openSheet, isOpen, closeSheet } = useSheets();
  const request = useRequestOnFocus(getReport, dateRange);
  const rangeText = formatReportRange(dateRange);

  return (
    <Screen title="Reports">
      <View style={styles.rangePicker}>
        <IconButton
          icon="chevron-left"
          label="Previous month"
          onPress={() => setDateRange(getMonthRange(dateRange.firstDate, -1))}
        />
        <ChipButton
          icon="calendar-month-outline"
          label={rangeText}
          aria-label={`Dates: ${rangeText}`}
          style={styles.range}
          onPress={() => openSheet('dates')}
        />
        <IconButton
          icon="chevron-right"
          label="Next month"
          isDisabled={dateRange.lastDate >= today}
          onPress={() => setDateRange(getMonthRange(dateRange.lastDate, 1))}
        />
      </View>
      {request.data ? (
        <ReportSummary report={request.data} dateRange={dateRange} />
      ) : (
        <PendingContent source={request} shape="hero" />
      )}
      {isOpen('dates') && <DateRangeSheet dateRange={dateRange} onSelect={setDateRange} onClose={closeSheet} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  rangePicker: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  range: { flex: 1 },
});
