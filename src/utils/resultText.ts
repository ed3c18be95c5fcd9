import type { UncountedAttempt } from '@core/api/generated';
import { formatDuration } from '@core/formatting';

export function formatParticipantName({
  participantName,
  deviceNo,
}: Pick<UncountedAttempt, 'participantName' | 'deviceNo'>): string {
  return deviceNo === null ? participantName : `${participantName} (device ${deviceNo})`;
}

export function formatLateness(lateBySec: number): string {
  return `${formatDuration(lateBySec)} late`;
}

export function getPercentTone(percent: number): 'primary' | 'warning' | 'error' {
  if (percent >= 75) return 'primary';
  return percent >= 50 ? 'warning' : 'error';
}
