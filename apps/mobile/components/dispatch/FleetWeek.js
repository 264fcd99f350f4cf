import {
  formatDate,
  getDayInterval,
  getOpeningHoursShare,
  isInService,
  listBusyIntervals,
  listDates,
  omitRetired,
} from '@ramplight/domain';
import { partition } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useAvailability } from '../../hooks/useAvailability';
import { useSession, useToday } from '../../hooks/useSession';
import { groupAircraftByType } from '../../lib/aircraftGroups';
import { getToneStyle, MIN_TOUCH_SIZE, RADIUS, SCREEN_PADDING, TONES } from '../../theme/tokens';
import { NoAircraftState } from '../aircraft/NoAircraftState';
import { LABEL_WIDTH } from '../timeline/timeScale';
import { CardList, DateTile, Inset, PendingContent, Text, Touchable } from '../ui';

const FULL_SHARE = 0.75;

function ShareCell({ label, share, isBlocked, onPress }) {
  const { colors } = useTheme();
  const text = isBlocked ? 'Blocked' : `${Math.round(share * 100)}%`;
  const bookedTone = share >= FULL_SHARE ? 'solid' : 'primary';
  const tone = isBlocked ? 'neutral' : share > 0 && bookedTone;
  return (
    <Touchable
      aria-label={`${label}: ${isBlocked ? text : `${text} booked`}`}
      onPress={onPress}
      style={[styles.cell, tone && getToneStyle(colors, tone)]}
    >
      <Text
        variant="captionStrong"
        color={tone ? TONES[tone].foreground : 'onSurfaceVariant'}
        maxFontSizeMultiplier={1.2}
      >
        {isBlocked || share > 0 ? text : 'Free'}
      </Text>
      {tone === 'primary' && (
        <View style={[styles.bar, { width: `${share * 100}%`, backgroundColor: colors.primary }]} />
      )}
    </Touchable>
  );
}

/** For seven days from `firstDate`, the share of the opening hours in which each aircraft is booked. */
export function FleetWeek({ firstDate, onSelectDate }) {
  const { colors } = useTheme();
  const { organization, fleet, timeZone } = useSession();
  const today = useToday();
  const dates = listDates(firstDate, 7);
  const availability = useAvailability({ firstDate, dayCount: dates.length });
  if (!dates.every(availability.isDateLoaded)) {
    return (
      <Inset>
        <PendingContent source={availability} shape="grid" isCompact />
      </Inset>
    );
  }

  function renderCell(aircraft, date) {
    const intervals = listBusyIntervals(availability.getBusyIndex(date), aircraft.id, getDayInterval(date, timeZone));
    const [bookedShare, blockedShare] = partition(intervals, ({ bookingId }) => bookingId).map((list) =>
      getOpeningHoursShare(list, date, organization),
    );
    const isOutOfService = date >= today && !isInService(aircraft, today);
    return (
      <ShareCell
        key={date}
        label={`${aircraft.registration}, ${formatDate(date)}`}
        share={bookedShare}
        isBlocked={bookedShare === 0 && (isOutOfService || blockedShare === 1)}
        onPress={() => onSelectDate(date)}
      />
    );
  }

  const renderRow = (aircraft) => (
    <View style={styles.row}>
      <Text variant="captionStrong" style={styles.label}>
        {aircraft.registration}
      </Text>
      {dates.map((date) => renderCell(aircraft, date))}
    </View>
  );

  return (
    <>
      <View style={[styles.row, styles.dates, { borderColor: colors.outlineVariant }]}>
        <View style={styles.label} />
        {dates.map((date) => (
          <View key={date} style={styles.date}>
            <DateTile date={date} tone={date === today ? 'solid' : undefined} />
          </View>
        ))}
      </View>
      <CardList
        sections={groupAircraftByType(omitRetired(fleet)).map(({ title, aircraftList }) => ({
          title,
          items: aircraftList,
        }))}
        renderRow={renderRow}
        emptyState={<NoAircraftState />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 4, paddingVertical: 2 },
  dates: { paddingHorizontal: 2 * SCREEN_PADDING },
  label: { width: LABEL_WIDTH },
  date: { flex: 1, alignItems: 'center' },
  cell: {
    flex: 1,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.block,
    overflow: 'hidden',
  },
  bar: { position: 'absolute', left: 0, bottom: 0, height: 4 },
});
