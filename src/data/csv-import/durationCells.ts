const CLOCK_DURATION = /^(\d+):(\d\d):(\d\d)$/;
const WORDED_DURATION =
  /^(?:(\d+) ?(?:h|std\.?) ?)?(?:(\d+) ?(?:m|min\.?) ?)?(?:(\d+) ?(?:s|sek\.?))?$/i;

/** Returns the seconds in `0:01:00`, `1h 25m`, `31min` or `55s`. A blank cell is 0. */
export function parseDurationCell(text: string): number | undefined {
  const match = CLOCK_DURATION.exec(text) ?? WORDED_DURATION.exec(text.replace(/\s/g, ' '));
  if (!match) {
    return undefined;
  }
  const [, hours = 0, minutes = 0, seconds = 0] = match;
  return Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds);
}
