import type { QuestionInput } from '@core/api/generated';

import { Badge } from '@/components/common/Badge';
import { DIFFICULTY_LABELS, DIFFICULTY_TONES, QUESTION_TYPE_LABELS } from '@/constants/labels';
import type { QuestionEdit } from '@/services/offline/schema';

export function QuestionBadges({ question: { difficulty, type } }: { question: QuestionInput }) {
  return (
    <>
      <Badge label={DIFFICULTY_LABELS[difficulty]} tone={DIFFICULTY_TONES[difficulty]} />
      <Badge label={QUESTION_TYPE_LABELS[type]} />
    </>
  );
}

export function describeSyncState(edit: QuestionEdit): string {
  return edit.refusalMessage === null ? 'Waiting to sync' : 'Not saved';
}

export function SyncBadge({ edit }: { edit: QuestionEdit }) {
  const isWaiting = edit.refusalMessage === null;
  return (
    <Badge
      label={describeSyncState(edit)}
      tone={isWaiting ? 'info' : 'error'}
      icon={isWaiting ? 'cloud-upload-outline' : 'alert-circle'}
    />
  );
}
