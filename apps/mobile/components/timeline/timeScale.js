import { getDayInterval, getInstant, HOUR_MS, SLOT_MS } from '@ramplight/domain';
import { clamp } from 'es-toolkit';

export const ROW_HEIGHT = 44;
export const GROUP_HEADER_HEIGHT = 24;
export const LABEL_WIDTH = 80;
export const MAX_SLOT_WIDTH = 90;
const BLOCK_INSET = { horizontal: 1, vertical: 4 };

// A scale is { day, range, slotWidth, fitWidth, isFit, fontScale }. `day` is the interval of one local day, and `range` the part
// of it that the view opens on. `slotWidth` is the width of 30 minutes in points; at `fitWidth`, `range` fills the view.

export function getOffsetX({ day, slotWidth }, instant) {
  return ((clamp(instant, day.startAt, day.endAt) - day.startAt) / SLOT_MS) * slotWidth;
}

export function getInstantAtOffset({ day, slotWidth }, offsetX) {
  return day.startAt + Math.floor(offsetX / slotWidth) * SLOT_MS;
}

/** Returns the opening hours of `date`, widened to whole hours around each start and end of `intervals` on that day. */
export function getDayRange(date, intervals, { openingMinute, closingMinute, timezone }) {
  const day = getDayInterval(date, timezone);
  const instants = [
    ...[openingMinute, closingMinute].map((minute) => getInstant(date, minute, timezone)),
    ...intervals.map(({ startAt }) => startAt).filter((instant) => instant >= day.startAt && instant < day.endAt),
    ...intervals.map(({ endAt }) => endAt).filter((instant) => instant > day.startAt && instant <= day.endAt),
  ];
  const hours = instants.map((instant) => (instant - day.startAt) / HOUR_MS);
  // A flight that ends on this day, or starts on it and ends later, needs some width on its own side too.
  const hourBefore = intervals.some(({ startAt, endAt }) => startAt < day.startAt && endAt === Math.min(...instants))
    ? 1
    : 0;
  const hourAfter = intervals.some(({ startAt, endAt }) => endAt > day.endAt && startAt === Math.max(...instants))
    ? 1
    : 0;
  return {
    startAt: Math.max(day.startAt, day.startAt + (Math.floor(Math.min(...hours)) - hourBefore) * HOUR_MS),
    endAt: Math.min(day.endAt, day.startAt + (Math.ceil(Math.max(...hours)) + hourAfter) * HOUR_MS),
  };
}

/** Returns the style that makes a view cover the day's part of `interval` in its row. */
export function getIntervalFrame(scale, { startAt, endAt }) {
  const left = getOffsetX(scale, startAt);
  return { position: 'absolute', top: 0, height: ROW_HEIGHT - 1, left, width: getOffsetX(scale, endAt) - left };
}

/** As getIntervalFrame, with a margin that separates neighbouring blocks. */
export function getBlockFrame(scale, interval) {
  const { left, width, height } = getIntervalFrame(scale, interval);
  const { horizontal, vertical } = BLOCK_INSET;
  return {
    position: 'absolute',
    top: vertical,
    height: height - 2 * vertical,
    left: left + horizontal,
    width: width - 2 * horizontal,
  };
}

/** Returns the `headers` and `rows` of `groups`, each with its `top`, and their total `height`. */
export function layOutGroups(groups) {
  const layout = { headers: [], rows: [], height: 0 };
  for (const { title, caption, rows } of groups.filter((group) => group.rows.length > 0)) {
    layout.headers.push({ title, caption, top: layout.height });
    layout.height += GROUP_HEADER_HEIGHT;
    for (const row of rows) {
      layout.rows.push({ row, top: layout.height });
      layout.height += ROW_HEIGHT;
    }
  }
  return layout;
}
