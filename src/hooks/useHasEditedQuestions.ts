import type { QuizDetail } from '@core/api/generated';
import { useState } from 'react';

import type { BankQuestion } from '@/services/offline/bank';
import { createQuestionFormValues } from '@/utils/questionForm';

/** Returns whether a question that quiz has frozen was edited in the bank since the caller mounted. */
export function useHasEditedQuestions(quiz: QuizDetail | undefined, bankQuestions: BankQuestion[]): boolean {
  const frozenIds = new Set(quiz?.status === 'draft' ? [] : quiz?.questionIds);
  const content = JSON.stringify(
    bankQuestions.filter(({ id }) => frozenIds.has(id)).map(createQuestionFormValues),
  );
  const [initialContent] = useState(content);
  return content !== initialContent;
}
