const LOCAL_HOUR = 8;

/** Returns a zone without daylight saving in which it is now between 08:00 and 09:00. */
export function getMorningTimeZone() {
  const offsetHours = ((LOCAL_HOUR - new Date().getUTCHours() + 36) % 24) - 12;
  // Etc/GMT names have the inverted sign.
  return `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`;
}
