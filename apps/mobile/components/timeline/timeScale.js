import { SLOT_MS } from '@ramplight/domain';
import { clamp } from 'es-toolkit';

export const ROW_HEIGHT = 58;
export const LABEL_WIDTH = 96;

const BLOCK_INSET = { horizontal: 2, vertical: 6 };

// A scale is { day, slotWidth }: the interval of one local day, and the width of 30 minutes in points.

export function getOffsetX({ day, slotWidth }, instant) {
  return ((clamp(instant, day.startAt, day.endAt) - day.startAt) / SLOT_MS) * slotWidth;
}

export function getInstantAtOffset({ day, slotWidth }, offsetX) {
  return day.startAt + Math.floor(offsetX / slotWidth) * SLOT_MS;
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
