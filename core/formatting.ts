export function pluralize(count: number, singular: string, plural = `${singular}s`): string {
  return count === 1 ? singular : plural;
}

export function formatCount(count: number, singular: string, plural?: string): string {
  return `${count.toLocaleString('en')} ${pluralize(count, singular, plural)}`;
}

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

function splitSeconds(totalSeconds: number): [hours: number, minutes: number, seconds: number] {
  return [Math.floor(totalSeconds / 3600), Math.floor(totalSeconds / 60) % 60, totalSeconds % 60];
}

/** Formats a length of time, as in "6m 55s". */
export function formatDuration(totalSeconds: number): string {
  const [hours, minutes, seconds] = splitSeconds(totalSeconds);
  if (hours > 0) return `${hours}h ${padNumber(minutes)}m`;
  return minutes > 0 ? `${minutes}m ${padNumber(seconds)}s` : `${seconds}s`;
}

/** Formats the time on a timer, as in "12:48". */
export function formatCountdown(totalSeconds: number): string {
  const [hours, minutes, seconds] = splitSeconds(totalSeconds);
  return hours > 0
    ? `${hours}:${padNumber(minutes)}:${padNumber(seconds)}`
    : `${minutes}:${padNumber(seconds)}`;
}
