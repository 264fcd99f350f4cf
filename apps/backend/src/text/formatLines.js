const MAX_LISTED_BOOKING_COUNT = 5;

export function formatLines(lines) {
  const hiddenCount = lines.length - MAX_LISTED_BOOKING_COUNT;
  return [...lines.slice(0, MAX_LISTED_BOOKING_COUNT), ...(hiddenCount > 0 ? [`and ${hiddenCount} more`] : [])].join(
    '\n',
  );
}
