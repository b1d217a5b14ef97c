/** Returns a time zone in which it is now about 12:00, so that no test runs across midnight. */
export function getMiddayTimeZone(): string {
  // The sign of an Etc/GMT name is inverted: Etc/GMT+5 is 5 hours behind UTC.
  const hoursBehindUtc = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}
