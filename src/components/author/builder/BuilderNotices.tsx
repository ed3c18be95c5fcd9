import type { QuizDetail } from '@core/api/generated';

import { Notice } from '@/components/common/Notice';
import type { QuizFormHandle } from '@/hooks/useQuizForm';
import { describeBankChanges, DRAFT_COPY_EXPLANATION, UNPUBLISHED_EDITS_MESSAGE } from '@/utils/quizForm';

export function BuilderNotices({
  quiz,
  quizForm,
  hasEditedQuestions,
}: {
  quiz: QuizDetail | undefined;
  quizForm: QuizFormHandle;
  hasEditedQuestions: boolean;
}) {
  const bankChanges = hasEditedQuestions ? UNPUBLISHED_EDITS_MESSAGE : quiz && describeBankChanges(quiz);
  return (
    <>
      {quizForm.isRestored && (
        <Notice
          tone="info"
          message="Your unsaved changes are back."
          action={{ label: 'Undo them', onPress: quizForm.revertChanges }}
        />
      )}
      {quiz && quiz.attemptCount > 0 && <Notice tone="warning" message={DRAFT_COPY_EXPLANATION} />}
      {bankChanges && <Notice tone="info" message={bankChanges} />}
    </>
  );
}
