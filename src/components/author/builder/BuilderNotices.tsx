import type { QuizDetail } from '@core/api/generated';

import { Notice } from '@/components/common/Notice';
import type { QuizFormHandle } from '@/hooks/useQuizForm';
import { describeBankChanges, DRAFT_COPY_EXPLANATION } from '@/utils/quizForm';

export function BuilderNotices({
  quiz,
  quizForm,
}: {
  quiz: QuizDetail | undefined;
  quizForm: QuizFormHandle;
}) {
  const bankChanges = quiz && describeBankChanges(quiz);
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
