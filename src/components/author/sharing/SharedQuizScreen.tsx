import type { ReactNode } from 'react';

import { Screen } from '@/components/common/Screen';
import { useQuizSummary } from '@/hooks/useQuizzes';
import { isShareable, type SharedQuiz } from '@/utils/sharedQuiz';

import { UnsharedQuiz } from './UnsharedQuiz';

/** A screen whose content exists only while its quiz is published. */
export function SharedQuizScreen({
  quizId,
  children,
}: {
  quizId: string;
  children(quiz: SharedQuiz): ReactNode;
}) {
  const quiz = useQuizSummary(quizId);
  return <Screen>{isShareable(quiz) ? children(quiz) : <UnsharedQuiz quiz={quiz} />}</Screen>;
}
