import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isTomorrow } from 'date-fns/isTomorrow';
import { isYesterday } from 'date-fns/isYesterday';

function formatDay(timestamp: string): string {
  if (isToday(timestamp)) return 'today';
  if (isYesterday(timestamp)) return 'yesterday';
  if (isTomorrow(timestamp)) return 'tomorrow';
  return format(timestamp, isThisYear(timestamp) ? 'd MMM' : 'd MMM yyyy');
}

/** Formats an ISO timestamp in the device's time zone, as in "today 09:38". */
export function formatDayAndTime(timestamp: string): string {
  return `${formatDay(timestamp)} ${format(timestamp, 'HH:mm')}`;
}

/** Formats a past ISO timestamp, as in "5 min ago" or "4 Jan". */
export function formatAge(timestamp: string): string {
  const minutes = differenceInMinutes(Date.now(), timestamp);
  if (minutes < 1) return 'just now';
  if (minutes < 60) return `${minutes} min ago`;
  return isToday(timestamp) ? formatDayAndTime(timestamp) : formatDay(timestamp);
}
