import type { QuizSummary } from '@core/api/generated';
import { formatCount } from '@core/formatting';

import { Confirmation } from '@/components/common/ConfirmDialog';
import { showSuccessToast } from '@/components/common/Toast';
import { useQuizActivity, useQuizMutations } from '@/hooks/useQuizzes';

interface Props {
  quiz: QuizSummary;
  onClose(): void;
}

function describeAnswering(quiz: QuizSummary, answeringCount: number | undefined): string {
  if (answeringCount === 0) return 'Nobody is answering right now.';
  const period = quiz.timeLimitMin ? 'their time limit' : '10 minutes';
  if (answeringCount === undefined) return `Anyone still answering can finish within ${period}.`;
  return `${formatCount(answeringCount, 'person is', 'people are')} still answering, and can finish within ${period}.`;
}

export function CloseConfirmation({ quiz, onClose }: Props) {
  const { changeStatus } = useQuizMutations();
  const activity = useQuizActivity(quiz.id).data;

  async function closeQuiz(): Promise<void> {
    await changeStatus(quiz.id, 'close');
    showSuccessToast('Quiz closed.');
  }

  const message = `Nobody can start it until you reopen it. ${describeAnswering(quiz, activity?.answeringCount)}`;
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
