import { addDaysToDate } from '@ramplight/domain';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';

const TIME_SUFFIX = /(T|,? (at )?)\d{1,2}(:\d{2}| ?[ap]m\b).*$/i;
const WEEKDAY_PREFIX = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /i;

// A spreadsheet counts days from this date. Five digits cover the years 1927 to 2173.
const SERIAL_EPOCH = '1899-12-30';
const SERIAL_NUMBER = /^(\d{5})([.,]\d+)?$/;

const MONTH_PATTERNS = [
  [/^\d{1,2} \d{4}$/, 'M yyyy'],
  [/^\d{4} \d{1,2}$/, 'yyyy M'],
  [/^[a-z]{3,} \d{4}$/i, 'MMMM yyyy'],
];

// Excel writes a month as Mar-28, and a day without a year as 28-Mar.
const SHORT_MONTH = /^[a-z]{3}-\d{2}$/i;
const DAY_OR_MONTH_FIRST = /^(\d{1,2}) (\d{1,2}) (\d{2}|\d{4})$/;

// Two-digit years resolve to the century nearest this date, which gives 1975 to 2074.
const REFERENCE_DATE = new Date(2025, 0, 1);

/** Reduces "31.03.2028", "Mar 31st, 2028" or "2028-03-31 00:00" to parts separated by single spaces. */
function normalizeDateText(text) {
  return text
    .replace(TIME_SUFFIX, '')
    .replace(WEEKDAY_PREFIX, '')
    .replace(/(\d)(st|nd|rd|th)\b/i, '$1')
    .replace(/\bsept\b/i, 'Sep')
    .replace(/[\s.,/-]+/g, ' ')
    .trim();
}

/** Returns the date-fns pattern that fits the normalized text, or null. */
function findPattern(text, dateOrder) {
  const year = /\d{4}$/.test(text) ? 'yyyy' : 'yy';
  const patterns = [
    [/^\d{4} \d{1,2} \d{1,2}$/, 'yyyy M d'],
    [/^(19|20)\d{6}$/, 'yyyyMMdd'],
    [/^\d{1,2} [a-z]{3,} (\d{2}|\d{4})$/i, `d MMMM ${year}`],
    [/^[a-z]{3,} \d{1,2} (\d{2}|\d{4})$/i, `MMMM d ${year}`],
    [DAY_OR_MONTH_FIRST, { day_first: `d M ${year}`, month_first: `M d ${year}` }[dateOrder]],
  ];
  return patterns.find(([shape]) => shape.test(text))?.[1] ?? null;
}

/**
 * Returns YYYY-MM-DD, or the original text when it is not a date in `dateOrder`. A month alone is a date only with
 * `monthDay`, which is 'first' or 'last'.
 */
export function parseDateCell(cell, dateOrder, monthDay) {
  const serialMatch = SERIAL_NUMBER.exec(cell);
  if (serialMatch) {
    return addDaysToDate(SERIAL_EPOCH, Number(serialMatch[1]));
  }
  const text = normalizeDateText(cell);
  const monthPattern =
    monthDay && (SHORT_MONTH.test(cell) ? 'MMM yy' : MONTH_PATTERNS.find(([shape]) => shape.test(text))?.[1]);
  const pattern = monthPattern || findPattern(text, dateOrder);
  const date = pattern && parse(text, pattern, REFERENCE_DATE);
  if (!isValid(date)) {
    return cell;
  }
  return format(monthPattern && monthDay === 'last' ? endOfMonth(date) : date, 'yyyy-MM-dd');
}

/**
 * Decides the order of a column from all its cells. Returns { dateOrder }, or { dateOrder: null, sample } when the
 * cells fit both orders or contradict each other.
 */
export function detectDateOrder(cells) {
  const dates = cells
    .map((cell) => ({ cell, match: DAY_OR_MONTH_FIRST.exec(normalizeDateText(cell)) }))
    .filter(({ match }) => match)
    .map(({ cell, match }) => ({ cell, first: Number(match[1]), second: Number(match[2]) }));
  const hasDayFirst = dates.some(({ first, second }) => first > 12 && second <= 12);
  const hasMonthFirst = dates.some(({ first, second }) => second > 12 && first <= 12);
  if (hasDayFirst !== hasMonthFirst) {
    return { dateOrder: hasDayFirst ? 'day_first' : 'month_first' };
  }
  const ambiguousDate = dates.find(({ first, second }) => first !== second && first <= 12 && second <= 12);
  // Without an ambiguous cell the order cannot change a result: a cell in the other order becomes a row error.
  return ambiguousDate ? { dateOrder: null, sample: ambiguousDate.cell } : { dateOrder: 'month_first' };
}
