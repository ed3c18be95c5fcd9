import type { QuizSummary } from '@core/api/generated';
import { formatCount } from '@core/formatting';

import { Confirmation } from '@/components/common/ConfirmDialog';
import { showSuccessToast } from '@/components/common/Toast';
import { useAnsweringText } from '@/hooks/useAnsweringText';
import { useQuizActivity, useQuizMutations } from '@/hooks/useQuizzes';

interface Props {
  quiz: QuizSummary;
  onClose(): void;
}

export function CloseConfirmation({ quiz, onClose }: Props) {
  const { changeStatus } = useQuizMutations();
  const answeringText = useAnsweringText(quiz.id);

  async function closeQuiz(): Promise<void> {
    await changeStatus(quiz.id, 'close');
    showSuccessToast('Quiz closed.');
  }

  const message = `Nobody can start it until you reopen it. ${answeringText}`;
  return <Confirmation message={message} confirmLabel="Close quiz" onConfirm={closeQuiz} onClose={onClose} />;
}

export function DeleteConfirmation({ quiz, onClose }: Props) {
  const { removeQuiz } = useQuizMutations();
  const submissionCount = useQuizActivity(quiz.id).data?.submittedCount ?? quiz.submissionCount;
  const submissionText =
    submissionCount > 0
      ? `This also deletes ${formatCount(submissionCount, 'submission')}.`
      : 'It has no submissions.';
  const consequences = `${submissionText} Its link and any printed QR codes will stop working. `;
  return (
    <Confirmation
      message={`${quiz.status === 'draft' ? '' : consequences}Its questions stay in your bank. You cannot undo this.`}
      confirmLabel="Delete quiz"
      isDestructive
      onConfirm={() => removeQuiz(quiz.id)}
      onClose={onClose}
    />
  );
}
