import { memoize, sumBy } from 'es-toolkit';
import { getUnavailabilityTitle } from '../../lib/text/bookingText';

export const MAX_BLOCK_FONT_SCALE = 1.2;

// Upper bounds, in points, of the glyphs of Inter at the size of a block's text. Measuring would take a second layout.
const GLYPH_WIDTHS = [
  [/[iljI.,:'’·| ]/, 3.2],
  [/[ftr1-]/, 4.8],
  [/[mw]/, 9.9],
  [/[MW]/, 11.4],
  [/[\p{Ll}]/u, 6.9],
  [/\d/, 7.3],
  [/[\p{Script=Latin}–]/u, 8.4],
];
const OTHER_GLYPH_WIDTH = 12;

const SHORT_CLOSURE_TITLES = { all_flights: 'Closed', solo_flights: 'No solo' };

const getGlyphWidth = memoize(
  (glyph) => GLYPH_WIDTHS.find(([pattern]) => pattern.test(glyph))?.[1] ?? OTHER_GLYPH_WIDTH,
);

export function estimateTextWidth(text, fontScale) {
  return sumBy([...text], (glyph) => getGlyphWidth(glyph)) * Math.min(fontScale, MAX_BLOCK_FONT_SCALE);
}

/** Returns the first of `candidates` that fits `width` whole, or undefined. */
export function findFittingText(candidates, width, fontScale) {
  return candidates.find((text) => text && estimateTextWidth(text, fontScale) <= width);
}

/** Returns `text`, and then `text` with one word fewer each time. */
function listShortenings(text) {
  const words = text.split(' ');
  return words.map((_, index) =>
    words
      .slice(0, words.length - index)
      .join(' ')
      .replace(/[\s:,·]+$/, ''),
  );
}

/** Returns the titles of an unavailability's block, longest first. */
export function listUnavailabilityTitles(unavailability) {
  const title = getUnavailabilityTitle(unavailability);
  const shortTitle = unavailability.memberId ? 'Off' : SHORT_CLOSURE_TITLES[unavailability.resourceId];
  return shortTitle ? [title, shortTitle] : listShortenings(title);
}
