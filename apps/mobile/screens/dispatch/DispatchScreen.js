import {
  addDaysToDate,
  formatDate,
  getHeldInterval,
  getInstant,
  getLocalDate,
  getSlotStart,
  isAdmin,
  isHoldingSlots,
  SLOT_MS,
} from '@ramplight/domain';
import { useCallback, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AttentionPanel } from '../../components/dispatch/AttentionPanel';
import { Board } from '../../components/dispatch/Board';
import { BoardCounts } from '../../components/dispatch/BoardCounts';
import { BoardMenu } from '../../components/dispatch/BoardMenu';
import { BookingActionSheet } from '../../components/dispatch/BookingActionSheet';
import { FleetWeek } from '../../components/dispatch/FleetWeek';
import { QuickBookSheet } from '../../components/dispatch/QuickBookSheet';
import { SetupBanner } from '../../components/settings/SetupBanner';
import { useTimeScale } from '../../components/timeline/useTimeScale';
import {
  ChoiceChip,
  DateSheet,
  IconButton,
  Inset,
  OptionSheet,
  PendingContent,
  Row,
  Screen,
  SegmentedControl,
} from '../../components/ui';
import { useAttention } from '../../hooks/useAttention';
import { useBoardDay } from '../../hooks/useBoardDay';
import { useBookingAction } from '../../hooks/useBookingAction';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useRuleContext, useSession, useToday } from '../../hooks/useSession';
import { useSheets } from '../../hooks/useSheets';
import { toOptions } from '../../lib/text/commonText';
import { formatShortDate, formatWeek } from '../../lib/text/timeText';
import { WIDE_TABLET_WIDTH } from '../../theme/tokens';

const ROW_KIND_LABELS = { aircraft: 'Aircraft', instructors: 'Instructors' };
const PERIOD_OPTIONS = toOptions({ day: 'Day', week: 'Week' });
const TIME_BEFORE_NOW_MS = 2 * SLOT_MS;
const SIDE_PANEL_WIDTH = 320;

function formatTitle(date, { isWeek, isNarrow, today }) {
  if (isWeek) {
    return formatWeek(date);
  }
  return isNarrow || date.slice(0, 4) !== today.slice(0, 4) ? formatShortDate(date, today) : formatDate(date);
}

export function DispatchScreen() {
  const { organization, member, timeZone } = useSession();
  const ruleContext = useRuleContext();
  const today = useToday();
  const isTablet = useIsTablet();
  const isNarrow = useIsNarrow();
  const hasSidePanel = useWindowDimensions().width >= WIDE_TABLET_WIDTH;
  // A null date follows today past midnight. `chosenAt` keeps a zoomed board from scrolling as the clock moves.
  const [selection, setSelection] = useState({ date: null, chosenAt: ruleContext.now });
  const [rowKind, setRowKind] = useState('aircraft');
  const [period, setPeriod] = useState('day');
  const { openSheet, isOpen, closeSheet, sheetValue } = useSheets();
  const { startAction, actionSheetProps } = useBookingAction();
  const date = selection.date ?? today;
  const isWeek = isTablet && period === 'week';
  const subscription = useBoardDay(date);
  const bookings = subscription.data?.bookings;
  const attention = useAttention();
  const timeScale = useTimeScale(
    'board',
    date,
    bookings?.filter(isHoldingSlots).map((booking) => getHeldInterval(booking, ruleContext)) ?? [],
  );
  const handleBook = useCallback((placement) => openSheet('book', placement), [openSheet]);

  const handleDateChange = (nextDate) =>
    setSelection({ date: nextDate === today ? null : nextDate, chosenAt: ruleContext.now });
  const isChosenToday = getLocalDate(selection.chosenAt, timeZone) === date;
  const focusAt = isChosenToday
    ? getSlotStart(selection.chosenAt, timeZone) - TIME_BEFORE_NOW_MS
    : getInstant(date, organization.openingMinute, timeZone);

  function openDay(nextDate) {
    handleDateChange(nextDate);
    setPeriod('day');
  }

  const renderStep = (icon, labelPrefix, direction) => (
    <IconButton
      icon={icon}
      label={`${labelPrefix} ${isWeek ? 'week' : 'day'}`}
      onPress={() => handleDateChange(addDaysToDate(date, direction * (isWeek ? 7 : 1)))}
    />
  );
  const counts = (
    <BoardCounts
      date={date}
      bookings={bookings}
      attention={attention}
      hasSidePanel={hasSidePanel}
      isActionOpen={Boolean(actionSheetProps.action)}
      onAction={startAction}
    />
  );
  const rowKindLabel = `Rows: ${ROW_KIND_LABELS[rowKind]}`;
  const rowKindControl = isNarrow ? (
    <IconButton
      icon={rowKind === 'aircraft' ? 'airplane' : 'account-tie-hat'}
      label={rowKindLabel}
      onPress={() => openSheet('rows')}
    />
  ) : (
    <ChoiceChip
      isDropdown
      label={ROW_KIND_LABELS[rowKind]}
      aria-label={rowKindLabel}
      onPress={() => openSheet('rows')}
    />
  );
  const viewControl = isTablet ? (
    <SegmentedControl options={PERIOD_OPTIONS} value={period} onChange={setPeriod} />
  ) : (
    rowKindControl
  );
  const actions = (
    <>
      {renderStep('chevron-left', 'Previous', -1)}
      {renderStep('chevron-right', 'Next', 1)}
      <BoardMenu
        date={date}
        daySubscription={subscription}
        timeScale={timeScale}
        onDateChange={handleDateChange}
        onAction={startAction}
      />
      {hasSidePanel && counts}
      {hasSidePanel && viewControl}
    </>
  );
  const toolbar = (
    <>
      {isAdmin(member) && <SetupBanner />}
      {!hasSidePanel && (
        <Row>
          {counts}
          <View style={styles.viewControl}>{viewControl}</View>
        </Row>
      )}
    </>
  );

  function renderDay() {
    if (!subscription.data) {
      return (
        <Inset>
          <PendingContent source={subscription} shape="grid" isCompact />
        </Inset>
      );
    }
    return (
      <Board
        boardDay={subscription.data}
        rowKind={isTablet ? 'both' : rowKind}
        timeScale={timeScale}
        focusAt={focusAt}
        onAction={startAction}
        onBook={handleBook}
      />
    );
  }

  return (
    <View style={styles.columns}>
      <Screen
        title={formatTitle(date, { isWeek, isNarrow, today })}
        onTitlePress={() => openSheet('date')}
        isWide
        isScrollable={false}
        subscription={subscription}
        actions={actions}
        toolbar={toolbar}
      >
        {isWeek ? <FleetWeek firstDate={date} onSelectDate={openDay} /> : renderDay()}
      </Screen>
      {hasSidePanel && <AttentionPanel attention={attention} width={SIDE_PANEL_WIDTH} onAction={startAction} />}
      {isOpen('date') && (
        <DateSheet title="Choose a date" value={date} onSelect={handleDateChange} onClose={closeSheet} />
      )}
      {isOpen('rows') && (
        <OptionSheet
          title="Show rows for"
          options={toOptions(ROW_KIND_LABELS)}
          value={rowKind}
          onSelect={setRowKind}
          onClose={closeSheet}
        />
      )}
      {isOpen('book') && <QuickBookSheet placement={sheetValue} onClose={closeSheet} />}
      <BookingActionSheet {...actionSheetProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  viewControl: { marginLeft: 'auto' },
});
