import { addDaysToDate, formatDate, getInstant, getLocalDate, getSlotStart, isAdmin, SLOT_MS } from '@ramplight/domain';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AttentionPanel } from '../../components/dispatch/AttentionPanel';
import { Board } from '../../components/dispatch/Board';
import { BoardStats } from '../../components/dispatch/BoardStats';
import { BoardTools } from '../../components/dispatch/BoardTools';
import { BookingActionSheet } from '../../components/dispatch/BookingActionSheet';
import { SetupBanner } from '../../components/settings/SetupBanner';
import { IconButton, Inset, PendingContent, Screen, SegmentedControl } from '../../components/ui';
import { useAttention } from '../../hooks/useAttention';
import { useBoardDay } from '../../hooks/useBoardDay';
import { useBookingAction } from '../../hooks/useBookingAction';
import { useNow, useSession, useToday } from '../../hooks/useSession';
import { toOptions } from '../../lib/text/commonText';
import { TABLET_WIDTH } from '../../theme/tokens';

const ROW_KIND_OPTIONS = toOptions({ aircraft: 'Aircraft', instructors: 'Instructors' });
const DEFAULT_SLOT_WIDTH = 34;
const TIME_BEFORE_NOW_MS = 3 * SLOT_MS;
const SIDE_PANEL_WIDTH = 360;

export function DispatchScreen() {
  const { organization, member, timeZone } = useSession();
  const now = useNow();
  const today = useToday();
  const isTablet = useWindowDimensions().width >= TABLET_WIDTH;
  // A null date follows today past midnight. `chosenAt` keeps the board from scrolling as the clock moves.
  const [selection, setSelection] = useState({ date: null, chosenAt: now });
  const [rowKind, setRowKind] = useState('aircraft');
  const [slotWidth, setSlotWidth] = useState(DEFAULT_SLOT_WIDTH);
  const { startAction, actionSheetProps } = useBookingAction();
  const date = selection.date ?? today;
  const subscription = useBoardDay(date);
  const attention = useAttention();

  const handleDateChange = (nextDate) => setSelection({ date: nextDate === today ? null : nextDate, chosenAt: now });
  const isChosenToday = getLocalDate(selection.chosenAt, timeZone) === date;
  const focusAt = isChosenToday
    ? getSlotStart(selection.chosenAt, timeZone) - TIME_BEFORE_NOW_MS
    : getInstant(date, organization.openingMinute, timeZone);

  const actions = (
    <>
      <IconButton icon="chevron-left" label="Previous day" onPress={() => handleDateChange(addDaysToDate(date, -1))} />
      <IconButton icon="chevron-right" label="Next day" onPress={() => handleDateChange(addDaysToDate(date, 1))} />
    </>
  );
  const toolbar = (
    <>
      {isAdmin(member) && <SetupBanner />}
      <View style={isTablet ? styles.wideToolbar : styles.toolbar}>
        <BoardStats
          bookings={subscription.data?.bookings}
          attention={attention}
          hasSidePanel={isTablet}
          onAction={startAction}
          style={isTablet && styles.stats}
        />
        <SegmentedControl
          options={ROW_KIND_OPTIONS}
          value={rowKind}
          onChange={setRowKind}
          style={isTablet && styles.rowKinds}
        />
      </View>
    </>
  );

  return (
    <View style={styles.columns}>
      <Screen
        overline={formatDate(date, 'EEEE, MMM d')}
        title="Dispatch"
        isWide
        isScrollable={false}
        subscription={subscription}
        actions={actions}
        toolbar={toolbar}
      >
        {subscription.data ? (
          <Board
            date={date}
            boardDay={subscription.data}
            rowKind={rowKind}
            slotWidth={slotWidth}
            focusAt={focusAt}
            onZoom={setSlotWidth}
            onAction={startAction}
          />
        ) : (
          <Inset>
            <PendingContent source={subscription} shape="grid" isCompact />
          </Inset>
        )}
        <BoardTools
          date={date}
          bookings={subscription.data?.bookings}
          slotWidth={slotWidth}
          onZoom={setSlotWidth}
          onDateChange={handleDateChange}
          onAction={startAction}
        />
      </Screen>
      {isTablet && <AttentionPanel attention={attention} width={SIDE_PANEL_WIDTH} onAction={startAction} />}
      <BookingActionSheet {...actionSheetProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  toolbar: { gap: 12 },
  wideToolbar: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  stats: { flex: 2 },
  rowKinds: { flex: 1, minWidth: 200 },
});
