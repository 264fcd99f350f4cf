import { DAY_MINUTES, getInstant, LIMITS, MINUTE_MS } from '@ramplight/domain';
import { dateSchema } from '@ramplight/domain/schemas';
import { compact } from 'es-toolkit';

const ZONE_HOURS = { z: 0, utc: 0, gmt: 0, est: -5, edt: -4, cst: -6, cdt: -5, mst: -7, mdt: -6, pst: -8, pdt: -7 };

const CLOCK =
  /(?:^|T|,? (?:at )?)(\d{1,2})(?::(\d{2})(?::\d{2}(?:\.\d+)?)?|(?= ?[ap]))(?: ?([ap])\.?(?:m\.?)?)?(?: ?([a-z]{1,3})?(?:([+-])(\d{1,2}):?(\d{2})?)?)$/i;
const MILITARY_TIME = /^([01]?\d|2[0-4])([0-5]\d)$/;
const SERIAL_TIME = /^(0|\d{5})[.,](\d+)$/;

function parseOffsetMinutes(zone, sign, hours, minutes = 0) {
  if (sign) {
    return Number(`${sign}1`) * (hours * 60 + Number(minutes));
  }
  return zone ? ZONE_HOURS[zone.toLowerCase()] * 60 : null;
}

/**
 * Splits a cell into `dateText`, which can be empty, and its time: `minute` after midnight and `offsetMinutes`, each
 * null if the cell has none and NaN if it cannot be read.
 */
function splitDateTime(cell, isTimeColumn) {
  const serial = SERIAL_TIME.exec(cell);
  if (serial) {
    return {
      dateText: serial[1] === '0' ? '' : serial[1],
      minute: Math.round(Number(`0.${serial[2]}`) * DAY_MINUTES),
      offsetMinutes: null,
    };
  }
  const text = isTimeColumn ? cell.replace(MILITARY_TIME, '$1:$2').replace(/^noon$/i, '12:00') : cell;
  const match = CLOCK.exec(text);
  if (!match) {
    return { dateText: text, minute: null, offsetMinutes: null };
  }
  const [, hourText, minuteText = '0', meridiem, ...zoneParts] = match;
  const hour = meridiem ? (hourText % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0) : Number(hourText);
  const minute = hour * 60 + Number(minuteText);
  const isValidClock = minuteText < 60 && minute <= DAY_MINUTES && !(meridiem && hourText > 12);
  return {
    dateText: text.slice(0, match.index),
    minute: isValidClock ? minute : NaN,
    offsetMinutes: parseOffsetMinutes(...zoneParts),
  };
}

/**
 * Reads the start or the end of a row from its date column and its time column, either of which can hold both. Returns
 * { instant, date, hasOwnDate }. `instant` is null without any text, and the text when it cannot be read.
 */
export function parseInstant(record, { dateField, timeField, defaultDate, timeZone }) {
  const cells = [dateField, timeField].map(record.getCell);
  const [fromDate, fromTime] = [splitDateTime(cells[0], false), splitDateTime(cells[1], true)];
  const { minute, offsetMinutes } = cells[1] ? fromTime : fromDate;
  const ownDate = record.parseDate(fromTime.dateText, timeField) ?? record.parseDate(fromDate.dateText, dateField);
  const date = ownDate ?? defaultDate;
  if (!Number.isFinite(minute) || Number.isNaN(offsetMinutes) || !dateSchema.safeParse(date).success) {
    return { instant: compact(cells).join(' ').slice(0, LIMITS.nameLength) || null, date };
  }
  const instant =
    offsetMinutes === null
      ? getInstant(date, minute, timeZone)
      : Date.parse(date) + (minute - offsetMinutes) * MINUTE_MS;
  return { instant, date, hasOwnDate: ownDate !== null };
}
