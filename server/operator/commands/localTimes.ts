/** Shows instants on the dairy's clock, wherever the command is run. */

/** Such as "2027-01-07 06:30", less the date when it is `exceptOn`. */
export function localTimes(
  timeZone: string,
): (instant: string | null, exceptOn?: string) => string {
  const format = new Intl.DateTimeFormat('sv', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'short',
  });
  return (instant, exceptOn) =>
    instant ? format.format(new Date(instant)).replace(`${exceptOn} `, '') : '';
}
